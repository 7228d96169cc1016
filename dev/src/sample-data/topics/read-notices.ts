import { noticeEndpoints } from '@ekraah/core/api/notices';
import { TRAVELLERS } from '../people';
import type { Seeder } from '../seeder';
import { ignoreRefusal } from '../trip-actions';

/** Leaves unread only the notices of the topics that follow. */
export async function markNoticesRead(seeder: Seeder): Promise<void> {
  for (const account of TRAVELLERS) {
    const user = await seeder.signIn(account);
    await ignoreRefusal(user.callApi(noticeEndpoints.markNoticesRead, { body: {} }));
  }
}
