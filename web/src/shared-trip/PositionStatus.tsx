import type { SharedTrip } from '@ekraah/core/api/trip-sharing';
import { useTranslation } from 'react-i18next';
import { Pill, PositionPills } from '../components';

export function PositionStatus({ trip, isOffline }: { trip: SharedTrip; isOffline: boolean }) {
  const { t } = useTranslation('trip');
  return (
    <div className="map-overlay">
      <PositionPills sos={trip.sos?.position ?? null} car={trip.carPosition} />
      <span role="status">{isOffline && <Pill tone="warning">{t('offline')}</Pill>}</span>
    </div>
  );
}
