import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addMilliseconds, DAY_MS, MINUTE_MS, toIndiaDate } from '../time';
import { createSchedule, getNextTopUpAt, isScheduledDate, listOccurrences } from './occurrences';

const PROPERTY_SETTINGS = { seed: 20270110, numRuns: 200 };
const EPOCH = new Date('2027-01-01T00:00:00+05:30');

const instantArbitrary = fc
  .integer({ min: 0, max: 60 * 24 * 60 })
  .map((minutes) => addMilliseconds(EPOCH, minutes * MINUTE_MS));

const scheduleArbitrary = fc
  .tuple(instantArbitrary, fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }), fc.nat(45))
  .map(([departAt, weekdays, dayCount]) =>
    createSchedule(departAt, {
      weekdays,
      endDate: toIndiaDate(addMilliseconds(departAt, dayCount * DAY_MS)),
    }),
  );

/** A reference that uses only the built-in Date. */
function listAllOccurrences({ startDate, endDate, weekdays, departTime }) {
  const occurrences = [];
  for (
    let day = new Date(startDate);
    day <= new Date(endDate);
    day = addMilliseconds(day, DAY_MS)
  ) {
    const date = day.toISOString().slice(0, 10);
    if (weekdays.includes(day.getUTCDay() || 7)) {
      occurrences.push({ date, departAt: new Date(`${date}T${departTime}+05:30`) });
    }
  }
  return occurrences;
}

it('takes the start date and time from Indian time', () => {
  const schedule = createSchedule(new Date('2027-01-10T19:00:00Z'), {
    weekdays: [1],
    endDate: '2027-02-01',
  });

  expect(schedule).toMatchObject({ startDate: '2027-01-11', departTime: '00:30' });
});

it('excludes an occurrence at now, and includes one exactly 14 days later', () => {
  const now = new Date('2027-01-11T08:00:00+05:30');
  const schedule = createSchedule(now, { weekdays: [1], endDate: '2027-03-01' });

  expect(listOccurrences(schedule, now).map(({ date }) => date)).toEqual([
    '2027-01-18',
    '2027-01-25',
  ]);
});

it('lists exactly the chosen weekdays within the window and the date range', () => {
  const property = fc.property(scheduleArbitrary, instantArbitrary, (schedule, now) => {
    const expected = listAllOccurrences(schedule).filter(
      ({ departAt }) => departAt > now && departAt <= addMilliseconds(now, 14 * DAY_MS),
    );
    expect(listOccurrences(schedule, now)).toEqual(expected);
  });
  fc.assert(property, PROPERTY_SETTINGS);
});

it('reaches every future occurrence by following the top-up times', () => {
  const property = fc.property(scheduleArbitrary, instantArbitrary, (schedule, publishedAt) => {
    const dates = new Set();
    for (let now = publishedAt; now; now = getNextTopUpAt(schedule, now)) {
      for (const { date } of listOccurrences(schedule, now)) dates.add(date);
    }
    const expected = listAllOccurrences(schedule).filter(({ departAt }) => departAt > publishedAt);
    expect([...dates]).toEqual(expected.map(({ date }) => date));
  });
  fc.assert(property, PROPERTY_SETTINGS);
});

it('reports a date as scheduled only if it has an occurrence', () => {
  const property = fc.property(scheduleArbitrary, instantArbitrary, (schedule, instant) => {
    const date = toIndiaDate(instant);
    const expected = listAllOccurrences(schedule).some((occurrence) => occurrence.date === date);
    expect(isScheduledDate(schedule, date)).toBe(expected);
  });
  fc.assert(property, PROPERTY_SETTINGS);
});
