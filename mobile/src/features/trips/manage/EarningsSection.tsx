import type { Roster, RosterEntry } from '@ekraah/core/api/trips';
import { isWaitingOrAboard } from '@ekraah/core/lifecycle';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, Note, SectionHeader } from '../../../design-system';
import { formatPersonName, formatRupees } from '../../../i18n';

export function EarningsSection({ roster: { entries, totals } }: { roster: Roster }) {
  const { t } = useTranslation('trips', { keyPrefix: 'earnings' });
  const totalInr = totals.earnedInr + totals.expectedInr;
  const isFinal = totals.expectedInr === 0;
  if (totalInr === 0) return null;

  return (
    <>
      <SectionHeader title={t('title')} />
      <Card>
        {entries.map((entry) => (
          <EarningRow key={entry.booking.id} entry={entry} />
        ))}
        <Divider />
        <DetailRow
          isTotal
          label={t(isFinal ? 'earned' : 'expected')}
          value={formatRupees(totalInr)}
          valueColor={isFinal ? 'success' : 'text'}
        />
      </Card>
      {!isFinal && <Note message={t('note')} />}
    </>
  );
}

function EarningRow({ entry: { booking, rider } }: { entry: RosterEntry }) {
  const { t } = useTranslation('trips', { keyPrefix: 'earnings' });
  const { status } = booking;
  const amountInr = isWaitingOrAboard(booking) ? booking.amountInr : booking.earnedInr;
  if (amountInr === 0) return null;

  const name = formatPersonName(rider);
  const isHalfFare = status === 'cancelled' || status === 'no_show';
  return (
    <DetailRow
      label={isHalfFare ? t(`halfFares.${status}`, { name }) : name}
      value={formatRupees(amountInr)}
    />
  );
}
