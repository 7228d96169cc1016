import { getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import { DAY_MS, INDIA_ZONE, MINUTE_MS } from '@ekraah/core/time';
import KDBush from 'kdbush';
import { loadBundledMap, type Place } from '../../places';

const MIN_CITY_POPULATION = 100_000;
const CITY_SEARCH_DEGREES = 0.4;
/** The built-up radius of a city of one million. Its area grows with its population. */
const MILLION_CITY_RADIUS_KM = 5.5;
/** The share of a metropolis's congestion that an open highway has. */
const RURAL_CONGESTION_SHARE = 0.1;

/** Each wave adds up to `height` times the night-time duration to a drive in a metropolis. */
const TRAFFIC_WAVES = [
  { peakHour: 10, spreadHours: 2.5, height: 0.75 },
  { peakHour: 14.5, spreadHours: 2.5, height: 0.5 },
  { peakHour: 19, spreadHours: 2.2, height: 0.95 },
  { peakHour: 23, spreadHours: 1.8, height: 0.15 },
];

const CONGESTION_BY_MINUTE = Float32Array.from({ length: DAY_MS / MINUTE_MS }, (_value, minute) =>
  TRAFFIC_WAVES.reduce((sum, { peakHour, spreadHours, height }) => {
    const hoursFromPeak = ((minute / 60 - peakHour + 36) % 24) - 12;
    return sum + height * Math.exp(-0.5 * (hoursFromPeak / spreadHours) ** 2);
  }, 0),
);

let cities: { places: Place[]; index: KDBush } | undefined;

function loadCities() {
  const places = loadBundledMap().places.filter(
    ({ population = 0 }) => population >= MIN_CITY_POPULATION,
  );
  const index = new KDBush(places.length);
  for (const { lat, lng } of places) index.add(lng, lat);
  return { places, index: index.finish() };
}

/** From 0 in open country to 1 in the centre of a metropolis. */
export function getUrbanDensity(point: LatLng): number {
  cities ??= loadCities();
  let density = 0;
  for (const cityIndex of cities.index.within(point.lng, point.lat, CITY_SEARCH_DEGREES)) {
    const city = cities.places[cityIndex]!;
    const size = Math.sqrt(city.population! / 1e6);
    const centreDensity = Math.min(1, 0.4 + 0.22 * size);
    const relativeDistance = getDistanceKm(point, city) / (MILLION_CITY_RADIUS_KM * size);
    density = Math.max(density, centreDensity / (1 + relativeDistance ** 4));
  }
  return density;
}

/** How many times longer a drive takes at `epochMs` than on empty roads. */
export function getTrafficFactor(urbanDensity: number, epochMs: number): number {
  const minute = Math.floor(epochMs / MINUTE_MS) + INDIA_ZONE.offset(epochMs);
  const congestion = CONGESTION_BY_MINUTE.at(minute % CONGESTION_BY_MINUTE.length)!;
  return 1 + congestion * Math.max(urbanDensity, RURAL_CONGESTION_SHARE);
}
