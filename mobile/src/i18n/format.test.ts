import {
  formatCountdown,
  formatDayTime,
  formatDistance,
  formatDuration,
  formatRupees,
  formatWeekdays,
  i18n,
} from '.';

const NOW = new Date('2027-01-08T08:07:00+05:30');

beforeEach(() => i18n.changeLanguage('en'));

it.each([
  [40, '₹40'],
  [120_000, '₹1,20,000'],
  [-20, '− ₹20'],
])('formats %d rupees as %s', (amountInr, expected) => {
  expect(formatRupees(amountInr)).toBe(expected);
});

it.each([
  [0.304, '300 m'],
  [0.998, '1 km'],
  [1.84, '1.8 km'],
  [148.4, '148 km'],
])('formats %d km as %s', (km, expected) => {
  expect(formatDistance(km)).toBe(expected);
});

it.each([
  [56, '56 min'],
  [59.7, '1 h'],
  [72, '1 h 12 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['2027-01-08T03:12:00Z', 'Today, 8:42 am'],
  ['2027-01-08T06:30:00Z', 'Today, 12:00 pm'],
  ['2027-01-08T18:35:00Z', 'Tomorrow, 12:05 am'],
  ['2027-01-16T01:30:00Z', 'Sat 16 Jan, 7:00 am'],
  ['2026-12-31T12:45:00Z', 'Thu 31 Dec 2026, 6:15 pm'],
])('formats %s in Indian time as %s', (instant, expected) => {
  expect(formatDayTime(instant, NOW)).toBe(expected);
});

it('names the part of the day in Hindi', async () => {
  await i18n.changeLanguage('hi');

  expect(formatDayTime('2027-01-08T18:15:00+05:30', NOW)).toBe('आज, शाम 6:15');
});

it.each([
  [[1, 2, 3, 4, 5], 'Mon to Fri'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('formats the weekdays %j as %s', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});

it.each([
  ['2027-01-08T08:11:05+05:30', '4:05'],
  ['2027-01-08T08:00:00+05:30', '0:00'],
])('counts down to %s as %s', (deadline, expected) => {
  expect(formatCountdown(deadline, NOW)).toBe(expected);
});
