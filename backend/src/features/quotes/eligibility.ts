import { findBookingRefusal, type JoinRefusal } from '@ekraah/core/matching';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { loadOccupancy } from './occupancy';

const REFUSAL_MESSAGES: Record<JoinRefusal, string> = {
  own_ride: 'The rider is the driver of the ride',
  ride_unavailable: 'The ride is not available to the rider',
  same_gender_needs_id: 'Same-gender travel requires an approved ID',
  same_gender_only: 'Same-gender travel requires everyone in the car to state the same gender',
  same_gender_one_seat: 'A same-gender booking must be for exactly 1 seat',
  verified_riders_only: 'The ride takes only riders with an approved ID',
  ride_closed: 'The ride is completed or cancelled',
  driver_unavailable: 'The driver cannot take riders',
  requests_closed: 'The ride is too close to its departure to take requests',
  pickup_passed: 'The car is past the pickup, or was due there already',
};

export function createRefusalError(refusal: JoinRefusal): ApiError {
  return new ApiError(refusal, REFUSAL_MESSAGES[refusal]);
}

/**
 * Refuses a rider who may not join `ride`. It does not check that seats are free.
 * To hold until commit, it must run in a transaction that has locked the ride.
 */
export async function assertCanJoinRide(
  context: DataContext,
  ride: Row.Ride,
  rider: Row.User,
  request: { seatCount: number; pickupKm: number; pickupAt: Date | string },
): Promise<void> {
  const { blockedUserIds, ...occupancy } = await loadOccupancy(context, ride.id, rider.id);
  const refusal = findBookingRefusal(
    { ...ride, ...occupancy },
    { ...rider, blockedUserIds },
    { ...request, pickupAt: new Date(request.pickupAt) },
    context.clock.now(),
  );
  if (refusal) throw createRefusalError(refusal);
}
