import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time';

export const SEAT_LOCK_DURATION_MS = 5 * MINUTE_MS;

const EXPIRED_LOCKS_PER_COOLDOWN = 3;
const COOLDOWN_MS = HOUR_MS;

/** One of a rider's earlier locks on one ride. */
interface PreviousLock {
  status: 'active' | 'spent' | 'released' | 'expired';
  expiresAt: Date;
}

/** A new lock keeps the expiry of an unspent one, so that locking again never extends a hold. */
export function getSeatLockExpiry(previousLocks: PreviousLock[], now: Date): Date {
  const inheritedTimes = previousLocks
    .filter(({ status, expiresAt }) => status !== 'spent' && expiresAt > now)
    .map(({ expiresAt }) => expiresAt.getTime());
  return new Date(Math.min(now.getTime() + SEAT_LOCK_DURATION_MS, ...inheritedTimes));
}

/** The end of the wait that follows every third expired lock, or null if the rider may lock. */
export function getSeatLockCooldownEnd(previousLocks: PreviousLock[], now: Date): Date | null {
  const expiryTimes = previousLocks
    .filter(({ status }) => status === 'expired')
    .map(({ expiresAt }) => expiresAt.getTime());
  if (expiryTimes.length === 0 || expiryTimes.length % EXPIRED_LOCKS_PER_COOLDOWN !== 0) {
    return null;
  }
  const cooldownEnd = addMilliseconds(new Date(Math.max(...expiryTimes)), COOLDOWN_MS);
  return now < cooldownEnd ? cooldownEnd : null;
}
