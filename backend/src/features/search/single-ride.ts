import type { Quote } from '@ekraah/core/entities';
import { decodePath } from '@ekraah/core/geometry';
import { matchRide, type JoiningRider, type Trip } from '@ekraah/core/matching';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { labelRouteFit, loadOccupancy } from '../quotes';

interface RiderTrip {
  rider: Omit<JoiningRider, 'blockedUserIds'>;
  trip: Trip;
}

/**
 * The members of `riderTrips` for which a search would return `row`, each with its quote.
 * It runs two queries, however many trips there are.
 */
export async function findMatchingTrips<Item extends RiderTrip>(
  context: Context,
  row: Row.Ride,
  riderTrips: Item[],
): Promise<(Item & { quote: Quote })[]> {
  const occupancy = await loadOccupancy(context, row.id, row.driverId);
  const ride = { ...row, ...occupancy, path: decodePath(row.polyline) };
  const occupantIds = [ride.driverId, ...ride.claims.map((claim) => claim.rider.id)];
  const blocks = await context.db.block.findMany({
    where: { OR: [{ blockerId: { in: occupantIds } }, { blockedId: { in: occupantIds } }] },
  });

  const now = context.clock.now();
  return riderTrips.flatMap((item) => {
    const rider = { ...item.rider, blockedUserIds: getBlockedUserIds(blocks, item.rider.id) };
    const match = matchRide(ride, rider, item.trip, now);
    return match ? [{ ...item, quote: labelRouteFit(context, ride, match.fit) }] : [];
  });
}

function getBlockedUserIds(blocks: Row.Block[], riderId: string): Set<string> {
  return new Set([
    ...blocks.filter((block) => block.blockerId === riderId).map((block) => block.blockedId),
    ...blocks.filter((block) => block.blockedId === riderId).map((block) => block.blockerId),
  ]);
}
