import type { Roster } from '@ekraah/core/api/trips';
import type { Ride } from '@ekraah/core/entities';
import type { TimedRoute } from '@ekraah/core/matching';
import { AT_STOP_KM, estimateArrival, type RoutePosition } from '@ekraah/core/tracking';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryState, Row, SkeletonList, Text } from '../../../../design-system';
import { formatTimeUntil } from '../../../../i18n';
import { useNow } from '../../../../services';
import { ChatIconButton } from '../../../chat';
import { TripPanel } from '../../layout/TripPanel';
import { LocationWarning } from '../position/LocationWarning';
import { EndRideSection } from './EndRideSection';
import { StopCard, type RiderStop } from './StopCard';

interface StopsPanelProps {
  ride: Ride;
  route: TimedRoute;
  car: RoutePosition;
  stops: RiderStop[];
  rosterQuery: UseQueryResult<Roster>;
}

export function StopsPanel({ ride, route, car, stops, rosterQuery }: StopsPanelProps) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'driver' });
  const now = useNow();

  function describeNextStop(): string {
    if (!rosterQuery.data) return t('underWay');
    const { kind, km } = stops[0] ?? { kind: 'end' as const, km: ride.distanceKm };
    const { at, distanceKm } = estimateArrival(route, car, km, now);
    return distanceKm <= AT_STOP_KM
      ? t(`reached.${kind}`)
      : t(`next.${kind}`, { timeUntil: formatTimeUntil(at, now) });
  }

  function renderStop(stop: RiderStop) {
    const arrivalAt = estimateArrival(route, car, stop.km, now).at;
    return <StopCard key={stop.booking.id} stop={stop} arrivalAt={arrivalAt} />;
  }

  const header = (
    <Row>
      <Text flex role="heading" variant="figure">
        {describeNextStop()}
      </Text>
      <ChatIconButton rideId={ride.id} />
    </Row>
  );
  return (
    <TripPanel header={header}>
      <LocationWarning />
      <QueryState query={rosterQuery} skeleton={<SkeletonList count={2} shape="row" />}>
        {() => (stops.length > 0 ? stops.map(renderStop) : <EndRideSection ride={ride} />)}
      </QueryState>
    </TripPanel>
  );
}
