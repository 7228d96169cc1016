import type { SeatLock, SeatLockRequest } from '@ekraah/core/api/bookings';
import { getSeatLockCooldownEnd, getSeatLockExpiry } from '@ekraah/core/bookings';
import { LIVE_BOOKING_STATUSES, type Quote } from '@ekraah/core/entities';
import { getClaimRange } from '@ekraah/core/matching';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, createFieldError, requireFound } from '../../lib/errors';
import { lockSeatsOfRides } from '../bookings';
import { assertCanJoinRide, quoteRide } from '../quotes';
import { assertAutoCancelNotDue, assertNoScheduleConflict } from '../rides';
import { assertCanTravel, lockUser } from '../users';
import { listLockedRideIds, releaseActiveLocks } from './release-locks';

/** A refusal rolls everything back, so the rider keeps the lock that this one would replace. */
export function lockSeats(
  context: Context,
  riderId: string,
  request: SeatLockRequest,
): Promise<SeatLock> {
  const { rideId } = request;
  const seatNos = request.seatNos.toSorted((a, b) => a - b);

  return runTransaction(context, async (transaction) => {
    const rider = await lockUser(transaction, riderId);
    assertCanTravel(rider);
    const previousRideIds = await listLockedRideIds(transaction, riderId);
    const rides = await lockSeatsOfRides(transaction, [rideId, ...previousRideIds]);
    const ride = requireFound(
      rides.find(({ id }) => id === rideId),
      `Ride ${rideId}`,
    );

    const quote = requireQuote(context, ride, request);
    await assertCanJoinRide(transaction, ride, rider, { ...quote, seatCount: seatNos.length });
    await assertBookable(transaction, ride, riderId, quote);
    const expiresAt = await getAllowedExpiry(transaction, rideId, riderId);

    await releaseActiveLocks(transaction, { riderId });
    // The gaps would reveal the rider's real origin and destination, so they are not stored.
    const { pickupGapKm, dropGapKm, detourKm, ...segment } = quote;
    const seatLock = await transaction.db.seatLock.create({
      data: { rideId, riderId, seatNos, segment, createdAt: transaction.clock.now(), expiresAt },
    });
    await claimSeats(transaction, ride, seatLock);

    return {
      lockId: seatLock.id,
      rideId,
      seatNos,
      amountInr: seatNos.length * quote.farePerSeatInr,
      expiresAt: expiresAt.toISOString(),
      quote,
    };
  });
}

function requireQuote(context: Context, ride: Row.Ride, request: SeatLockRequest): Quote {
  if (request.seatNos.some((seatNo) => seatNo > ride.seatsOffered)) {
    throw createFieldError('seatNos', 'seat_not_offered');
  }
  const quote = quoteRide(context, ride, request.from, request.to);
  if (!quote) throw createFieldError('from', 'off_route');
  return quote;
}

async function assertBookable(
  transaction: Transaction,
  ride: Row.Ride,
  riderId: string,
  quote: Quote,
): Promise<void> {
  const { db, clock } = transaction;
  assertAutoCancelNotDue(ride, clock.now());
  const liveBookingCount = await db.booking.count({
    where: { rideId: ride.id, riderId, status: { in: LIVE_BOOKING_STATUSES } },
  });
  if (liveBookingCount > 0) {
    throw new ApiError('already_booked', `The rider has a live booking on ride ${ride.id}`);
  }
  await assertNoScheduleConflict(transaction, riderId, {
    startAt: new Date(quote.pickupAt),
    endAt: new Date(quote.dropAt),
  });
}

/** Refuses a rider who is in a cooldown on the ride, and returns the expiry of their new lock. */
async function getAllowedExpiry(
  { db, clock }: Transaction,
  rideId: string,
  riderId: string,
): Promise<Date> {
  const now = clock.now();
  const previousLocks = await db.seatLock.findMany({
    where: { rideId, riderId },
    select: { status: true, expiresAt: true },
  });
  const cooldownEnd = getSeatLockCooldownEnd(previousLocks, now);
  if (cooldownEnd) {
    throw new ApiError(
      'seat_lock_cooldown',
      `Three seat locks expired, so the next is allowed at ${cooldownEnd.toISOString()}`,
    );
  }
  return getSeatLockExpiry(previousLocks, now);
}

async function claimSeats(
  { db }: Transaction,
  ride: Row.Ride,
  { id: lockId, riderId, seatNos, segment, expiresAt }: Row.SeatLock,
): Promise<void> {
  const claim = { lockId, rideId: ride.id, riderId, expiresAt, ...getClaimRange(ride, segment) };
  // `skipDuplicates` is ON CONFLICT DO NOTHING, which also covers the exclusion constraint.
  const { count } = await db.seatClaim.createMany({
    data: seatNos.map((seatNo) => ({ ...claim, seatNo })),
    skipDuplicates: true,
  });
  if (count < seatNos.length) {
    throw new ApiError('seat_taken', `A seat in seatNos [${seatNos.join(', ')}] is taken`);
  }
}
