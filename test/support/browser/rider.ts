import { MINUTE_MS } from '@ekraah/core/time';
import { getPointAtKm } from '../rides';
import { choosePlace } from './places';

/** Opens Find ride from Home, and types both places. */
export async function searchTypedPlaces(phone, fromText, toText) {
  await phone.getByRole('button', { name: 'Find ride' }).click();
  await choosePlace(phone, 'Leaving from', fromText);
  await choosePlace(phone, 'Going to', toText);
}

/** `timeOfDay` is HH:mm on the date that the search already has. */
export async function setSearchTime(phone, timeOfDay) {
  await phone.getByRole('button', { name: /^When/ }).click();
  await phone.getByLabel('Pickup time').fill(timeOfDay);
  await phone.getByRole('button', { name: 'Set time' }).click();
}

export function getResultCards(phone) {
  return phone.getByRole('button', { name: /% match/ });
}

/** Sets the clock so that a search at the default time finds the first kilometres of `ride`. */
export function setClockBeforeDeparture(backend, ride) {
  return backend.setClock(new Date(Date.parse(ride.departAt) - 10 * MINUTE_MS));
}

/** Opens Find ride from Home for a part of `ride`, moving the phone to each end in turn. */
export async function searchRideSegment(phone, ride, { fromKm = 0, toKm = ride.distanceKm } = {}) {
  await phone.getByRole('button', { name: 'Find ride' }).click();
  await chooseCurrentLocation(phone, 'Leaving from', getPointAtKm(ride, fromKm));
  await chooseCurrentLocation(phone, 'Going to', getPointAtKm(ride, toKm));
}

async function chooseCurrentLocation(phone, buttonName, position) {
  await phone.setLocation(position);
  await phone.getByRole('button', { name: buttonName }).click();
  const locationButton = phone.getByRole('button', { name: 'Use my location' });
  await locationButton.click();
  await locationButton.waitFor({ state: 'hidden' });
}

/** Opens the first card of My trips whose text matches `name`. */
export async function openUpcomingTrip(phone, name) {
  await phone.getByRole('tab', { name: 'My trips' }).click();
  await phone.getByRole('button', { name }).first().click();
}
