import { devEndpoints } from '../../api/endpoints';
import { CarSection } from './CarSection';
import { ClockSection } from './ClockSection';
import { ConsoleSection } from './ConsoleSection';
import './panel.css';
import { PaymentsSection } from './PaymentsSection';
import { PhonesSection, type PhonesSectionProps } from './PhonesSection';
import { useDevQuery } from './queries';
import { SampleDataSection } from './SampleDataSection';
import { SmsSection } from './SmsSection';

export function DevPanel(phones: PhonesSectionProps) {
  const { isError: isBackendUnreachable } = useDevQuery(devEndpoints.getClock);
  return (
    <div className="panel">
      <header>
        <h1>Ekraah dev panel</h1>
        <p>Controls the stand-ins.</p>
      </header>
      {isBackendUnreachable && (
        <p role="alert">
          The backend does not answer. Start it with <code>npm run dev</code>.
        </p>
      )}
      <SampleDataSection />
      <ConsoleSection />
      <SmsSection />
      <PhonesSection {...phones} />
      <CarSection phoneIds={phones.phoneIds} />
      <ClockSection />
      <PaymentsSection />
    </div>
  );
}
