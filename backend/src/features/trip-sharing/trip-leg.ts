import type { SharedTrip } from '@ekraah/core/api/trip-sharing';
import type { RideStatus } from '@ekraah/core/entities';
import type { Row } from '../../lib/database';

type Stage = SharedTrip['stage'];

/** The part of a ride that one person travels. */
export interface TripLeg extends Pick<SharedTrip, 'role' | 'from' | 'to' | 'fromKm' | 'toKm'> {
  stage: Stage;
  startAt: Date;
  endedAt: Date | null;
}

const DRIVER_STAGES: Record<RideStatus, Stage> = {
  scheduled: 'scheduled',
  started: 'aboard',
  completed: 'arrived',
  cancelled: 'cancelled',
};

export function getDriverLeg(ride: Row.Ride): TripLeg {
  return {
    role: 'driver',
    stage: DRIVER_STAGES[ride.status],
    from: ride.origin,
    to: ride.destination,
    fromKm: 0,
    toKm: ride.distanceKm,
    startAt: ride.departAt,
    endedAt: ride.endedAt,
  };
}

export function getRiderLeg(ride: Row.Ride, booking: Row.Booking): TripLeg {
  return {
    role: 'rider',
    stage: getRiderStage(ride, booking),
    from: booking.pickup,
    to: booking.drop,
    fromKm: booking.pickupKm,
    toKm: booking.dropKm,
    startAt: booking.pickupAt,
    endedAt: booking.endedAt,
  };
}

function getRiderStage(ride: Row.Ride, { status }: Row.Booking): Stage {
  if (status === 'confirmed') return ride.status === 'started' ? 'waiting' : 'scheduled';
  if (status === 'picked_up') return 'aboard';
  return status === 'dropped' ? 'arrived' : 'cancelled';
}
