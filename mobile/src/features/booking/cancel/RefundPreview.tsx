import { FULL_REFUND_NOTICE_MS } from '@ekraah/core/bookings';
import type { Booking } from '@ekraah/core/entities';
import { HOUR_MS } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, Text } from '../../../design-system';
import { formatRupees } from '../../../i18n';

export function RefundPreview({ booking, refundInr }: { booking: Booking; refundInr: number }) {
  const { t } = useTranslation('booking');
  const driverShareInr = booking.paidInr - booking.refundedInr - refundInr;

  return (
    <>
      <Text color="muted">
        {driverShareInr > 0
          ? t('cancel.late', { hours: FULL_REFUND_NOTICE_MS / HOUR_MS })
          : t('cancel.early')}
      </Text>
      <Card>
        <DetailRow label={t('money.paid')} value={formatRupees(booking.paidInr)} />
        {booking.refundedInr > 0 && (
          <DetailRow label={t('money.refunded')} value={formatRupees(-booking.refundedInr)} />
        )}
        {driverShareInr > 0 && (
          <DetailRow label={t('cancel.driverShare')} value={formatRupees(-driverShareInr)} />
        )}
        <Divider />
        <DetailRow
          isTotal
          label={t('cancel.refund')}
          value={formatRupees(refundInr)}
          valueColor="success"
        />
      </Card>
    </>
  );
}
