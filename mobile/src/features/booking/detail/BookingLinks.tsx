import { LIVE_BOOKING_STATUSES, type Booking } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { EmergencyContactRow } from '../../safety';

export function BookingLinks({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking', { keyPrefix: 'links' });
  const navigation = useAppNavigation();
  const { rideId, status, pickup, drop } = booking;
  if (!LIVE_BOOKING_STATUSES.includes(status)) return null;

  const isTravelling = status === 'confirmed' || status === 'picked_up';
  return (
    <ListGroup>
      <ListRow
        icon="map-outline"
        title={t('ride')}
        subtitle={t('rideHint')}
        onPress={() => navigation.navigate('RideDetail', { rideId, pickup, drop })}
      />
      {isTravelling && <EmergencyContactRow />}
    </ListGroup>
  );
}
