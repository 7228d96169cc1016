import { decodePath } from '@ekraah/core/geometry';
import type { Trip } from '@ekraah/core/matching';
import { isScheduledDate } from '@ekraah/core/recurrence';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
  toIndiaDate,
  toIndiaTimeOfDay,
} from '@ekraah/core/time';
import { runTransaction, type Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { createNotices, type NewNotice } from '../notices';
import { lockRide } from '../rides';
import { findMatchingTrips } from '../search';
import { listCellIdsNearPath } from './grid-cells';
import { findNextTrip } from './saved-searches';

const NOTICE_KINDS = { commute: 'commute_match', alert: 'search_match' } as const;

/** Tells each rider whose commute or alert fits a newly published ride, once for each ride. */
export async function notifyMatchingSearches(context: Context, rideId: string): Promise<void> {
  const ride = await context.db.ride.findUnique({ where: { id: rideId } });
  if (!ride) return;
  const candidates = await listCandidateSearches(context, ride);
  if (candidates.length === 0) return;

  const earlierOffsetsMs = await listEarlierRideOffsets(context, ride);
  const riderTrips = candidates.flatMap((search) => {
    const trip = findNextTrip(search, ride.departAt);
    return trip && !fitsEarlierRide(search, trip, earlierOffsetsMs)
      ? [{ search, trip, rider: search.user }]
      : [];
  });

  const noticesByUserId = new Map<string, NewNotice>();
  for (const { search, quote } of await findMatchingTrips(context, ride, riderTrips)) {
    noticesByUserId.set(search.userId, {
      userId: search.userId,
      kind: NOTICE_KINDS[search.kind],
      actorId: ride.driverId,
      rideId,
      details: { from: search.from, to: search.to, tripAt: quote.pickupAt },
    });
  }
  if (noticesByUserId.size > 0)
    await createUnsentNotices(context, rideId, [...noticesByUserId.values()]);
}

/** Searches with both ends near the route, whose window overlaps the ride's time of day. */
async function listCandidateSearches({ db }: Context, ride: Row.Ride) {
  const cellIds = listCellIdsNearPath(decodePath(ride.polyline));
  // One minute is added because the time of day drops the seconds.
  const durationMin =
    Math.ceil((ride.arriveAt.getTime() - ride.departAt.getTime()) / MINUTE_MS) + 1;
  const rows = await db.$queryRaw<{ id: string }[]>`
    SELECT id
    FROM saved_searches, LATERAL (
      SELECT extract(epoch FROM depart_time::time - ${toIndiaTimeOfDay(ride.departAt)}::time) / 60
    ) AS lead(minutes_after_departure)
    WHERE from_cell = ANY(${cellIds}::integer[])
      AND to_cell = ANY(${cellIds}::integer[])
      AND mod(minutes_after_departure + tolerance_min + 1440, 1440) <= ${durationMin} + 2 * tolerance_min`;
  return db.savedSearch.findMany({
    where: {
      id: { in: rows.map((row) => row.id) },
      user: { suspendedAt: null, deletionRequestedAt: null },
    },
    include: { user: true },
  });
}

/** The negative offset from `ride` to each earlier upcoming ride of its series at the same time of day. */
async function listEarlierRideOffsets({ db, clock }: Context, ride: Row.Ride): Promise<number[]> {
  if (!ride.seriesId) return [];
  const earlierRides = await db.ride.findMany({
    where: {
      seriesId: ride.seriesId,
      status: 'scheduled',
      departAt: { gt: clock.now(), lt: ride.departAt },
    },
    select: { departAt: true },
  });
  return earlierRides
    .map(({ departAt }) => departAt.getTime() - ride.departAt.getTime())
    .filter((offsetMs) => offsetMs % DAY_MS === 0);
}

// A series is announced by its first fitting ride, so that ten rides do not make ten notices.
function fitsEarlierRide(search: Row.SavedSearch, trip: Trip, offsetsMs: number[]): boolean {
  return offsetsMs.some((offsetMs) =>
    isScheduledDate(search, toIndiaDate(addMilliseconds(trip.at, offsetMs))),
  );
}

function createUnsentNotices(
  context: Context,
  rideId: string,
  notices: NewNotice[],
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockRide(transaction, rideId);
    const sentNotices = await transaction.db.notice.findMany({
      where: {
        userId: { in: notices.map((notice) => notice.userId) },
        rideId,
        kind: { in: Object.values(NOTICE_KINDS) },
      },
      select: { userId: true },
    });
    const notifiedUserIds = new Set(sentNotices.map((notice) => notice.userId));
    await createNotices(
      transaction,
      notices.filter((notice) => !notifiedUserIds.has(notice.userId)),
    );
  });
}
