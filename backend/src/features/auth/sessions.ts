import { addMilliseconds, DAY_MS } from '@ekraah/core/time';
import type { Context, DataContext } from '../../lib/context';
import { generateToken, hashToken } from '../../lib/crypto';
import { ApiError } from '../../lib/errors';
import type { Caller } from '../../lib/feature';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

// The expiry slides in steps, so that most requests need no write.
const RENEWAL_STEP_MS = DAY_MS;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession({ db, clock }: DataContext, userId: string): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(clock.now(), SESSION_LIFETIME_MS);
  await db.session.create({ data: { tokenHash: hashToken(token), userId, expiresAt } });
  return token;
}

export async function authenticateToken(
  { db, clock }: DataContext,
  token: string | undefined,
): Promise<Caller> {
  if (!token) throw new ApiError('unauthenticated', 'A bearer token is required');

  const now = clock.now();
  const session = await db.session.findUnique({
    where: { tokenHash: hashToken(token) },
    include: { user: true },
  });
  if (!session || session.expiresAt <= now) {
    throw new ApiError('unauthenticated', 'The bearer token is unknown, revoked or expired');
  }

  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (expiresAt >= addMilliseconds(session.expiresAt, RENEWAL_STEP_MS)) {
    await db.session.updateMany({ where: { id: session.id }, data: { expiresAt } });
  }
  return { user: session.user, sessionId: session.id };
}

export async function revokeSession({ db, realtime }: Context, sessionId: string): Promise<void> {
  await db.session.deleteMany({ where: { id: sessionId } });
  realtime.disconnectSession(sessionId);
}

export async function deleteExpiredSessions({ db, clock }: Context): Promise<number> {
  const { count } = await db.session.deleteMany({ where: { expiresAt: { lte: clock.now() } } });
  return count;
}
