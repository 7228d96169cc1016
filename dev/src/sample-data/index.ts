import type { Context } from '@ekraah/backend/lib/context';
import type { StandIns } from '../stand-ins';
import { Seeder } from './seeder';
import { addAccounts } from './topics/accounts';
import { addAirReadings } from './topics/air-readings';
import { addCancelledTrips } from './topics/cancelled-trips';
import { addCommutes } from './topics/commutes';
import { addChat } from './topics/chat';
import { addPastTrips } from './topics/past-trips';
import { addRatings } from './topics/ratings';
import { markNoticesRead } from './topics/read-notices';
import { addReviewCases } from './topics/review-cases';
import { addSearchableRides } from './topics/searchable-rides';
import { addSosIncidents } from './topics/sos-incidents';
import { addUpcomingTrips } from './topics/upcoming-trips';
import { addVerificationQueue } from './topics/verification-queue';

const LOCK_KEY = 'sample-data';

/** Each topic starts with the clock at `startTime`, and adds only what is missing. */
const TOPICS: ((seeder: Seeder) => Promise<void>)[] = [
  addAccounts,
  addPastTrips,
  addCancelledTrips,
  addReviewCases,
  addSosIncidents,
  addVerificationQueue,
  markNoticesRead,
  addUpcomingTrips,
  addChat,
  addCommutes,
  addSearchableRides,
  addRatings,
  addAirReadings,
];

/** Adds the sample data through the real API, then restores the clock and the payment outcome. */
export function addSampleData(
  context: Context,
  { clock, payments, snapshot }: Pick<StandIns, 'clock' | 'payments' | 'snapshot'>,
  runSweep: () => Promise<void>,
): Promise<void> {
  return context.locks.runExclusive(LOCK_KEY, async () => {
    const seeder = new Seeder(context, clock, runSweep);
    await snapshot.saveSettings();
    try {
      await payments.setBehaviour({ outcome: 'pay', delayMs: 0 });
      for (const addTopic of TOPICS) {
        await addTopic(seeder);
        await seeder.setTime(seeder.startTime);
      }
    } finally {
      await snapshot.restoreSettings();
    }
  });
}

/** Restores the clock and the payment outcome if a process was stopped while it was seeding. */
export async function recoverInterruptedSeeding(
  context: Context,
  { snapshot }: Pick<StandIns, 'snapshot'>,
): Promise<void> {
  await context.locks.runIfUnlocked(LOCK_KEY, () => snapshot.restoreSettings());
}
