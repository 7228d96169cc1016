import type { Booking } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { useNow } from '../../../services';
import { useFindAnotherRide } from '../../ride-detail';
import { CheckoutButton } from '../CheckoutButton';

export function BookingActionBar({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (booking.endedAt !== null) return <EndedBookingBar booking={booking} />;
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
