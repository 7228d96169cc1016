import type { Booking } from '@ekraah/core/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../../design-system';
import { formatRupees } from '../../../i18n';
import { useIsOnline } from '../../../services';
import { refreshBookings, useCancelBooking } from '../queries';
import { RefundPreview } from './RefundPreview';

/** Cancels a booking or withdraws a request, after showing the exact refund. */
export function CancelBookingButton({ booking, flex }: { booking: Booking; flex?: boolean }) {
  const { t } = useTranslation('booking');
  const isOnline = useIsOnline();
  const cancelMutation = useCancelBooking();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const refundInr = booking.cancellationRefundInr;
  if (refundInr === undefined || !isOnline) return null;

  const action = booking.status === 'requested' ? 'withdraw' : 'cancel';
  const closeSheet = () => setIsSheetOpen(false);

  async function openSheet(): Promise<void> {
    await refreshBookings();
    setIsSheetOpen(true);
  }

  async function cancelBooking(): Promise<void> {
    // The server refuses a refund other than the one shown, and the sheet then shows the new one.
    await cancelMutation.mutateAsync({
      params: { id: booking.id },
      body: { expectedRefundInr: refundInr },
    });
    closeSheet();
  }

  const confirmLabel =
    refundInr > 0
      ? t('cancel.confirmWithRefund', { amount: formatRupees(refundInr) })
      : t(`${action}.confirm`);

  return (
    <>
      <Button flex={flex} variant="danger" label={t(`${action}.open`)} onPress={openSheet} />
      <Sheet
        isOpen={isSheetOpen}
        title={t(`${action}.title`)}
        onClose={closeSheet}
        footer={
          <>
            <Button variant="destructive" label={confirmLabel} onPress={cancelBooking} />
            <Button variant="secondary" label={t(`${action}.keep`)} onPress={closeSheet} />
          </>
        }
      >
        {booking.paidInr > 0 ? (
          <RefundPreview booking={booking} refundInr={refundInr} />
        ) : (
          <Text color="muted">
            {t(`${action}.unpaid`, { amount: formatRupees(booking.amountInr) })}
          </Text>
        )}
      </Sheet>
    </>
  );
}
