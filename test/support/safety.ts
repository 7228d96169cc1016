import { randomUUID } from 'node:crypto';
import { requireSuccess } from './api-client';

/** Sends POST /sos and returns the response. */
export function requestSos(user, ride, overrides = {}) {
  return user.post('/sos', { rideId: ride.id, clientId: randomUUID(), ...overrides });
}

export function raiseSos(user, ride, overrides = {}) {
  return requireSuccess(requestSos(user, ride, overrides));
}

/** Sends every queued SMS, then lists those to the user's emergency contact, oldest first. */
export async function listContactSmsTexts(backend, user) {
  await backend.advanceClock(0);
  return backend.listSmsTexts(user.user.emergencyPhone);
}

/** The token of the latest trip link that the user's emergency contact received. */
export async function getContactLinkToken(backend, user) {
  const texts = await listContactSmsTexts(backend, user);
  return texts.map((text) => /\/trip\/(\S+)/.exec(text)?.[1]).findLast(Boolean);
}

/** Opens that link without an account, and returns the response. */
export async function openContactLink(backend, user) {
  return backend.anonymous.get(`/shared-trips/${await getContactLinkToken(backend, user)}`);
}
