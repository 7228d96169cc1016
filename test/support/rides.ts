import { decodePath, getPointAlongPath } from '@ekraah/core/geometry';
import { toIndiaTime } from '@ekraah/core/time';
import { requireSuccess } from './api-client';

export const PLACES = {
  pune: { lat: 18.5204, lng: 73.8567, label: 'Pune' },
  lonavala: { lat: 18.7546, lng: 73.4062, label: 'Lonavala' },
  panvel: { lat: 18.9894, lng: 73.1175, label: 'Panvel' },
  mumbai: { lat: 19.076, lng: 72.8777, label: 'Mumbai' },
  hinjewadi: { lat: 18.5912, lng: 73.7389, label: 'Hinjewadi' },
  wakad: { lat: 18.5924, lng: 73.7572, label: 'Wakad' },
  shivajinagar: { lat: 18.5314, lng: 73.8446, label: 'Shivajinagar' },
  hebbal: { lat: 13.0422, lng: 77.5905, label: 'Hebbal' },
  marathahalli: { lat: 12.9569, lng: 77.7011, label: 'Marathahalli' },
  silkBoard: { lat: 12.9174, lng: 77.6229, label: 'Silk Board' },
  electronicCity: { lat: 12.8456, lng: 77.6703, label: 'Electronic City' },
};

/**
 * A straight route due north in the Thar desert, where no bundled road affects it. Its `distanceKm`
 * is 20 to the metre, so the suggested price is ₹80 and the cap ₹120.
 */
export const ROUTE_20_KM = {
  origin: { lat: 27.4, lng: 70.2, label: 'Ramgarh' },
  destination: { lat: 27.53836, lng: 70.2, label: 'Longewala' },
};

/** The same line, 150 km long: the suggested price is ₹600, and seats may be reused. */
export const ROUTE_150_KM = {
  origin: { lat: 26.50068, lng: 70.2, label: 'Myajlar' },
  destination: ROUTE_20_KM.destination,
};

/** Six hours after the time at which each test starts. */
export const DEFAULT_DEPART_AT = '2027-01-10T18:00:00+05:30';

/** A body for POST /rides: 20 km, three seats at ₹80, booked instantly. */
export function buildRideRequest(driver, overrides = {}) {
  return {
    vehicleId: driver.vehicleId,
    ...ROUTE_20_KM,
    departAt: DEFAULT_DEPART_AT,
    seatsOffered: 3,
    pricePerSeatInr: 80,
    mode: 'instant',
    ...overrides,
  };
}

/** Returns the published Ride. */
export async function publishRide(driver, overrides = {}) {
  const { rides } = await requireSuccess(
    driver.post('/rides', buildRideRequest(driver, overrides)),
  );
  return rides[0];
}

/** Publishes Monday to Friday at 08:00 from 11 January, and returns `{seriesId, rides}`. */
export function publishSeries(
  driver,
  { weekdays = [1, 2, 3, 4, 5], endDate = '2027-03-31', ...overrides } = {},
) {
  const request = buildRideRequest(driver, {
    departAt: '2027-01-11T08:00:00+05:30',
    recurrence: { weekdays, endDate },
    ...overrides,
  });
  return requireSuccess(driver.post('/rides', request));
}

/** The point on the route of `ride` at `km`, on the scale of its `distanceKm`. */
export function getPointAtKm(ride, km) {
  const path = decodePath(ride.polyline);
  return getPointAlongPath(path, (km / ride.distanceKm) * path.lengthKm);
}

/** The first 100 of the user's trips in `when`. */
export async function listTrips(user, when = 'upcoming') {
  return (await requireSuccess(user.get('/me/trips', { when, limit: 100 }))).items;
}

/** The departure of each upcoming trip in Indian time, as "MM-DD HH:mm". */
export async function listDepartures(user) {
  return (await listTrips(user)).map(({ ride }) =>
    toIndiaTime(ride.departAt).toFormat('MM-dd HH:mm'),
  );
}
