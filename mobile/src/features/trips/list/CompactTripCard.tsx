import type { Trip } from '@ekraah/core/api/trips';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Stack, Text, TrailingRow } from '../../../design-system';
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
        <TrailingRow trailing={<TripStatusPill trip={trip} />}>
          <Row>
            <Text variant="button">
              {isDayHidden ? formatTime(startAt) : formatDayTime(startAt)}
            </Text>
            {trip.role === 'driver' && trip.ride.seriesId !== null && (
              <Icon name="repeat" size={16} color="muted" label={t('card.repeats')} />
            )}
          </Row>
        </TrailingRow>
        <Text variant="caption" color="muted">
          {[formatRoute(from, to), formatTripDetail(trip)].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Card>
  );
}
