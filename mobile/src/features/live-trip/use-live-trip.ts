import { trackingEvents, type CarPosition, type LiveTrip } from '@ekraah/core/api/tracking';
import { decodePath } from '@ekraah/core/geometry';
import type { TimedRoute } from '@ekraah/core/matching';
import { useMemo, useState } from 'react';
import { getErrorCode, useSocketEvent } from '../../services';
import { useTrips } from '../trips';
import { useLiveTripQuery } from './queries';

/** A trip that was restored from the device has no timing. */
export type TrackedTrip = Omit<LiveTrip, 'vertexSeconds'> & { vertexSeconds?: number[] };

/** The live trip with its latest position, or the persisted trip until that loads. */
export function useLiveTrip(rideId: string) {
  const query = useLiveTripQuery(rideId);
  const persistedTrip = useTrips('upcoming').data?.find(({ ride }) => ride.id === rideId);
  // Kept out of the query's cache, where each write would postpone the next poll.
  const [latestPing, setLatestPing] = useState<{ car: CarPosition; receivedAtMs: number }>();
  useSocketEvent(trackingEvents.pingReceived, (ping) => {
    if (ping.rideId === rideId) setLatestPing({ car: ping.car, receivedAtMs: Date.now() });
  });

  const isFormerMember = query.isError && getErrorCode(query.error) === 'forbidden';
  const isPingNewer = latestPing && latestPing.receivedAtMs > query.dataUpdatedAt;
  const car = isPingNewer ? latestPing.car : (query.data?.car ?? null);
  const details = query.data ?? persistedTrip;
  const trip: TrackedTrip | undefined = details && { ...details, car: isFormerMember ? null : car };
  return { query, trip, isFormerMember };
}

/** Without the route's own timing, its duration is spread evenly over its length. */
export function useTimedRoute({ ride, vertexSeconds }: TrackedTrip): TimedRoute {
  const { polyline, distanceKm, durationMin, departAt } = ride;
  return useMemo(() => {
    const path = decodePath(polyline);
    const secondsPerKm = (60 * durationMin) / path.lengthKm;
    return {
      path,
      distanceKm,
      departAt: new Date(departAt),
      vertexSeconds: vertexSeconds ?? path.vertexKm.map((km) => km * secondsPerKm),
    };
  }, [polyline, distanceKm, durationMin, departAt, vertexSeconds]);
}
