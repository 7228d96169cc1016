import type { LatLng } from '@ekraah/core/geometry';
import { SECOND_MS } from '@ekraah/core/time';
import * as Location from 'expo-location';
import type { DeviceLocation, LocationPermission } from '../types';

// With location turned off, Android would open a dialog, which cancels a hold of the SOS button.
const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
};

const WATCH_OPTIONS: Location.LocationOptions = {
  ...FIX_OPTIONS,
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
};

export const nativeLocation: DeviceLocation = {
  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    const permission = toPermission(await Location.requestForegroundPermissionsAsync());
    if (permission === 'granted' && !(await Location.hasServicesEnabledAsync())) {
      // It rejects if the user declines, and the caller then finds no fix.
      await Promise.allSettled([Location.enableNetworkProviderAsync()]);
    }
    return permission;
  },

  async getCurrentPosition() {
    return toLatLng(await Location.getCurrentPositionAsync(FIX_OPTIONS));
  },

  async getLastKnownPosition(maxAgeMs) {
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location && toLatLng(location);
  },

  async watchPosition(onPosition) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      onPosition({
        ...toLatLng(location),
        timeMs: location.timestamp,
        accuracyMetres: location.coords.accuracy ?? undefined,
      }),
    );
    return () => subscription.remove();
  },
};

function toPermission({
  status,
  canAskAgain,
}: Location.LocationPermissionResponse): LocationPermission {
  return status === Location.PermissionStatus.DENIED && !canAskAgain ? 'blocked' : status;
}

function toLatLng({ coords }: Location.LocationObject): LatLng {
  return { lat: coords.latitude, lng: coords.longitude };
}
