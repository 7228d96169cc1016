import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import { estimateArrival } from '@ekraah/core/tracking';
import { buildShapeRoute, toShapePoint } from '@ekraah/test/route-shapes';
import { expect, it } from 'vitest';

const DEPART_AT = new Date('2027-01-11T08:00:00+05:30');

// The first 10 km take 10 minutes, and the next 10 km take 30.
// prettier-ignore
const ROUTE = {
  ...buildShapeRoute([[0, 0], [10, 0], [20, 0]], { speedsKmh: [20, 60] }),
  departAt: DEPART_AT,
};

const createCar = (eastKm, northKm = 0) => ({
  ...toShapePoint([eastKm, northKm]),
  progressKm: eastKm,
});

function getEtaMinutes(car, targetKm, now = DEPART_AT) {
  return Math.round((estimateArrival(ROUTE, car, targetKm, now).at - now) / MINUTE_MS);
}

it('uses the timing of each part of the route', () => {
  expect(getEtaMinutes(createCar(5), 15)).toBe(20);
});

it('counts the wait for the departure while the car is at its origin', () => {
  expect(getEtaMinutes(createCar(0), 5, addMilliseconds(DEPART_AT, -20 * MINUTE_MS))).toBe(25);
});

it('stops counting the wait once the car has left early', () => {
  expect(getEtaMinutes(createCar(1), 5, addMilliseconds(DEPART_AT, -20 * MINUTE_MS))).toBe(4);
});

it('counts from now for a ride that is late to start', () => {
  expect(getEtaMinutes(null, 5, addMilliseconds(DEPART_AT, 20 * MINUTE_MS))).toBe(5);
});

it('counts the way back to a stop that the car has passed', () => {
  expect(getEtaMinutes(createCar(8), 5)).toBe(3);
});

it('does not treat a car that is level with a stop on another road as having arrived', () => {
  expect(estimateArrival(ROUTE, createCar(5, 2), 5, DEPART_AT).distanceKm).toBeCloseTo(2, 1);
});
