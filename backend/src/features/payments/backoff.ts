import { DAY_MS, SECOND_MS } from '@ekraah/core/time';

const INITIAL_DELAY_MS = 200;
const INITIAL_ATTEMPT_COUNT = 5;
const STEADY_DELAY_MS = SECOND_MS;
const GROWTH_FACTOR = 1.1;
const MAX_DELAY_MS = 7 * DAY_MS;

/** Covers the whole of a seat lock while a rider waits, and one minute otherwise. */
const STEADY_ATTEMPT_COUNTS = { riderWaiting: 330, background: 60 };

/** The delay after `attemptCount` attempts: steady at first, then a tenth of the time elapsed. */
export function getRetryDelayMs(attemptCount: number, isRiderWaiting: boolean): number {
  if (attemptCount <= INITIAL_ATTEMPT_COUNT) return INITIAL_DELAY_MS;
  const steadyCount = STEADY_ATTEMPT_COUNTS[isRiderWaiting ? 'riderWaiting' : 'background'];
  const growth = GROWTH_FACTOR ** Math.max(0, attemptCount - steadyCount);
  return Math.round(Math.min(STEADY_DELAY_MS * growth, MAX_DELAY_MS));
}
