import type { Booking } from '@ekraah/core/entities';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Note, Screen, Stack, StatusHeader } from '../../../design-system';
import { CancelBookingButton } from '../cancel/CancelBookingButton';
import { CheckoutButton } from '../CheckoutButton';
import { describeBooking } from '../describe-booking';
import { openCheckout } from '../open-checkout';
import { SeatHoldCard } from '../SeatHoldCard';

export function PaymentPending({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking', { keyPrefix: 'payment' });
  const { checkoutUrl, seatNos, expiresAt } = booking;

  useEffect(() => {
    if (checkoutUrl !== undefined) void openCheckout(checkoutUrl);
  }, [checkoutUrl]);

  const footer = (
    <ActionBar>
      <CancelBookingButton flex booking={booking} />
      <CheckoutButton booking={booking} />
    </ActionBar>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <Stack flex justify="center" gap="xl">
        <StatusHeader {...describeBooking(booking)} />
        {expiresAt !== null && <SeatHoldCard seatNos={seatNos} expiresAt={expiresAt} />}
        <Note message={t('pendingHint')} />
      </Stack>
    </Screen>
  );
}
