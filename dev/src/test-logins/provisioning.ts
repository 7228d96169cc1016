import type { Context } from '@ekraah/backend/lib/context';
import { createDevUser } from '../api/dev-users';
import { TEST_LOGINS, type TestLogin } from './accounts';

/** Creates the finished profile of each test login that should have one and does not exist. */
export async function createTestLogins(context: Context): Promise<void> {
  for (const { claims, profile } of Object.values<TestLogin>(TEST_LOGINS)) {
    if (profile) await findOrCreateUser(context, { claims, profile });
  }
}

export async function findOrCreateUser(
  context: Context,
  { claims: { sub: authId, email, name }, profile }: Omit<TestLogin, 'description'>,
) {
  const where = { authId };
  if ((await context.db.user.count({ where })) === 0) {
    await createDevUser(context, { ...profile, name, email }, authId);
  }
  return context.db.user.findUniqueOrThrow({ where });
}
