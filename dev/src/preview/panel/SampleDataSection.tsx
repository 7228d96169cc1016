import { devEndpoints } from '../../api/endpoints';
import { SAMPLE_ROUTES } from '../../sample-data/routes';
import { reloadPhones } from './reload-phones';
import { useDevMutation } from './queries';
import { Section } from './Section';

export function SampleDataSection() {
  const {
    mutate: addSampleData,
    error,
    isPending,
    isSuccess,
  } = useDevMutation(devEndpoints.addSampleData);
  return (
    <Section title="Sample data" error={error}>
      <button
        className="panel-button panel-button-primary"
        disabled={isPending}
        onClick={() => addSampleData(undefined, { onSuccess: reloadPhones })}
      >
        {isPending ? 'Adding rides and trips…' : 'Add sample data'}
      </button>
      <p role="status">
        {isSuccess
          ? 'Added. These searches match at any hour for a week:'
          : 'Takes about a minute. Adds trips for the test logins, and rides for these searches:'}
      </p>
      <ul>
        {Object.entries(SAMPLE_ROUTES).map(([name, { segment }]) => (
          <li key={name}>
            {segment.from.label} to {segment.to.label}
          </li>
        ))}
      </ul>
    </Section>
  );
}
