import { SEAT_LOCK_DURATION_MS } from '@ekraah/core/bookings';
import { DAY_MS, SECOND_MS } from '@ekraah/core/time';
import { expect, it } from 'vitest';
import { getRetryDelayMs } from './backoff';

function listDelaysMs(attemptCount, isRiderWaiting) {
  return Array.from({ length: attemptCount }, (_value, index) =>
    getRetryDelayMs(index + 1, isRiderWaiting),
  );
}

it('retries every second for the whole of a seat lock', () => {
  const shortDelaysMs = listDelaysMs(1000, true).filter((delayMs) => delayMs <= SECOND_MS);

  expect(shortDelaysMs.reduce((a, b) => a + b)).toBeGreaterThan(SEAT_LOCK_DURATION_MS);
});

it('polls an abandoned order fewer than 200 times in a month', () => {
  const delaysMs = listDelaysMs(200, false);

  expect(delaysMs.reduce((a, b) => a + b)).toBeGreaterThan(30 * DAY_MS);
});
