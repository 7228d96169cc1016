import { use } from 'react';
import { ApiUrlContext } from './queries';
import { Section } from './Section';

export function ConsoleSection() {
  return (
    <Section title="Review console">
      <p>
        <a href={`${use(ApiUrlContext)}/admin`} target="_blank" rel="noreferrer">
          Open the console
        </a>{' '}
        to approve documents, decide cases and answer an SOS.
      </p>
    </Section>
  );
}
