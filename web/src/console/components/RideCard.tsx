import type { Ride, Vehicle } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatRoute } from '../../i18n/format';
import { Card } from './Card';
import { Facts } from './Facts';
import { VehicleRow } from './VehicleRow';

export function RideCard({ ride, vehicle }: { ride: Ride; vehicle: Vehicle }) {
  const { t } = useTranslation('console');
  return (
    <Card title={t('ride.title')}>
      <VehicleRow vehicle={vehicle} caption={t(`ride.statuses.${ride.status}`)} />
      <Facts
        rows={[
          [t('ride.route'), formatRoute(ride.origin, ride.destination)],
          [
            t(ride.startedAt ? 'ride.startedAt' : 'ride.departAt'),
            formatDateTime(ride.startedAt ?? ride.departAt),
          ],
          [
            t(ride.endedAt ? 'ride.endedAt' : 'ride.arriveAt'),
            formatDateTime(ride.endedAt ?? ride.arriveAt),
          ],
        ]}
      />
    </Card>
  );
}
