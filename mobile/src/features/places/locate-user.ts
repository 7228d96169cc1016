import { placeEndpoints } from '@ekraah/core/api/places';
import { INDIA_BOUNDS, isInBounds, type LatLng, type NamedPoint } from '@ekraah/core/geometry';
import { i18n } from '../../i18n';
import { callApi, getDevice } from '../../services';
import { setKnownPosition } from './queries';

export type LocationFailure = 'denied' | 'blocked' | 'noFix' | 'outsideIndia';

/** Asks for location access, and reads the phone's position. */
export async function requestPosition(): Promise<LatLng | LocationFailure> {
  const { location } = getDevice();
  const permission = await location.requestPermission();
  if (permission !== 'granted') return permission === 'blocked' ? 'blocked' : 'denied';

  const position = await location.getCurrentPosition().catch(() => null);
  if (!position) return 'noFix';
  if (!isInBounds(position, INDIA_BOUNDS)) return 'outsideIndia';
  setKnownPosition(position);
  return position;
}

/** Asks for location access, and names the phone's position. */
export async function locateUser(): Promise<NamedPoint | LocationFailure> {
  const position = await requestPosition();
  if (typeof position === 'string') return position;

  const place = await callApi(placeEndpoints.reverseGeocode, { query: position }).catch(() => null);
  return { ...position, label: place?.label ?? i18n.t('places:currentLocation') };
}
