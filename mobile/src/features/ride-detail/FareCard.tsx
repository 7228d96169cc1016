import type { Ride, Segment } from '@ekraah/core/entities';
import { isMinimumFareApplied, MINIMUM_FARE_INR } from '@ekraah/core/fares';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, RouteStrip } from '../../design-system';
import { formatDistance, formatNumber, formatRupees, formatSeatCount } from '../../i18n';

interface FareCardProps {
  ride: Ride;
  segment: Segment;
  seatCount: number;
}

/** Derives the rider's fare from the price of the whole ride, line by line. */
export function FareCard({ ride, segment, seatCount }: FareCardProps) {
  const { t } = useTranslation('rideDetail', { keyPrefix: 'fare' });
  const { segmentKm, farePerSeatInr } = segment;

  return (
    <Card accessibilityLabel={t('label')}>
      <RouteStrip distanceKm={ride.distanceKm} segment={segment} />
      <DetailRow
        label={t('wholeRide', { distance: formatDistance(ride.distanceKm) })}
        value={formatRupees(ride.pricePerSeatInr)}
      />
      <DetailRow
        label={t('yourPart', { distance: formatDistance(segmentKm) })}
        value={`${formatNumber((100 * segmentKm) / ride.distanceKm)}%`}
      />
      {isMinimumFareApplied(ride, segmentKm) && (
        <DetailRow label={t('minimum')} value={formatRupees(MINIMUM_FARE_INR)} />
      )}
      <Divider />
      <DetailRow
        isTotal
        label={
          seatCount === 1
            ? formatSeatCount(seatCount)
            : `${formatSeatCount(seatCount)} × ${formatRupees(farePerSeatInr)}`
        }
        value={formatRupees(seatCount * farePerSeatInr)}
      />
    </Card>
  );
}
