import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BOOKING_END_REASONS, BOOKING_STATUSES, LIVE_BOOKING_STATUSES } from '../entities';
import { BOOKING_TRANSITIONS, canRiderCancel, getNextBookingStatus } from './transitions';

const EVENTS = [...new Set(Object.values(BOOKING_TRANSITIONS).flatMap(Object.keys))];

function listPredecessors(status) {
  return BOOKING_STATUSES.filter((from) =>
    Object.values(BOOKING_TRANSITIONS[from]).includes(status),
  );
}

it('never returns to a status under any sequence of events', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...EVENTS), { minLength: 20 }), (events) => {
      const history = ['created'];
      for (const event of events) {
        const nextStatus = getNextBookingStatus(history.at(-1), event);
        if (nextStatus) history.push(nextStatus);
      }
      expect(new Set(history).size).toBe(history.length);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('accepts events only in live statuses', () => {
  const openStatuses = BOOKING_STATUSES.filter((status) =>
    EVENTS.some((event) => getNextBookingStatus(status, event)),
  );

  expect(openStatuses).toEqual(LIVE_BOOKING_STATUSES);
});

it.each(LIVE_BOOKING_STATUSES)('cancels a %s booking with its ride', (status) => {
  expect(getNextBookingStatus(status, 'ride_cancelled')).toBe('cancelled');
});

it('declines or cancels exactly on the events that are end reasons', () => {
  for (const [event, status] of Object.values(BOOKING_TRANSITIONS).flatMap(Object.entries)) {
    expect(['declined', 'cancelled'].includes(status)).toBe(BOOKING_END_REASONS.includes(event));
  }
});

it.each([
  ['confirmed', ['created', 'requested']],
  ['picked_up', ['confirmed']],
  ['no_show', ['confirmed']],
  ['dropped', ['picked_up']],
])('reaches %s only from %j', (status, expectedPredecessors) => {
  expect(listPredecessors(status)).toEqual(expectedPredecessors);
});

it('lets a rider cancel only before the pickup', () => {
  expect(BOOKING_STATUSES.filter(canRiderCancel)).toEqual(['created', 'requested', 'confirmed']);
});
