import { devEndpoints } from '../../api/endpoints';
import { useDevQuery } from './queries';
import { Section } from './Section';

const MAX_VISIBLE_MESSAGES = 30;
const LINK_PATTERN = /(https?:\/\/\S*[\w-])/;

export function SmsSection() {
  const messages = useDevQuery(devEndpoints.listSms).data?.items ?? [];
  const newestEntries = [...messages.entries()].slice(-MAX_VISIBLE_MESSAGES).reverse();
  return (
    <Section title="SMS outbox">
      {messages.length === 0 ? (
        <p>Phone codes and alerts appear here, newest first.</p>
      ) : (
        <ul className="sms-list" tabIndex={0}>
          {newestEntries.map(([index, { to, text }]) => (
            <li key={index}>
              <p>To {to}</p>
              <LinkedText text={text} />
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
}

function LinkedText({ text }: { text: string }) {
  return text.split(LINK_PATTERN).map((part, index) =>
    LINK_PATTERN.test(part) ? (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ) : (
      part
    ),
  );
}
