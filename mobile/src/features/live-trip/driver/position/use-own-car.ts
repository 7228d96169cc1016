import {
  advanceTrack,
  getRoutePoint,
  type PositionFix,
  type RoutePosition,
  type ScaledRoute,
  type Track,
} from '@ekraah/core/tracking';
import { useEffect, useEffectEvent, useState } from 'react';
import { positionStore } from './position-store';

/**
 * The driver's filtered position on `route`, at the rate of their GPS and also offline. Each new
 * `route` starts from `initialCar`, or else from its origin.
 */
export function useOwnCar(route: ScaledRoute, initialCar: RoutePosition | null): RoutePosition {
  const [state, setState] = useState<{ route: ScaledRoute; track: Track }>();
  const track =
    state?.route === route
      ? state.track
      : { car: initialCar ?? { ...getRoutePoint(route, 0), progressKm: 0 }, outlier: null };

  const applyFix = useEffectEvent((fix: PositionFix | null) => {
    if (fix) setState({ route, track: advanceTrack(route, track, fix) });
  });
  useEffect(() => positionStore.subscribe(({ fix }) => applyFix(fix)), []);

  return track.car;
}
