import type { LatLng } from '@ekraah/core/geometry';
import { SAMPLE_PLACES } from '../sample-data/places';

/** What a phone's GPS reports. The panel and the journeys write it, and the browser device reads it. */
export type PhoneLocation = LatLng | 'denied';

/** The phones share one origin's localStorage, so each prefixes its keys. */
export function getStorageKey(phoneId: string, name: 'token' | 'location' | `app:${string}`) {
  return `phone-${phoneId}:${name}`;
}

export function readPhoneLocation(phoneId: string): PhoneLocation {
  const json = localStorage.getItem(getStorageKey(phoneId, 'location'));
  return json === null ? SAMPLE_PLACES.wakad : (JSON.parse(json) as PhoneLocation);
}

export function writePhoneLocation(phoneId: string, location: PhoneLocation): void {
  localStorage.setItem(getStorageKey(phoneId, 'location'), JSON.stringify(location));
}
