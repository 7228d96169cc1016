import { expect, it } from 'vitest';
import { getApprovalDeadline, getRidePayoutTime, isDisputeWindowOpen } from './deadlines';

/** An Indian time in January 2027, whose 11th is a Monday. */
function parseTime(dayAndTime) {
  return new Date(`2027-01-${dayAndTime}+05:30`);
}

it.each([
  ['10T12:00', '10T14:00'],
  ['10T17:00', '10T17:30'],
])('gives a request at %s for 18:00 the deadline %s', (requestedAt, expected) => {
  expect(getApprovalDeadline(parseTime(requestedAt), parseTime('10T18:00'))).toEqual(
    parseTime(expected),
  );
});

it.each([
  ['09T23:59', '11T00:00'],
  ['10T00:00', '11T00:00'],
  ['10T00:01', '18T00:00'],
])('pays out a ride that ended at %s at %s', (endedAt, expected) => {
  expect(getRidePayoutTime(parseTime(endedAt))).toEqual(parseTime(expected));
});

it.each([
  ['11T17:59:59', true],
  ['11T18:00:00', false],
])('at %s, the dispute window of a ride that ended at 10T18:00 is open: %s', (now, expected) => {
  expect(isDisputeWindowOpen(parseTime('10T18:00'), parseTime(now))).toBe(expected);
});
