import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time';

const EARLY_START_MS = 30 * MINUTE_MS;

/** A ride that has not started this long after its departure time is cancelled. */
export const AUTO_CANCEL_DELAY_MS = 2 * HOUR_MS;

/** A ride that is still running this long after its arrival time goes to support. */
export const OVERDUE_DELAY_MS = 12 * HOUR_MS;

export function getEarliestStartTime(departAt: Date): Date {
  return addMilliseconds(departAt, -EARLY_START_MS);
}

export function getStartWindowState(departAt: Date, now: Date): 'too_early' | 'open' | 'too_late' {
  if (now < getEarliestStartTime(departAt)) return 'too_early';
  return now < addMilliseconds(departAt, AUTO_CANCEL_DELAY_MS) ? 'open' : 'too_late';
}
