import { FULL_REFUND_NOTICE_MS, getFullRefundDeadline, getSettlement } from '@ekraah/core/bookings';
import { HOUR_MS } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { Note } from '../../design-system';
import { formatDate, formatRupees, formatTime } from '../../i18n';
import { useNow } from '../../services';

interface CancellationTermsProps {
  amountInr: number;
  departAt: string;
  /** The terms start only once the driver accepts. */
  needsApproval?: boolean;
}

export function CancellationTerms({ amountInr, departAt, needsApproval }: CancellationTermsProps) {
  const { t } = useTranslation('booking', { keyPrefix: 'terms' });
  const now = useNow();
  const deadline = getFullRefundDeadline(new Date(departAt));
  const totals = { paidInr: amountInr, refundedInr: 0, earnedInr: 0 };
  const lateRefund = formatRupees(getSettlement(totals, 'late_cancellation').refundInr);

  if (now >= new Date(departAt)) return <Note message={t('departed', { lateRefund })} />;
  if (now >= deadline) {
    const key = needsApproval ? 'lateRequest' : 'late';
    return <Note message={t(key, { lateRefund, hours: FULL_REFUND_NOTICE_MS / HOUR_MS })} />;
  }
  return (
    <Note
      message={t('early', {
        amount: formatRupees(amountInr),
        time: formatTime(deadline),
        date: formatDate(deadline),
        lateRefund,
      })}
    />
  );
}
