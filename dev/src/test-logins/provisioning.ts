import type { Context } from '@ekraah/backend/lib/context';
import { createDevUser } from '../api/dev-users';
import { PROFILED_TEST_LOGINS, type TestAccount } from './accounts';

export async function createTestLogins(context: Context): Promise<void> {
  for (const account of PROFILED_TEST_LOGINS) await findOrCreateUser(context, account);
}

export function findOrCreateUser(
  context: Context,
  { claims: { sub: authId, email, name }, profile, reputation, vehicle }: TestAccount,
): Promise<{ id: string }> {
  const { db, locks } = context;
  // Two phones may sign in at once.
  return locks.runExclusive(`test-account:${authId}`, async () => {
    const existingUser = await db.user.findUnique({ where: { authId } });
    if (existingUser) return existingUser;

    const { user } = await createDevUser(context, { ...profile, name, email }, authId);
    if (reputation) await db.user.update({ where: { id: user.id }, data: reputation });
    if (vehicle) await db.vehicle.updateMany({ where: { ownerId: user.id }, data: vehicle });
    return user;
  });
}
