import { doPartsOverlap, hasBoarded } from '@ekraah/core/ratings';
import { sumValues } from '../../lib/collections';
import type { DataContext } from '../../lib/context';
import { ApiError, requireFound } from '../../lib/errors';
import { PUBLIC_PROFILE_SELECT } from '../users';

const TRAVELLER = { select: { ...PUBLIC_PROFILE_SELECT, purgedAt: true } };

/** The user's part in a ride and the people who shared it. Refuses a user who has not finished one. */
export async function requireFinishedTrip({ db }: DataContext, userId: string, rideId: string) {
  const row = await db.ride.findUnique({
    where: { id: rideId },
    select: {
      distanceKm: true,
      endedAt: true,
      driver: TRAVELLER,
      bookings: { include: { rider: TRAVELLER }, orderBy: [{ pickupKm: 'asc' }, { id: 'asc' }] },
    },
  });
  const { driver, bookings, distanceKm, endedAt } = requireFound(row, `Ride ${rideId}`);
  const isDriver = driver.id === userId;
  const boardedParts = bookings.filter(hasBoarded);
  const ownParts = boardedParts.filter((part) => isDriver || part.riderId === userId);

  const isWaiting = bookings.some(
    ({ riderId, status }) => riderId === userId && status === 'confirmed',
  );
  if (!isDriver && !isWaiting && ownParts.length === 0) {
    throw new ApiError('forbidden', `The caller did not travel on ride ${rideId}`);
  }
  const hasFinished = isDriver ? endedAt !== null : ownParts.some((part) => part.endedAt !== null);
  if (!hasFinished) {
    throw new ApiError('trip_not_finished', `The caller's trip on ride ${rideId} has not ended`);
  }

  const riders = boardedParts
    .filter((part) => ownParts.some((ownPart) => doPartsOverlap(part, ownPart)))
    .map((part) => part.rider);
  // A rider who was dropped can book a later part of the same ride.
  const travellers = new Map([driver, ...riders].map((person) => [person.id, person]));
  return {
    driverId: driver.id,
    distanceKm: isDriver ? distanceKm : sumValues(ownParts.map((part) => part.segmentKm)),
    co2SavedKg: sumValues(ownParts.map((part) => part.co2SavedKg)),
    coTravellers: [...travellers.values()].filter(({ id, purgedAt }) => id !== userId && !purgedAt),
  };
}
