import { LIVE_BOOKING_STATUSES, type Booking } from '@ekraah/core/entities';
import { formatPhone } from '@ekraah/core/phone';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { getDevice, showErrorToast, useCurrentUser } from '../../../services';

export function BookingLinks({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking', { keyPrefix: 'links' });
  const navigation = useAppNavigation();
  const { emergencyName, emergencyPhone } = useCurrentUser();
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
      {isTravelling && emergencyName !== null && emergencyPhone !== null && (
        <ListRow
          icon="call-outline"
          tone="success"
          title={t('callContact', { name: emergencyName })}
          subtitle={t('emergencyContact', { phone: formatPhone(emergencyPhone) })}
          onPress={() => getDevice().dialPhone(emergencyPhone).catch(showErrorToast)}
        />
      )}
    </ListGroup>
  );
}
