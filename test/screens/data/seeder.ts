import { bookSeats } from '../../support/bookings';
import { publishRide } from '../../support/rides';

/** A Friday in January 2027, which is today in every scene. */
export const TODAY = 15;
export const SCENE_TIME = getTimestamp(TODAY, '08:35');

export function getTimestamp(dayOfMonth, timeOfDay) {
  return new Date(`2027-01-${dayOfMonth}T${timeOfDay}:00+05:30`).toISOString();
}

/** Factories that take their people and places from one of `NAME_SETS`. */
export function createSeeder(backend, names) {
  const { places } = names;
  const commute = { from: places.home, to: places.work };
  const route = { origin: places.origin, destination: places.destination };
  let personCount = 0;
  const getNextName = () => names.others[personCount++ % names.others.length];

  return {
    backend,
    places,
    commute,
    route,
    createRider: (profile = {}) =>
      backend.createUser({ name: getNextName(), verified: 'identity', ...profile }),
    createDriver: (profile = {}) => backend.createDriver({ name: getNextName(), ...profile }),
    offerRide: (driver, departAt, overrides = {}) =>
      publishRide(driver, { ...route, departAt, ...overrides }),
    bookCommute: (rider, ride, seatNo = 1) =>
      bookSeats(rider, ride, { ...commute, seatNos: [seatNo] }),
  };
}
