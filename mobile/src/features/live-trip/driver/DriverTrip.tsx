import { listNextStops } from '@ekraah/core/tracking';
import { useRoster } from '../../trips';
import { TripLayout } from '../layout/TripLayout';
import { useTimedRoute, type TrackedTrip } from '../use-live-trip';
import { DriverMap } from './DriverMap';
import { GuidanceBanner } from './guidance/GuidanceBanner';
import { useGuidance } from './guidance/use-guidance';
import { useOwnCar } from './position/use-own-car';
import { RideStatusPanel } from './RideStatusPanel';
import { StopsPanel } from './stops/StopsPanel';

export function DriverTrip({ trip }: { trip: TrackedTrip }) {
  const { ride } = trip;
  const isUnderWay = ride.status === 'started';
  const route = useTimedRoute(trip);
  const car = useOwnCar(route, trip.car);
  const rosterQuery = useRoster(ride.id);
  const roster = rosterQuery.data;
  const guidance = useGuidance({ ride, publishedRoute: route, car, roster });
  const stops = listNextStops(roster?.entries ?? []);

  return (
    <TripLayout
      trip={trip}
      banner={isUnderWay && <GuidanceBanner guidance={guidance} />}
      renderMap={(framing) => (
        <DriverMap {...framing} ride={ride} guidance={guidance} stops={stops} />
      )}
    >
      {isUnderWay ? (
        <StopsPanel ride={ride} route={route} car={car} stops={stops} rosterQuery={rosterQuery} />
      ) : (
        <RideStatusPanel ride={ride} roster={roster} />
      )}
    </TripLayout>
  );
}
