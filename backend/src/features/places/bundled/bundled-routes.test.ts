import { decodePath, projectOntoPath } from '@ekraah/core/geometry';
import { MAX_GAP_KM } from '@ekraah/core/matching';
import { startTestBackend } from '@ekraah/test/backend';
import { expect, test } from 'vitest';

const backend = await startTestBackend();
const user = await backend.createUser();

async function getFirstSuggestion(q) {
  return (await user.get('/places', { q })).body.items[0];
}

async function planRoute(names) {
  const suggestions = await Promise.all(names.map(getFirstSuggestion));
  const points = suggestions.map(({ lat, lng }) => ({ lat, lng }));
  const request = { origin: points[0], via: points.slice(1, -1), destination: points.at(-1) };
  return (await user.post('/routes', request)).body;
}

async function getRoutePath(names) {
  return decodePath((await planRoute(names)).polyline);
}

test.each([
  [
    ['Pune', 'Mumbai'],
    ['Lonavala', 'Panvel'],
  ],
  [
    ['Hebbal', 'Marathahalli', 'Electronic City'],
    ['Bellandur', 'Silk Board'],
  ],
  [
    ['Whitefield', 'Electronic City'],
    ['Marathahalli', 'Bellandur', 'Silk Board'],
  ],
  [
    ['Bengaluru', 'Chennai'],
    ['Hosur', 'Krishnagiri', 'Vellore'],
  ],
  [
    ['Hinjewadi Phase 2', 'Shivajinagar, Pune'],
    ['Wakad', 'Baner', 'Pune University'],
  ],
  [
    ['Bengaluru', 'Mysuru'],
    ['Ramanagara', 'Mandya'],
  ],
  [
    ['Delhi', 'Chandigarh'],
    ['Panipat', 'Karnal', 'Ambala'],
  ],
  [['Delhi', 'Jaipur'], ['Gurugram']],
  [['Hyderabad', 'Vijayawada'], ['Suryapet']],
  [
    ['Hyderabad', 'Bengaluru'],
    ['Kurnool', 'Anantapur'],
  ],
  [
    ['Kolkata', 'Asansol'],
    ['Bardhaman', 'Durgapur'],
  ],
])('a ride along %j can be joined at %j', async (routeNames, joinNames) => {
  const path = await getRoutePath(routeNames);
  for (const name of joinNames) {
    const { gapKm } = projectOntoPath(path, await getFirstSuggestion(name));
    expect(gapKm, name).toBeLessThan(MAX_GAP_KM);
  }
});

test.each([
  ['Satara', ['Pune', 'Kolhapur']],
  ['Kolhapur', ['Pune', 'Belagavi']],
  ['Pune', ['Mumbai', 'Kolhapur']],
  ['Surat', ['Mumbai', 'Ahmedabad']],
])('the first boarding point of %s lies on the route along %j', async (townName, routeNames) => {
  const { boardingPoints } = await getFirstSuggestion(townName);
  const { gapKm } = projectOntoPath(await getRoutePath(routeNames), boardingPoints[0]);
  expect(gapKm).toBeLessThan(0.5);
});

test.each([
  [['Aizawl', 'Agartala'], 340],
  [['Pune', 'Mahabaleshwar'], 120],
  [['Vadodara', 'Bhavnagar'], 200],
])('the route along %j is within a tenth of its real %i km', async (routeNames, expectedKm) => {
  const { distanceKm } = await planRoute(routeNames);
  expect(Math.abs(distanceKm / expectedKm - 1)).toBeLessThan(0.1);
});
