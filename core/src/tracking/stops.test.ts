import { expect, it } from 'vitest';
import { listNextStops, listWaypoints } from './stops';

const createBooking = (status, pickupKm, dropKm) => ({
  status,
  pickupKm,
  dropKm,
  pickup: { label: `pickup ${pickupKm}` },
  drop: { label: `drop ${dropKm}` },
});

const BOOKINGS = [
  createBooking('confirmed', 8, 15),
  createBooking('picked_up', 0, 8),
  createBooking('confirmed', 3, 20),
  createBooking('dropped', 0, 2),
  createBooking('no_show', 1, 9),
];

it("lists each rider's next stop in route order, with a drop before a pickup", () => {
  const stops = listNextStops(BOOKINGS.map((booking) => ({ booking })));
  expect(stops.map(({ point }) => point.label)).toEqual(['pickup 3', 'drop 8', 'pickup 8']);
});

it('routes back through a missed pickup, but not through a via point already passed', () => {
  const viaStops = [4, 12].map((km) => ({ label: `via ${km}`, km }));
  const labels = listWaypoints(BOOKINGS, viaStops, 5).map(({ label }) => label);
  expect(labels).toEqual(['pickup 3', 'pickup 8', 'via 12', 'drop 15', 'drop 20']);
});
