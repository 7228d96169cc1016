import type { NextCommute } from '@ekraah/core/api/commutes';
import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import { getDistanceKm } from '@ekraah/core/geometry';
import type { Trip } from '@ekraah/core/matching';
import { addMilliseconds, HOUR_MS } from '@ekraah/core/time';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { searchRides } from '../search';
import { toCommute } from './commutes';
import { findNextTrip, listSavedSearches } from './saved-searches';

const MATCH_COUNT = 3;

// A rider may book a ride outside the tolerance or move a stop, and it is still that commute.
const BOOKING_TIME_MARGIN_MS = 2 * HOUR_MS;
const BOOKING_DISTANCE_MARGIN_KM = 5;

export async function findNextCommute(
  context: Context,
  user: Row.User,
): Promise<NextCommute | null> {
  const rows = await listSavedSearches(context, user.id, 'commute');
  const [next] = rows
    .flatMap((row) => {
      const trip = findNextTrip(row, context.clock.now());
      return trip ? [{ row, trip }] : [];
    })
    .sort((a, b) => a.trip.at.getTime() - b.trip.at.getTime());
  if (!next) return null;

  const bookingId = await findBookingId(context, user.id, next.trip);
  const matches = bookingId
    ? []
    : (await searchRides(context, user, next.trip, { limit: MATCH_COUNT })).items;
  return { commute: toCommute(next.row), at: next.trip.at.toISOString(), bookingId, matches };
}

async function findBookingId({ db }: Context, riderId: string, trip: Trip): Promise<string | null> {
  const maxOffsetMs = trip.toleranceMs + BOOKING_TIME_MARGIN_MS;
  const bookings = await db.booking.findMany({
    where: {
      riderId,
      status: { in: LIVE_BOOKING_STATUSES },
      pickupAt: {
        gte: addMilliseconds(trip.at, -maxOffsetMs),
        lte: addMilliseconds(trip.at, maxOffsetMs),
      },
    },
    orderBy: { pickupAt: 'asc' },
  });
  const booking = bookings.find(
    ({ pickup, drop }) =>
      getDistanceKm(pickup, trip.from) <= BOOKING_DISTANCE_MARGIN_KM &&
      getDistanceKm(drop, trip.to) <= BOOKING_DISTANCE_MARGIN_KM,
  );
  return booking?.id ?? null;
}
