import { getPurgeTime } from '@ekraah/core/privacy';
import { requireSuccess } from './api-client';

/** Returns `{deletionRequestedAt}`. */
export function requestDeletion(user) {
  return requireSuccess(user.post('/me/deletion'));
}

/** Requests deletion, and sets the clock to the purge. */
export async function purgeUser(backend, user) {
  const { deletionRequestedAt } = await requestDeletion(user);
  await backend.setClock(getPurgeTime(deletionRequestedAt));
}

/** Signs in through Google as a user of `createUser`, whose email starts with their subject. */
export function signInAgain(backend, { user }) {
  return backend.signIn({ sub: user.email.split('@')[0] });
}
