import { addQuoteEnds, listStopChoices } from './stop-choices';

const STOPS = [
  { label: 'Hinjewadi', km: 0, at: '2027-01-10T08:00:00+05:30' },
  { label: 'Wakad', km: 5, at: '2027-01-10T08:10:00+05:30' },
  { label: 'Aundh', km: 15, at: '2027-01-10T08:30:00+05:30' },
  { label: 'Shivajinagar', km: 20, at: '2027-01-10T08:40:00+05:30' },
];
const DETAIL = {
  ride: { pricePerSeatInr: 80, distanceKm: 20 },
  quote: { pickup: { label: 'Wakad' }, pickupKm: 5, drop: { label: 'Aundh' }, dropKm: 15 },
  stops: STOPS,
};

function listFares(end, now = '2027-01-10T07:00:00+05:30') {
  return listStopChoices(DETAIL, end, new Date(now)).map(({ stop, farePerSeatInr }) => [
    stop.label,
    farePerSeatInr,
  ]);
}

it('prices each pickup before the drop', () => {
  expect(listFares('pickup')).toEqual([
    ['Hinjewadi', 60],
    ['Wakad', 40],
  ]);
});

it('prices each drop after the pickup', () => {
  expect(listFares('drop')).toEqual([
    ['Aundh', 40],
    ['Shivajinagar', 60],
  ]);
});

it('omits a pickup at which the car was already due', () => {
  expect(listFares('pickup', '2027-01-10T08:05:00+05:30')).toEqual([['Wakad', 40]]);
});

it("adds a quote's ends in driving order, without repeating a label", () => {
  const quote = { ...DETAIL.quote, pickup: { label: 'Baner' }, pickupKm: 9 };

  const labels = addQuoteEnds(STOPS, quote).map(({ label }) => label);

  expect(labels).toEqual(['Hinjewadi', 'Wakad', 'Baner', 'Aundh', 'Shivajinagar']);
});
