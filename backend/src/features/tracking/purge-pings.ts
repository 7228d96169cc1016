import type { Context } from '../../lib/context';

/** Smaller than other sweeps' batches, because each ride has 720 pings for each hour driven. */
const PURGE_BATCH_SIZE = 20;

export async function purgeExpiredPings({ db, clock }: Context): Promise<number> {
  // The deletion cascades to the ride's pings.
  const { count } = await db.carPosition.deleteMany({
    where: { purgeAt: { lte: clock.now() } },
    limit: PURGE_BATCH_SIZE,
  });
  return count;
}
