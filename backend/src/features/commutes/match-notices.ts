import type { Quote } from '@ekraah/core/entities';
import { decodePath } from '@ekraah/core/geometry';
import { fitTripToRoute } from '@ekraah/core/matching';
import { MINUTE_MS, toIndiaTimeOfDay } from '@ekraah/core/time';
import { runTransaction, type Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { createNotices, type NewNotice } from '../notices';
import { lockRide } from '../rides';
import { loadTripMatcher } from '../search';
import { listCellIdsNearPath } from './grid-cells';
import { findNextTrip } from './saved-searches';

const NOTICE_KINDS = { commute: 'commute_match', alert: 'search_match' } as const;

type SearchWithUser = Row.SavedSearch & { user: Row.User };

interface SearchMatch {
  search: SearchWithUser;
  quote: Quote;
}

/** Tells each rider whose commute or alert fits a newly published ride, once for each ride. */
export async function notifyMatchingSearches(context: Context, rideId: string): Promise<void> {
  const ride = await context.db.ride.findUnique({ where: { id: rideId } });
  if (!ride) return;
  const candidates = await listCandidateSearches(context, ride);
  if (candidates.length === 0) return;

  const findMatchingTrips = await loadTripMatcher(context, [ride]);
  const matches = findMatchingTrips(ride, listRiderTrips(ride, candidates));
  const noticesByUserId = new Map<string, NewNotice>();
  for (const { search, quote } of await excludeEarlierSeriesMatches(context, ride, matches)) {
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

/** Searches that fit the route, and whose window overlaps the ride's time of day. */
async function listCandidateSearches({ db }: Context, ride: Row.Ride) {
  const route = { ...ride, path: decodePath(ride.polyline) };
  const cellIds = listCellIdsNearPath(route.path);
  // One minute is added because the time of day drops the seconds.
  const durationMin =
    Math.ceil((ride.arriveAt.getTime() - ride.departAt.getTime()) / MINUTE_MS) + 1;
  const rows = await db.$queryRaw<Pick<Row.SavedSearch, 'id' | 'from' | 'to'>[]>`
    SELECT id, "from", "to"
    FROM saved_searches, LATERAL (
      SELECT extract(epoch FROM depart_time::time - ${toIndiaTimeOfDay(ride.departAt)}::time) / 60
    ) AS lead(minutes_after_departure)
    WHERE from_cell = ANY(${cellIds}::integer[])
      AND to_cell = ANY(${cellIds}::integer[])
      AND mod(minutes_after_departure + tolerance_min + 1440, 1440) <= ${durationMin} + 2 * tolerance_min`;
  // Most rows lie too far from the route or run against it, and are not worth loading whole.
  const fittingRows = rows.filter(({ from, to }) => fitTripToRoute(route, from, to));
  return db.savedSearch.findMany({
    where: {
      id: { in: fittingRows.map((row) => row.id) },
      user: { suspendedAt: null, deletionRequestedAt: null },
    },
    include: { user: true },
  });
}

function listRiderTrips(ride: Row.Ride, searches: SearchWithUser[]) {
  return searches.flatMap((search) => {
    const trip = findNextTrip(search, ride.departAt);
    return trip ? [{ search, trip, rider: search.user }] : [];
  });
}

/** A series is announced by the first ride that a rider can book, so ten rides make one notice. */
async function excludeEarlierSeriesMatches(
  context: Context,
  { seriesId, departAt }: Row.Ride,
  matches: SearchMatch[],
): Promise<SearchMatch[]> {
  if (!seriesId || matches.length === 0) return matches;
  const earlierRides = await context.db.ride.findMany({
    where: { seriesId, status: 'scheduled', departAt: { gt: context.clock.now(), lt: departAt } },
  });
  const findMatchingTrips = await loadTripMatcher(context, earlierRides);

  let searches = matches.map(({ search }) => search);
  for (const earlierRide of earlierRides) {
    const earlierMatches = findMatchingTrips(earlierRide, listRiderTrips(earlierRide, searches));
    const matchedIds = new Set(earlierMatches.map(({ search }) => search.id));
    searches = searches.filter(({ id }) => !matchedIds.has(id));
    if (searches.length === 0) return [];
  }
  return matches.filter(({ search }) => searches.includes(search));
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
