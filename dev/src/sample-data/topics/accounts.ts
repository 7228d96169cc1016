import { TRAVELLERS } from '../people';
import type { Seeder } from '../seeder';

const ACCOUNT_AGE_DAYS = 20;

/** Creates the accounts before the date of their first trips. */
export async function addAccounts(seeder: Seeder): Promise<void> {
  await seeder.setTime(seeder.getRelativeTime(-ACCOUNT_AGE_DAYS, '10:00'));
  for (const account of TRAVELLERS) await seeder.signIn(account);
}
