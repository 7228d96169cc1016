import { devEndpoints, type PaymentBehaviour } from '../../api/endpoints';
import { useDevMutation, useDevQuery } from './queries';
import { Section } from './Section';

const OPTIONS: { label: string; outcome: PaymentBehaviour['outcome'] }[] = [
  { label: 'Succeeds', outcome: 'pay' },
  { label: 'Fails', outcome: 'fail' },
  { label: 'Hangs', outcome: 'hang' },
];

export function PaymentsSection() {
  const currentOutcome = useDevQuery(devEndpoints.getPayments).data?.behaviour.outcome;
  const { mutate: setBehaviour, error } = useDevMutation(devEndpoints.setPaymentBehaviour);
  return (
    <Section title="Next payment" error={error}>
      <div className="panel-row">
        {OPTIONS.map(({ label, outcome }) => (
          <button
            key={outcome}
            className="panel-button"
            aria-pressed={outcome === currentOutcome}
            onClick={() => setBehaviour({ outcome })}
          >
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}
