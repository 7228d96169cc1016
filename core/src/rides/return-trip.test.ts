import { expect, it } from 'vitest';
import { suggestReturnTrip } from './return-trip';

const offer = { origin: 'A', via: ['B', 'C'], destination: 'D', seatsOffered: 3 };

it('reverses the route and keeps the terms', () => {
  const returnTrip = suggestReturnTrip({
    offer,
    departAt: '2027-01-11T08:00+05:30',
    durationMin: 50,
  });

  expect(returnTrip.offer).toEqual({
    origin: 'D',
    via: ['C', 'B'],
    destination: 'A',
    seatsOffered: 3,
  });
});

it.each([
  ['a morning commute', '2027-01-11T08:00+05:30', 50, '2027-01-11T18:00+05:30'],
  ['an evening commute', '2027-01-11T18:00+05:30', 50, '2027-01-12T08:30+05:30'],
  ['a long drive', '2027-01-11T07:00+05:30', 200, '2027-01-12T07:00+05:30'],
  ['an overnight drive', '2027-01-11T22:00+05:30', 600, '2027-01-13T22:00+05:30'],
])('suggests a time for %s', (_name, departAt, durationMin, expectedTime) => {
  const returnTrip = suggestReturnTrip({ offer, departAt, durationMin });

  expect(new Date(returnTrip.departAt)).toEqual(new Date(expectedTime));
});

it('shifts the weekdays and the end date of a return on the next day', () => {
  const { recurrence } = suggestReturnTrip({
    offer,
    departAt: '2027-01-15T07:00+05:30',
    durationMin: 200,
    recurrence: { weekdays: [5, 7], endDate: '2027-01-31' },
  });

  expect(recurrence).toEqual({ weekdays: [6, 1], endDate: '2027-02-01' });
});

it('keeps the weekdays of an evening commute', () => {
  const recurrence = { weekdays: [1, 2, 3, 4, 5], endDate: '2027-01-29' };

  const returnTrip = suggestReturnTrip({
    offer,
    departAt: '2027-01-11T18:00+05:30',
    durationMin: 50,
    recurrence,
  });

  expect(returnTrip.recurrence).toEqual(recurrence);
});
