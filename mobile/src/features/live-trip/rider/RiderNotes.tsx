import type { Booking } from '@ekraah/core/entities';
import { SECOND_MS } from '@ekraah/core/time';
import { isPositionStale } from '@ekraah/core/tracking';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { useIsOnline, useNow } from '../../../services';
import type { TrackedTrip } from '../use-live-trip';

/** Why the map is not live, and what the rider should know about their pickup. */
export function RiderNotes({ trip, booking }: { trip: TrackedTrip; booking: Booking }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'rider' });
  const navigation = useAppNavigation();

  return (
    <>
      <PositionNote trip={trip} />
      {booking.pickedUpWithoutCode && (
        <Banner
          tone="warning"
          message={t('withoutCode', { name: trip.driver.name })}
          action={{
            label: t('viewBooking'),
            onPress: () =>
              navigation.navigate('BookingDetail', { bookingId: booking.id }, { pop: true }),
          }}
        />
      )}
    </>
  );
}

function PositionNote({ trip: { ride, driver, car } }: { trip: TrackedTrip }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'rider' });
  const isOnline = useIsOnline();
  const now = useNow(SECOND_MS);
  const { name } = driver;

  if (!isOnline) return <Banner tone="warning" icon="cloud-offline" message={t('offline')} />;
  if (ride.status === 'scheduled')
    return <Banner icon="time" message={t('notStarted', { name })} />;
  if (!car) return <Banner icon="locate" message={t('locating')} />;
  if (!isPositionStale(new Date(car.at), now)) return null;
  return <Banner tone="warning" message={t('stale', { name })} />;
}
