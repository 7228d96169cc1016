import type { Trip } from '@ekraah/core/api/trips';
import { getStartWindowState } from '@ekraah/core/lifecycle';
import { toIndiaDate } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Divider,
  Row,
  Stack,
  Text,
  Timeline,
  Touchable,
  TrailingRow,
} from '../../design-system';
import { formatDay, formatTime, formatTimeUntil } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useNow } from '../../services';
import { formatCommuteTitle } from '../commutes';
import { getTripLeg, StartRideButton, TripStatusPill, useOpenTrip } from '../trips';
import { isTripUnderWay } from './home-content';
import { TripPeopleRow } from './TripPeopleRow';

export function FeaturedTripCard({ trip, isCommute }: { trip: Trip; isCommute: boolean }) {
  const { t } = useTranslation('home', { keyPrefix: 'featured' });
  const navigation = useAppNavigation();
  const openTrip = useOpenTrip(trip);
  const now = useNow();
  const { from, to, startAt, endAt } = getTripLeg(trip);
  const isUnderWay = isTripUnderWay(trip);
  const isToday = toIndiaDate(startAt) === toIndiaDate(now);
  const canStart =
    trip.role === 'driver' &&
    trip.ride.status === 'scheduled' &&
    getStartWindowState(new Date(trip.ride.departAt), now) === 'open';

  function getTitle(): string {
    if (isUnderWay) return t('underWay');
    if (isCommute) return formatCommuteTitle(startAt, now);
    return isToday ? t('today') : t('next', { day: formatDay(startAt, now) });
  }

  return (
    <Card variant="highlighted" accessibilityLabel={getTitle()}>
      <Touchable onPress={openTrip}>
        <Stack gap="sm">
          <TrailingRow trailing={<TripStatusPill trip={trip} />}>
            <Text variant="label" color="accent">
              {getTitle()}
            </Text>
          </TrailingRow>
          <Row wrap>
            <Text variant="title">{formatTime(startAt)}</Text>
            {isToday && !isUnderWay && <Text color="muted">{formatTimeUntil(startAt, now)}</Text>}
          </Row>
          <Timeline
            stops={[
              { kind: 'pickup', title: from.label, at: startAt },
              { kind: 'drop', title: to.label, at: endAt },
            ]}
          />
        </Stack>
      </Touchable>
      <Divider />
      <TripPeopleRow trip={trip} />
      {canStart && (
        <Row>
          <StartRideButton ride={trip.ride} />
        </Row>
      )}
      {isUnderWay && (
        <Button
          variant="inverse"
          icon="navigate"
          label={t('openLiveTrip')}
          onPress={() => navigation.navigate('LiveTrip', { rideId: trip.ride.id })}
        />
      )}
    </Card>
  );
}
