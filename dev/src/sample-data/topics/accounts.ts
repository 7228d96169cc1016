import { TRAVELLERS } from '../people';
import type { Seeder } from '../seeder';
import { SUPPORT_PEOPLE } from '../support-people';

const ACCOUNT_AGE_DAYS = 20;

/** Creates the accounts before the date of their first trips. */
export async function addAccounts(seeder: Seeder): Promise<void> {
  await seeder.setTime(seeder.getRelativeTime(-ACCOUNT_AGE_DAYS, '10:00'));
  for (const account of [...TRAVELLERS, ...Object.values(SUPPORT_PEOPLE)]) {
    await seeder.signIn(account);
  }
}
