import {
  createPath,
  getDistanceKm,
  INDIA_BOUNDS,
  offsetPoint,
  projectOntoPath,
} from '@ekraah/core/geometry';
import { startTestBackend } from '@ekraah/test/backend';
import { describe, expect, test } from 'vitest';
import { findStopsAlongRoute, loadBundledMap, namePoint } from '..';

const backend = await startTestBackend();
const user = await backend.createUser();

const WAKAD_BRIDGE = { lat: 18.592, lng: 73.7575 };
const DESERT_POINT = { lat: 26.81234, lng: 70.81234 };

describe('naming a point', () => {
  test('keeps its coordinates and takes the name of the place that it is at', () => {
    const point = offsetPoint(WAKAD_BRIDGE, 0.1, 0);
    expect(namePoint(backend.context, point)).toEqual({ ...point, label: 'Wakad Bridge' });
  });

  test('says "Near" when it is far from every place', () => {
    expect(namePoint(backend.context, DESERT_POINT).label).toBe('Near Jaisalmer');
  });

  test.each([
    ['Near Satara Bypass', { lat: 17.677, lng: 74.023 }],
    ['Near Tawade Hotel Junction', { lat: 16.6975, lng: 74.277 }],
  ])('prefers "%s" to the village beside the highway', (label, point) => {
    expect(namePoint(backend.context, point).label).toBe(label);
  });

  test('gives a pin in a village the name of that village', async () => {
    const pin = { lat: 16.6975, lng: 74.2733 };
    expect((await user.get('/places/reverse', pin)).body.label).toBe('Unchagao');
  });

  test('gives the area and the Hindi name through the API', async () => {
    expect((await user.get('/places/reverse', DESERT_POINT)).body).toMatchObject({
      ...DESERT_POINT,
      label: 'Near Jaisalmer',
      hindiLabel: 'जैसलमेर के पास',
      area: 'Rajasthan',
    });
  });

  test('works at the edge of the service area', async () => {
    const corner = { lat: INDIA_BOUNDS.north, lng: INDIA_BOUNDS.east };
    expect((await user.get('/places/reverse', corner)).body.label).toMatch(/^Near /);
  });

  test('is refused outside India', async () => {
    expect((await user.get('/places/reverse', { lat: 51.5, lng: 0 })).status).toBe(422);
  });
});

describe('a public point', () => {
  test('is the nearby named place, with its own coordinates', async () => {
    const { body } = await user.get('/places/public-point', offsetPoint(WAKAD_BRIDGE, -0.2, -0.2));
    expect(body).toMatchObject({ ...WAKAD_BRIDGE, label: 'Wakad Bridge' });
  });

  test('is a coarse grid point where no place is near', async () => {
    const { body } = await user.get('/places/public-point', DESERT_POINT);
    expect(body).toMatchObject({ lat: 26.81, lng: 70.81, label: 'Near Jaisalmer' });
  });
});

describe('pickup points', () => {
  test('start with the nearest place', async () => {
    const { body } = await user.get('/places/pickup-points', WAKAD_BRIDGE);
    expect(body.items[0].label).toBe('Wakad Bridge');
  });

  test('are all within 2 km', async () => {
    const { body } = await user.get('/places/pickup-points', WAKAD_BRIDGE);
    const distancesKm = body.items.map((place) => getDistanceKm(place, WAKAD_BRIDGE));
    expect(Math.max(...distancesKm)).toBeLessThanOrEqual(2);
  });
});

describe('stops along a route', () => {
  const { points } = loadBundledMap().corridors.find(({ name }) => name === 'Baner Road');
  const path = createPath(points);

  test('are its named places, in driving order', () => {
    const labels = findStopsAlongRoute(backend.context, path, () => true).map(({ label }) => label);
    expect(labels).toEqual(['Radha Chowk', 'Baner', 'Baner Phata', 'University Circle']);
  });

  test('lie on the route even when their places are beside it', () => {
    const shiftedPath = createPath(points.map((point) => offsetPoint(point, 0, 0.2)));
    const stops = findStopsAlongRoute(backend.context, shiftedPath, () => true);
    const gapsKm = stops.map((stop) => projectOntoPath(shiftedPath, stop).gapKm);
    expect(Math.max(...gapsKm)).toBeCloseTo(0, 3);
  });

  test('leave out points where the road allows no stop', () => {
    const stops = findStopsAlongRoute(backend.context, path, ({ lng }) => lng > 73.82);
    expect(stops.map(({ label }) => label)).toEqual(['University Circle']);
  });
});
