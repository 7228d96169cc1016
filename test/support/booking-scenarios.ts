import { bookSeats, completeRide, startRide } from './bookings';
import { publishRide } from './rides';

/** Returns `{driver, rider, ride}`: a published ride and a rider who has not booked it. */
export async function createOfferedRide(backend, rideOverrides = {}) {
  const driver = await backend.createDriver();
  const rider = await backend.createUser();
  return { driver, rider, ride: await publishRide(driver, rideOverrides) };
}

/** Also returns `booking`: seat 1 for the whole ride, confirmed or requested by the ride's mode. */
export async function createBookedRide(backend, rideOverrides = {}, lockOptions = {}) {
  const scenario = await createOfferedRide(backend, rideOverrides);
  return { ...scenario, booking: await bookSeats(scenario.rider, scenario.ride, lockOptions) };
}

/** Also sets the clock to the departure, and starts the ride at its origin. */
export async function createStartedRide(backend, rideOverrides = {}, lockOptions = {}) {
  const scenario = await createBookedRide(backend, rideOverrides, lockOptions);
  await backend.setClock(scenario.ride.departAt);
  await startRide(scenario.driver, scenario.ride);
  return scenario;
}

/** A booked ride that was completed at its departure time, at which the clock is left. */
export async function createCompletedRide(backend, rideOverrides = {}, lockOptions = {}) {
  const scenario = await createBookedRide(backend, rideOverrides, lockOptions);
  await completeRide(backend, scenario.driver, scenario.ride, [scenario.booking]);
  return scenario;
}
