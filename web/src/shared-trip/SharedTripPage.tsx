import { EMERGENCY_NUMBER } from '@ekraah/core/safety';
import { call, timeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { ErrorState, Icon, LanguageSwitch, Logo, Skeleton, StateMessage } from '../components';
import './shared-trip.css';
import { TripView } from './TripView';
import { useSharedTrip } from './use-shared-trip';

export function SharedTripPage({ token }: { token: string }) {
  const { t } = useTranslation();
  return (
    <div className="trip-page">
      <header className="trip-header row">
        <Logo size={32} />
        <strong>{t('appName')}</strong>
        <LanguageSwitch />
      </header>
      <main className="trip-main">
        <TripContent token={token} />
      </main>
      <footer className="trip-footer">
        <a className="button" data-variant="sos" href={`tel:${EMERGENCY_NUMBER}`}>
          <Icon icon={call} />
          {t('callNumber', { number: EMERGENCY_NUMBER })}
        </a>
      </footer>
    </div>
  );
}

function TripContent({ token }: { token: string }) {
  const { t } = useTranslation('trip');
  const { data: trip, error, refetch } = useSharedTrip(token);
  if (trip) return <TripView trip={trip} isOffline={error !== null} />;
  if (trip === null) {
    return (
      <StateMessage
        icon={timeOutline}
        tone="neutral"
        title={t('expired.title')}
        message={t('expired.message')}
      />
    );
  }
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Skeleton heights={[300, 72, 56, 96]} />
  );
}
