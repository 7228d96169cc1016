import { STRIKE_WINDOW_MS, STRIKES_FOR_REVIEW } from '@ekraah/core/lifecycle';
import { addMilliseconds } from '@ekraah/core/time';
import type { DataContext, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';

export function countRecentStrikes({ db, clock }: DataContext, driverId: string): Promise<number> {
  return db.strike.count({
    where: { driverId, at: { gt: addMilliseconds(clock.now(), -STRIKE_WINDOW_MS) } },
  });
}

/** The caller must hold the driver's lock, so that concurrent strikes open exactly one case. */
export async function addStrike(
  transaction: Transaction,
  { id: rideId, driverId }: Row.Ride,
): Promise<void> {
  const { db, clock } = transaction;
  await db.strike.create({ data: { rideId, driverId, at: clock.now() } });
  if ((await countRecentStrikes(transaction, driverId)) < STRIKES_FOR_REVIEW) return;

  const openCaseCount = await db.reviewCase.count({
    where: { kind: 'three_strikes', userId: driverId, closedAt: null },
  });
  if (openCaseCount > 0) return;
  await db.reviewCase.create({
    data: { kind: 'three_strikes', userId: driverId, rideId, openedAt: clock.now() },
  });
}
