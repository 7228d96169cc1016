import { commuteEndpoints } from '@ekraah/core/api/commutes';
import { TEST_LOGINS } from '../../test-logins/accounts';
import { SAMPLE_ROUTES } from '../routes';
import type { Seeder } from '../seeder';
import { ignoreRefusal } from '../trip-actions';

const COMMUTE = {
  ...SAMPLE_ROUTES.hinjewadiToShivajinagar.segment,
  time: '08:45',
  weekdays: [1, 2, 3, 4, 5, 6],
};

/** The verified rider has booked tomorrow's commute, and the other rider sees matches for it. */
export async function addCommutes(seeder: Seeder): Promise<void> {
  for (const account of [TEST_LOGINS.verifiedRider, TEST_LOGINS.rider]) {
    const rider = await seeder.signIn(account);
    await ignoreRefusal(rider.callApi(commuteEndpoints.addCommute, { body: COMMUTE }));
  }
}
