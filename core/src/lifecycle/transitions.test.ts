import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getNextRideStatus, haveAllRidersFinished } from './transitions';

it('follows one of three paths under any sequence of events', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('start', 'complete', 'cancel')), (events) => {
      const history = ['scheduled'];
      for (const event of [...events, 'cancel']) {
        history.push(getNextRideStatus(history.at(-1), event) ?? history.at(-1));
      }
      expect(history.filter((status, index) => status !== history[index - 1])).toBeOneOf([
        ['scheduled', 'cancelled'],
        ['scheduled', 'started', 'cancelled'],
        ['scheduled', 'started', 'completed'],
      ]);
    }),
    { seed: 1 },
  );
});

it.each([
  [['dropped', 'no_show'], true],
  [['dropped', 'cancelled', 'declined'], true],
  [['dropped', 'confirmed'], false],
  [['no_show', 'picked_up'], false],
  [['cancelled'], false],
  [[], false],
])('with bookings %j, all riders have finished: %s', (statuses, expected) => {
  expect(haveAllRidersFinished(statuses.map((status) => ({ status })))).toBe(expected);
});
