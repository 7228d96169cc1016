import type { Quote } from '@ekraah/core/entities';
import { decodePath } from '@ekraah/core/geometry';
import { matchRide, type JoiningRider, type Trip } from '@ekraah/core/matching';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { requireFound } from '../../lib/errors';
import { labelRouteFit, loadOccupancies } from '../quotes';

interface RiderTrip {
  rider: Omit<JoiningRider, 'blockedUserIds'>;
  trip: Trip;
}

/** The members of `riderTrips` for which a search would return `row`, each with its quote. */
type TripMatcher = <Item extends RiderTrip>(
  row: Row.Ride,
  riderTrips: Item[],
) => (Item & { quote: Quote })[];

/** Returns a matcher for any of `rows`. It runs two queries, however many rides and trips there are. */
export async function loadTripMatcher(context: Context, rows: Row.Ride[]): Promise<TripMatcher> {
  const rideIds = rows.map(({ id }) => id);
  const occupancies = await loadOccupancies(context, rideIds);
  const occupantIds = [...occupancies.values()].flatMap(({ driver, claims }) => [
    driver.id,
    ...claims.map((claim) => claim.rider.id),
  ]);
  const blocks = await context.db.block.findMany({
    where: { OR: [{ blockerId: { in: occupantIds } }, { blockedId: { in: occupantIds } }] },
  });

  const now = context.clock.now();
  return (row, riderTrips) => {
    const occupancy = requireFound(occupancies.get(row.id), `Ride ${row.id}`);
    const ride = { ...row, ...occupancy, path: decodePath(row.polyline) };
    return riderTrips.flatMap((item) => {
      const rider = { ...item.rider, blockedUserIds: getBlockedUserIds(blocks, item.rider.id) };
      const match = matchRide(ride, rider, item.trip, now);
      return match ? [{ ...item, quote: labelRouteFit(context, ride, match.fit) }] : [];
    });
  };
}

function getBlockedUserIds(blocks: Row.Block[], riderId: string): Set<string> {
  return new Set([
    ...blocks.filter((block) => block.blockerId === riderId).map((block) => block.blockedId),
    ...blocks.filter((block) => block.blockedId === riderId).map((block) => block.blockerId),
  ]);
}
