import type { DeletionCost } from '@ekraah/core/api/privacy';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, ListGroup, ListRow, SectionHeader } from '../../../design-system';
import { formatRupees } from '../../../i18n';

const AMOUNTS = [
  { name: 'refundInr', color: 'success' },
  { name: 'unpaidEarningInr', color: 'success' },
  { name: 'forfeitedInr', color: 'danger' },
  { name: 'reversedEarningInr', color: 'danger' },
] as const;

/** What a deletion cancels at once, and the rupees that it moves. */
export function ImmediateEffects({ cost }: { cost: DeletionCost }) {
  const { t } = useTranslation('privacy', { keyPrefix: 'effects' });
  const { bookingCount, rideCount, seriesCount, affectedRiderCount, strikeCount } = cost;
  const amounts = AMOUNTS.filter(({ name }) => cost[name] > 0);
  const rideEffects = [
    t('riders', { count: affectedRiderCount }),
    t('strikes', { count: strikeCount }),
  ];

  return (
    <>
      <SectionHeader title={t('title')} />
      <ListGroup>
        {bookingCount + rideCount + seriesCount === 0 && (
          <ListRow icon="checkmark" tone="success" title={t('free')} subtitle={t('freeHint')} />
        )}
        {bookingCount > 0 && (
          <ListRow
            icon="ticket-outline"
            tone="warning"
            title={t('bookings', { count: bookingCount })}
            subtitle={t('bookingsHint')}
          />
        )}
        {rideCount > 0 && (
          <ListRow
            icon="car-outline"
            tone="warning"
            title={t('rides', { count: rideCount })}
            subtitle={affectedRiderCount > 0 ? rideEffects.join(' ') : undefined}
          />
        )}
        {seriesCount > 0 && (
          <ListRow
            icon="repeat-outline"
            tone="warning"
            title={t('series', { count: seriesCount })}
          />
        )}
        <ListRow icon="log-out-outline" title={t('signOut')} />
      </ListGroup>
      {amounts.length > 0 && (
        <Card gap="sm">
          {amounts.map(({ name, color }) => (
            <DetailRow
              key={name}
              label={t(`amounts.${name}`)}
              value={formatRupees(cost[name])}
              valueColor={color}
            />
          ))}
        </Card>
      )}
    </>
  );
}
