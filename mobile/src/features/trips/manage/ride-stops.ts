import type { Roster } from '@ekraah/core/api/trips';
import { MEMBER_BOOKING_STATUSES, type PublicProfile } from '@ekraah/core/entities';
import type { NamedPoint } from '@ekraah/core/geometry';

/** Points this close along the route are one stop for the driver. */
const SAME_STOP_KM = 0.1;

export interface RideStop {
  point: NamedPoint;
  km: number;
  at: string;
  joiningRiders: PublicProfile[];
  leavingRiders: PublicProfile[];
}

/** The ends, the via points and each confirmed rider's pickup and drop, in route order. */
export function listRideStops({
  ride,
  viaStops,
  entries,
}: Pick<Roster, 'ride' | 'viaStops' | 'entries'>): RideStop[] {
  const stops: RideStop[] = [];

  function findOrAddStop(point: NamedPoint, km: number, at: string): RideStop {
    const existingStop = stops.find((stop) => Math.abs(stop.km - km) <= SAME_STOP_KM);
    if (existingStop) return existingStop;
    const stop = { point, km, at, joiningRiders: [], leavingRiders: [] };
    stops.push(stop);
    return stop;
  }

  findOrAddStop(ride.origin, 0, ride.departAt);
  findOrAddStop(ride.destination, ride.distanceKm, ride.arriveAt);
  for (const { km, at, ...point } of viaStops) findOrAddStop(point, km, at);
  for (const { booking, rider } of entries) {
    if (!MEMBER_BOOKING_STATUSES.includes(booking.status)) continue;
    findOrAddStop(booking.pickup, booking.pickupKm, booking.pickupAt).joiningRiders.push(rider);
    findOrAddStop(booking.drop, booking.dropKm, booking.dropAt).leavingRiders.push(rider);
  }
  return stops.sort((a, b) => a.km - b.km);
}
