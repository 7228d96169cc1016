import { decodePath } from '@ekraah/core/geometry';
import { HOUR_MS } from '@ekraah/core/time';
import { getRoutePoint, listNextStops } from '@ekraah/core/tracking';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { writePhoneLocation } from '../phone-storage';
import type { StartedRide } from './use-started-rides';

const TICK_MS = 250;

/** Moves a phone's GPS along its ride's route. The car waits at each stop until it is settled. */
export function useCarSimulation({ phoneId, roster, progressKm }: StartedRide, speedKmh: number) {
  const { polyline, distanceKm } = roster.ride;
  const path = useMemo(() => decodePath(polyline), [polyline]);
  const [km, setKm] = useState(progressKm);
  const [nextStop] = listNextStops(roster.entries);
  const stopKm = nextStop?.km ?? distanceKm;

  function moveCar(nextKm: number): void {
    setKm(nextKm);
    writePhoneLocation(phoneId, getRoutePoint({ path, distanceKm }, nextKm));
  }

  // A ride that was started beyond its first stop drives back to it.
  const approachStop = useEffectEvent((stepKm: number) =>
    moveCar(stopKm > km ? Math.min(stopKm, km + stepKm) : Math.max(stopKm, km - stepKm)),
  );
  useEffect(() => {
    if (speedKmh === 0) return;
    const interval = setInterval(() => approachStop((speedKmh * TICK_MS) / HOUR_MS), TICK_MS);
    return () => clearInterval(interval);
  }, [speedKmh]);

  return { km, nextStop, isAtStop: km === stopKm, skipToStop: () => moveCar(stopKm) };
}
