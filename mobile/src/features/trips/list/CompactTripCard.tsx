import type { Trip } from '@ekraah/core/api/trips';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Stack, Text } from '../../../design-system';
import { formatDayTime, formatRoute, formatTime } from '../../../i18n';
import { formatTripDetail, getTripLeg } from '../trip-text';
import { TripStatusPill } from './TripStatusPill';
import { useOpenTrip } from './use-open-trip';

interface CompactTripCardProps {
  trip: Trip;
  /** For a card under a heading that names its day. */
  isDayHidden?: boolean;
}

export function CompactTripCard({ trip, isDayHidden }: CompactTripCardProps) {
  const { t } = useTranslation('trips');
  const openTrip = useOpenTrip(trip);
  const { from, to, startAt } = getTripLeg(trip);

  return (
    <Card onPress={openTrip}>
      <Stack gap="xs">
        <Row>
          <Row flex>
            <Text variant="button">
              {isDayHidden ? formatTime(startAt) : formatDayTime(startAt)}
            </Text>
            {trip.role === 'driver' && trip.ride.seriesId !== null && (
              <Icon name="repeat" size={16} color="muted" label={t('card.repeats')} />
            )}
          </Row>
          <TripStatusPill trip={trip} />
        </Row>
        <Text variant="caption" color="muted" numberOfLines={3}>
          {[formatRoute(from, to), formatTripDetail(trip)].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Card>
  );
}
