import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import { SECOND_MS } from '@ekraah/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen } from '../../../design-system';
import type { ScreenProps } from '../../../navigation';
import { getDevice, getErrorCode, useNow } from '../../../services';
import { useLockSeats, useReleaseSeatLock, useRideDetail } from '../../ride-detail';
import { describeBooking } from '../describe-booking';
import { useBooking, useCreateBooking } from '../queries';
import { PaymentPending } from './PaymentPending';
import { PaymentRetry } from './PaymentRetry';
import { PaymentReview } from './PaymentReview';

export function PaymentScreen(props: ScreenProps<'Payment'>) {
  // A retry takes a new lock, and the key discards the state of the previous attempt.
  return <PaymentAttempt key={props.route.params.lock.lockId} {...props} />;
}

function PaymentAttempt({ route, navigation }: ScreenProps<'Payment'>) {
  const { t } = useTranslation('booking');
  const { lock, lockRequest, from, to } = route.params;
  const isFocused = useIsFocused();
  const now = useNow(SECOND_MS);
  const detailQuery = useRideDetail(lock.rideId, lockRequest);
  const lockMutation = useLockSeats();
  const bookingMutation = useCreateBooking();
  const { mutate: releaseSeatLock } = useReleaseSeatLock();

  // If the response was lost, the ride's detail shows whether the booking was created.
  // The ID is kept in state, because the detail omits a booking once its payment fails.
  const [recoveredBookingId, setRecoveredBookingId] = useState<string | null>(null);
  const viewerBookingId = detailQuery.data?.viewer.bookingId;
  if (bookingMutation.isError && viewerBookingId && recoveredBookingId === null) {
    setRecoveredBookingId(viewerBookingId);
  }
  const bookingId = bookingMutation.data?.id ?? recoveredBookingId;
  const booking = useBooking(bookingId).data ?? bookingMutation.data;
  const isLive = booking !== undefined && LIVE_BOOKING_STATUSES.includes(booking.status);
  const isAuthorized = isLive && booking.status !== 'created';
  const isLockExpired =
    getErrorCode(bookingMutation.error) === 'seat_lock_expired' || now >= new Date(lock.expiresAt);

  useEffect(() => {
    if (bookingId !== null) return;
    return navigation.addListener('beforeRemove', () =>
      releaseSeatLock({ params: { id: lock.lockId } }),
    );
  }, [bookingId, lock.lockId, navigation, releaseSeatLock]);

  useEffect(() => {
    if (!isFocused || !isAuthorized || bookingId === null) return;
    getDevice().playHaptic('success');
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Trips' } },
        { name: 'BookingDetail', params: { bookingId } },
      ],
    });
  }, [isFocused, isAuthorized, bookingId, navigation]);

  async function renewLock(): Promise<void> {
    navigation.setParams({ lock: await lockMutation.mutateAsync({ body: lockRequest }) });
  }

  if (isLive) return <PaymentPending booking={booking} />;
  if (booking) return <PaymentRetry outcome={describeBooking(booking)} onRetry={renewLock} />;
  if (detailQuery.data?.ride.status === 'cancelled') {
    return (
      <PaymentRetry
        outcome={{
          icon: 'close',
          tone: 'danger',
          title: t('endReasons.ride_cancelled.title'),
          message: t('endReasons.ride_cancelled.message'),
        }}
      />
    );
  }
  if (isLockExpired && !bookingMutation.isPending) {
    return (
      <PaymentRetry
        outcome={{
          icon: 'timer-outline',
          tone: 'warning',
          title: t('payment.expiredTitle'),
          message: t('payment.expiredMessage'),
        }}
        onRetry={renewLock}
      />
    );
  }
  if (!detailQuery.data) {
    return (
      <Screen title={t('payment.title')}>
        <QueryFallback query={detailQuery} />
      </Screen>
    );
  }
  return (
    <PaymentReview
      detail={detailQuery.data}
      lock={lock}
      from={from}
      to={to}
      onPay={() => bookingMutation.mutateAsync({ body: { lockId: lock.lockId } })}
    />
  );
}
