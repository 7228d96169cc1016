import { DEFAULT_PREFERENCES, MAX_NAME_LENGTH, normalizeName } from '@ekraah/core/entities';
import type { Context } from '../../lib/context';
import { ApiError } from '../../lib/errors';
import { loadOwnUser } from '../users';
import { createSession } from './sessions';

export async function signInWithIdToken(context: Context, idToken: string) {
  const identity = await context.identity.verifyIdToken(idToken);
  if (!identity) {
    throw new ApiError(
      'unauthenticated',
      'idToken is malformed, expired or issued for another app',
    );
  }

  const user = await context.db.user.upsert({
    where: { authId: identity.authId },
    update: { email: identity.email },
    create: {
      authId: identity.authId,
      email: identity.email,
      name: normalizeName(identity.name.slice(0, MAX_NAME_LENGTH).toWellFormed()) ?? '',
      preferences: DEFAULT_PREFERENCES,
      createdAt: context.clock.now(),
    },
  });
  return { token: await createSession(context, user.id), user: await loadOwnUser(context, user) };
}
