import { expect, it } from 'vitest';
import { suggestWeekdays } from './commute-pattern';

// In UTC this instant is still Thursday.
const FRIDAY_DEPARTURE = new Date('2027-01-15T05:00+05:30');

it.each([
  [120, [1, 2, 3, 4, 5]],
  [121, [5]],
])('repeats a Friday drive of %i min on the weekdays %j', (durationMin, expectedWeekdays) => {
  expect(suggestWeekdays(FRIDAY_DEPARTURE, durationMin)).toEqual(expectedWeekdays);
});
