import { getDistanceKm, INDIA_BOUNDS, isInBounds } from '@ekraah/core/geometry';
import { describe, expect, test } from 'vitest';
import { loadBundledMap } from './bundled-map';

// Loading throws if a corridor names an unknown place.
const { places, placesByCity, corridors } = loadBundledMap();

const CITIES = ['bengaluru', 'chennai', 'delhi-ncr', 'hyderabad', 'kolkata', 'mumbai', 'pune'];
const MAINLAND_CAPITALS = `Agartala, Aizawl, Amaravati, Bengaluru, Bhopal, Bhubaneswar, Chandigarh,
  Chennai, Daman, Dehradun, Dispur, Gandhinagar, Gangtok, Hyderabad, Imphal, Itanagar, Jaipur, Jammu,
  Kohima, Kolkata, Leh, Lucknow, Mumbai, New Delhi, Panaji, Patna, Puducherry, Raipur, Ranchi,
  Shillong, Shimla, Srinagar, Thiruvananthapuram`.split(/,\s+/);
const MAX_LEG_KM = { street: 8, arterial: 25, highway: 110, expressway: 110 };

const roadPoints = corridors.flatMap(({ points }) => points);
const legs = corridors.flatMap(({ name, roadClass, points }) =>
  points.slice(1).map((to, index) => ({ name, roadClass, from: points[index], to })),
);

function listLabelsFarFromRoads(candidates, maxDistanceKm) {
  return candidates
    .filter((place) => roadPoints.every((point) => getDistanceKm(place, point) > maxDistanceKm))
    .map(({ label }) => label);
}

describe('places', () => {
  test('include the towns of GeoNames', () => {
    expect(places.filter(({ kind }) => kind === 'town').length).toBeGreaterThan(7000);
  });

  test('all lie in India and have an area', () => {
    expect(places.filter((place) => !isInBounds(place, INDIA_BOUNDS) || !place.area)).toEqual([]);
  });

  test('a compiled town takes the population and old names of its GeoNames record', () => {
    expect(places.filter(({ label }) => label === 'Prayagraj')).toMatchObject([
      { population: 1_073_438, aliases: expect.arrayContaining(['Allahabad']) },
    ]);
  });
});

describe.each(CITIES)('%s', (city) => {
  const cityPlaces = placesByCity.get(city);

  test('has at least 100 places', () => {
    expect(cityPlaces.length).toBeGreaterThanOrEqual(100);
  });

  test('has no two places with one name', () => {
    expect(new Set(cityPlaces.map(({ label }) => label)).size).toBe(cityPlaces.length);
  });

  test('has a road within 2 km of every place', () => {
    expect(listLabelsFarFromRoads(cityPlaces, 2)).toEqual([]);
  });
});

describe('corridors', () => {
  test('form one connected network', () => {
    const parents = new Map();
    const findRoot = (key) => (parents.has(key) ? findRoot(parents.get(key)) : key);
    const findComponent = ({ lat, lng }) => findRoot(`${lat} ${lng}`);
    for (const { from, to } of legs) {
      const [fromRoot, toRoot] = [findComponent(from), findComponent(to)];
      if (fromRoot !== toRoot) parents.set(toRoot, fromRoot);
    }

    const mainComponent = findComponent(roadPoints[0]);
    const isolated = corridors.filter(({ points }) => findComponent(points[0]) !== mainComponent);
    expect(isolated.map(({ name }) => name)).toEqual([]);
  });

  test('have no leg that is empty or too long for its class', () => {
    const invalidLegs = legs.filter(({ roadClass, from, to }) => {
      const lengthKm = getDistanceKm(from, to);
      return lengthKm === 0 || lengthKm > MAX_LEG_KM[roadClass];
    });
    expect(invalidLegs).toEqual([]);
  });

  test('reach every mainland capital', () => {
    const capitals = MAINLAND_CAPITALS.map((name) =>
      places.find(({ label, population }) => label === name && population > 0),
    );
    expect(listLabelsFarFromRoads(capitals, 2)).toEqual([]);
  });

  test('reach every city of more than 300,000 people', () => {
    const largeCities = places.filter(({ population }) => population > 300_000);
    expect(listLabelsFarFromRoads(largeCities, 2)).toEqual([]);
  });
});
