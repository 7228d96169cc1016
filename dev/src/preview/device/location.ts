import { SECOND_MS } from '@ekraah/core/time';
import type { DeviceLocation, LocationPermission } from '@ekraah/mobile/device';
import { readPhoneLocation } from '../phone-storage';

const FIX_INTERVAL_MS = SECOND_MS;
const ACCURACY_METRES = 5;

/** A GPS receiver that reports the position set in the dev panel. */
export function createLocation(phoneId: string): DeviceLocation {
  function getPermission(): Promise<LocationPermission> {
    return Promise.resolve(readPhoneLocation(phoneId) === 'denied' ? 'denied' : 'granted');
  }

  function getCurrentPosition() {
    const location = readPhoneLocation(phoneId);
    return location === 'denied'
      ? Promise.reject(new Error('Location permission is denied'))
      : Promise.resolve({ lat: location.lat, lng: location.lng });
  }

  async function getFix() {
    return { ...(await getCurrentPosition()), timeMs: Date.now(), accuracyMetres: ACCURACY_METRES };
  }

  return {
    getPermission,
    requestPermission: getPermission,
    getCurrentPosition,
    getLastKnownPosition: getCurrentPosition,
    async watchPosition(onPosition) {
      onPosition(await getFix());
      // As on a phone, a watch falls silent when its permission is withdrawn.
      const reportFix = () => void getFix().then(onPosition, () => undefined);
      const timer = setInterval(reportFix, FIX_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
