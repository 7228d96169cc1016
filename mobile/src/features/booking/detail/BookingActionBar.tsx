import type { Booking, Ride } from '@ekraah/core/entities';
import { getEarliestStartTime, isWaitingOrAboard } from '@ekraah/core/lifecycle';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { useNow } from '../../../services';
import { useFindAnotherRide } from '../../ride-detail';
import { CheckoutButton } from '../CheckoutButton';

export function BookingActionBar({ booking, ride }: { booking: Booking; ride?: Ride }) {
  const { t } = useTranslation(['common', 'liveTrip']);
  const navigation = useAppNavigation();
  const now = useNow();

  if (booking.endedAt !== null) return <EndedBookingBar booking={booking} />;
  if (ride && isWaitingOrAboard(booking) && now >= getEarliestStartTime(new Date(ride.departAt))) {
    const openLiveTrip = () => navigation.navigate('LiveTrip', { rideId: ride.id }, { pop: true });
    return (
      <ActionBar>
        <Button flex icon="navigate" label={t('liveTrip:open')} onPress={openLiveTrip} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {booking.status === 'created' ? (
        <CheckoutButton booking={booking} />
      ) : (
        <Button flex label={t('actions.done')} onPress={() => navigation.goBack()} />
      )}
    </ActionBar>
  );
}

function EndedBookingBar({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking');
  const navigation = useAppNavigation();
  const findAnotherRide = useFindAnotherRide();
  const now = useNow();
  const { rideId, status, endReason, pickup, drop, pickupAt } = booking;
  const seats = booking.seatNos.length;
  const isUnpaid = endReason === 'payment_failed' || endReason === 'payment_expired';
  const canRetry = isUnpaid && now < new Date(pickupAt);

  return (
    <ActionBar>
      <Button
        flex
        variant={canRetry ? 'secondary' : 'primary'}
        label={t(status === 'dropped' ? 'travelAgain' : 'findAnother')}
        onPress={() => findAnotherRide({ from: pickup, to: drop, at: pickupAt, seats })}
      />
      {canRetry && (
        <Button
          flex
          label={t('payment.tryAgain')}
          onPress={() => navigation.replace('RideDetail', { rideId, pickup, drop, seats })}
        />
      )}
    </ActionBar>
  );
}
