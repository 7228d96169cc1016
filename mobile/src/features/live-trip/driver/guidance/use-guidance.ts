import { MAX_VIA_POINTS } from '@ekraah/core/api/routing';
import type { Roster } from '@ekraah/core/api/trips';
import type { Step } from '@ekraah/core/directions';
import type { Ride, RouteSource } from '@ekraah/core/entities';
import { decodePath } from '@ekraah/core/geometry';
import { SECOND_MS } from '@ekraah/core/time';
import {
  findUpcomingStep,
  hasMissedStop,
  isOffRoute,
  listWaypoints,
  type RoutePosition,
  type ScaledRoute,
  type UpcomingStep,
} from '@ekraah/core/tracking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDirections, usePlanRoute } from '../../queries';
import { useOwnCar } from '../position/use-own-car';

/** How long a new route must be needed before it is requested, and the delay between attempts. */
const REROUTE_DELAY_MS = 4 * SECOND_MS;

interface NewRoute extends ScaledRoute {
  source: RouteSource;
  steps: Step[];
  /** Identifies the waypoints that the route was planned through. */
  viaKey: string;
}

export interface Guidance {
  route: ScaledRoute;
  /** The car's position on `route`. */
  car: RoutePosition;
  upcomingStep: UpcomingStep | undefined;
  isApproximate: boolean;
  hasLeftRoute: boolean;
}

interface GuidanceInput {
  ride: Ride;
  publishedRoute: ScaledRoute;
  /** The car's position on `publishedRoute`. */
  car: RoutePosition;
  roster: Roster | undefined;
}

/** A new route exists only on this phone, so the ride, its stops and its fares never change. */
export function useGuidance({ ride, publishedRoute, car, roster }: GuidanceInput): Guidance {
  const isUnderWay = ride.status === 'started';
  const publishedSteps = useDirections(isUnderWay ? ride.id : null).data?.steps ?? [];
  const planRoute = usePlanRoute();
  const [newRoute, setNewRoute] = useState<NewRoute>();
  const route = newRoute ?? publishedRoute;
  const { source, steps } = newRoute ?? { source: ride.routeSource, steps: publishedSteps };
  const guidedCar = useOwnCar(route, newRoute ? null : car);

  const bookings = roster?.entries.map(({ booking }) => booking) ?? [];
  const via = listWaypoints(bookings, roster?.viaStops ?? [], car.progressKm).slice(
    0,
    MAX_VIA_POINTS,
  );
  const viaKey = JSON.stringify(via);
  const hasLeftRoute = isOffRoute({ ...route, source }, car);
  const missesStops = newRoute
    ? newRoute.viaKey !== viaKey
    : hasMissedStop(bookings, car.progressKm);
  const needsNewRoute = isUnderWay && roster !== undefined && (hasLeftRoute || missesStops);

  const requestRoute = useEffectEvent(() => {
    if (planRoute.isPending) return;
    const body = { origin: { lat: car.lat, lng: car.lng }, via, destination: ride.destination };
    planRoute.mutate(
      { body },
      { onSuccess: (plan) => setNewRoute({ ...plan, path: decodePath(plan.polyline), viaKey }) },
    );
  });
  useEffect(() => {
    if (!needsNewRoute) return;
    const interval = setInterval(() => requestRoute(), REROUTE_DELAY_MS);
    return () => clearInterval(interval);
  }, [needsNewRoute]);

  return {
    route,
    car: guidedCar,
    upcomingStep: hasLeftRoute ? undefined : findUpcomingStep(steps, guidedCar.progressKm),
    isApproximate: source !== 'streets',
    hasLeftRoute,
  };
}
