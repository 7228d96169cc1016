import type { Booking } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, Note } from '../../../design-system';
import { formatNumber, formatRupees } from '../../../i18n';

/** What an ended booking finally cost. */
export function MoneySection({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking', { keyPrefix: 'money' });
  const { endedAt, paidInr, refundedInr, co2SavedKg } = booking;
  if (endedAt === null || paidInr === 0) return null;

  return (
    <>
      <Card accessibilityLabel={t('label')}>
        {refundedInr > 0 && (
          <>
            <DetailRow label={t('paid')} value={formatRupees(paidInr)} />
            <DetailRow
              label={t('refunded')}
              value={formatRupees(refundedInr)}
              valueColor="success"
            />
            <Divider />
          </>
        )}
        <DetailRow isTotal label={t('finalCost')} value={formatRupees(paidInr - refundedInr)} />
      </Card>
      {co2SavedKg > 0 && (
        <Note
          icon="leaf"
          color="success"
          message={t('co2Saved', { kilograms: formatNumber(co2SavedKg) })}
        />
      )}
    </>
  );
}
