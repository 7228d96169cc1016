import { describe, expect, it } from 'vitest';
import { createPath, offsetPoint } from '../geometry';
import { fitTripToRoute } from './quote';

// Points are [east, north] in kilometres. Near the equator, that grid is square to the metre.
const toPoint = ([eastKm, northKm]) => offsetPoint({ lat: 0, lng: 77 }, eastKm, northKm);
const DEPART_AT = new Date('2027-01-11T08:00:00Z');

// prettier-ignore
const SHAPES = {
  straight: [[0, 0], [10, 0], [20, 0]],
  uTurn: [[0, 0], [10, 0], [10, 3], [0, 3]],
  loop: [[0, 0], [8, 0], [8, 8], [0, 8], [0, 0]],
  outAndBack: [[0, 0], [12, 0], [0, 0]],
};

function fitTrip(shape, from, to, overrides = {}) {
  const path = createPath(shape.map(toPoint));
  const ride = {
    path,
    vertexSeconds: path.vertexKm.map((km) => Math.round(km * 120)),
    distanceKm: path.lengthKm,
    departAt: DEPART_AT,
    pricePerSeatInr: 80,
    ...overrides,
  };
  return fitTripToRoute(ride, toPoint(from), toPoint(to));
}

function getKmRange(shape, from, to) {
  const fit = fitTrip(shape, from, to);
  return fit && [fit.pickup.km, fit.drop.km];
}

describe('pickup and drop', () => {
  // prettier-ignore
  it.each([
    ['lie between vertices', 'straight', [5, 1], [15, -1], [5, 15]],
    ['are 1.9 km from the rider', 'straight', [5, 1.9], [15, 1.9], [5, 15]],
    ['stop at the ends of the route', 'straight', [-1, 0], [21, 0], [0, 20]],
    ['are exactly 0.5 km apart', 'straight', [5, 0], [5.5, 0], [5, 5.5]],
    ['take the nearer leg of a U', 'uTurn', [2, 1.2], [7, 1.2], [2, 7]],
    ['take the least detour, even for a longer ride', 'uTurn', [7, 1.2], [2, 1.2], [7, 21]],
    ['take the further leg when the nearer comes too late', 'uTurn', [2, 1.8], [10, 1], [2, 11]],
    ["take a loop's start for the pickup", 'loop', [0, 0], [8, 4], [0, 12]],
    ["take a loop's end for the drop", 'loop', [8, 4], [0, 0], [12, 32]],
    ['take the shorter ride outwards on a repeated road', 'outAndBack', [2, 1], [8, 1], [2, 8]],
    ['take the shorter ride back on a repeated road', 'outAndBack', [8, 1], [2, 1], [16, 22]],
  ])('%s', (_title, shapeName, from, to, expected) => {
    expect(getKmRange(SHAPES[shapeName], from, to)).toEqual(expected);
  });
});

describe('no fit', () => {
  // prettier-ignore
  it.each([
    ['for an origin 2.1 km off', 'straight', [5, 2.1], [15, 0]],
    ['for a destination 2.1 km off', 'straight', [5, 0], [15, 2.1]],
    ['in the opposite direction', 'straight', [15, 0], [5, 0]],
    ['for less than 0.5 km', 'straight', [5, 0], [5.49, 0]],
    ['where a bend within 2 km makes two legs one stretch', 'uTurn', [9.5, 1.6], [9.5, 1.4]],
  ])('%s', (_title, shapeName, from, to) => {
    expect(getKmRange(SHAPES[shapeName], from, to)).toBeNull();
  });
});

it('reports the gap at each end', () => {
  expect(fitTrip(SHAPES.straight, [5, 0.3], [15, -1.2])).toMatchObject({
    pickupGapKm: 0.3,
    dropGapKm: 1.2,
  });
});

it('scales kilometres to the road distance', () => {
  const fit = fitTrip(SHAPES.straight, [5, 0], [15, 0], { distanceKm: 26 });

  expect(fit).toMatchObject({ pickup: { km: 6.5 }, segmentKm: 13, farePerSeatInr: 40 });
});

it('times each end by the speed of its own segment, in whole seconds', () => {
  const fit = fitTrip(SHAPES.straight, [4, 0], [15, 0], { vertexSeconds: [0, 601, 3001] });

  expect([fit.pickup.at, fit.drop.at]).toEqual([
    new Date('2027-01-11T08:04:00Z'),
    new Date('2027-01-11T08:30:01Z'),
  ]);
});
