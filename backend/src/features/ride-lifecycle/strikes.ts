import { STRIKE_WINDOW_MS, STRIKES_FOR_REVIEW } from '@ekraah/core/lifecycle';
import { addMilliseconds } from '@ekraah/core/time';
import type { DataContext, Transaction } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';

export function countRecentStrikes({ db, clock }: DataContext, driverId: string): Promise<number> {
  return db.strike.count({ where: { driverId, at: { gt: getWindowStart(clock.now()) } } });
}

/** The caller must hold the drivers' locks, so that concurrent strikes open exactly one case. */
export async function addStrikes({ db }: Transaction, strikes: Row.Strike[]): Promise<void> {
  const newStrikes = strikes.toSorted((a, b) => a.at.getTime() - b.at.getTime());
  const [firstStrike] = newStrikes;
  if (!firstStrike) return;

  const driverIds = newStrikes.map(({ driverId }) => driverId);
  const countedStrikes = await db.strike.findMany({
    where: { driverId: { in: driverIds }, at: { gt: getWindowStart(firstStrike.at) } },
  });
  const openCases = await db.reviewCase.findMany({
    where: { kind: 'three_strikes', userId: { in: driverIds }, closedAt: null },
    select: { userId: true },
  });

  const driverIdsInReview = new Set(openCases.map(({ userId }) => userId));
  const newCases: Prisma.ReviewCaseCreateManyInput[] = [];
  for (const strike of newStrikes) {
    const { driverId, rideId, at } = strike;
    countedStrikes.push(strike);
    if (!driverIdsInReview.has(driverId) && isReviewDue(strike, countedStrikes)) {
      driverIdsInReview.add(driverId);
      newCases.push({ kind: 'three_strikes', userId: driverId, rideId, openedAt: at });
    }
  }
  await db.strike.createMany({ data: newStrikes });
  await db.reviewCase.createMany({ data: newCases });
}

function isReviewDue({ driverId, at }: Row.Strike, strikes: Row.Strike[]): boolean {
  const windowStart = getWindowStart(at);
  const recentStrikes = strikes.filter(
    (strike) => strike.driverId === driverId && strike.at > windowStart,
  );
  return recentStrikes.length >= STRIKES_FOR_REVIEW;
}

function getWindowStart(windowEnd: Date): Date {
  return addMilliseconds(windowEnd, -STRIKE_WINDOW_MS);
}
