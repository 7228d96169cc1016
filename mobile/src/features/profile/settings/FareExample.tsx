import { getFarePerSeatInr, getSuggestedPriceInr } from '@ekraah/core/fares';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider, RouteStrip, Text } from '../../../design-system';
import { formatDistance, formatRupees } from '../../../i18n';
import { RULE_VALUES } from '../rule-values';

const DISTANCE_KM = 20;
const PICKUP_KM = 5;
const DROP_KM = 15;
const SEGMENT_KM = DROP_KM - PICKUP_KM;
const RIDE = { distanceKm: DISTANCE_KM, pricePerSeatInr: getSuggestedPriceInr(DISTANCE_KM) };

export function FareExample() {
  const { t } = useTranslation('profile', { keyPrefix: 'help.fare' });
  return (
    <Card>
      <Text color="muted">{t('explanation', RULE_VALUES)}</Text>
      <RouteStrip distanceKm={DISTANCE_KM} segment={{ pickupKm: PICKUP_KM, dropKm: DROP_KM }} />
      <DetailRow
        label={t('wholeRide', { distance: formatDistance(DISTANCE_KM) })}
        value={formatRupees(RIDE.pricePerSeatInr)}
      />
      <Divider />
      <DetailRow
        isTotal
        label={t('yourPart', { distance: formatDistance(SEGMENT_KM) })}
        value={formatRupees(getFarePerSeatInr(RIDE, SEGMENT_KM))}
      />
    </Card>
  );
}
