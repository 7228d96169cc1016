import type { Ride } from '@ekraah/core/entities';
import { MINUTE_MS } from '@ekraah/core/time';
import type { Row } from '../../lib/database';

export function toRide(ride: Omit<Row.Ride, 'vertexSeconds'>): Ride {
  return {
    id: ride.id,
    seriesId: ride.seriesId,
    driverId: ride.driverId,
    vehicleId: ride.vehicleId,
    origin: ride.origin,
    destination: ride.destination,
    via: ride.via,
    polyline: ride.polyline,
    routeSource: ride.routeSource,
    distanceKm: ride.distanceKm,
    durationMin: (ride.arriveAt.getTime() - ride.departAt.getTime()) / MINUTE_MS,
    departAt: ride.departAt.toISOString(),
    arriveAt: ride.arriveAt.toISOString(),
    seatsOffered: ride.seatsOffered,
    pricePerSeatInr: ride.pricePerSeatInr,
    mode: ride.mode,
    preferences: ride.preferences,
    reuseSeats: ride.reuseSeats,
    verifiedRidersOnly: ride.verifiedRidersOnly,
    status: ride.status,
    startedAt: ride.startedAt?.toISOString() ?? null,
    endedAt: ride.endedAt?.toISOString() ?? null,
  };
}
