import type { LatLng } from '@ekraah/core/geometry';
import { SECOND_MS } from '@ekraah/core/time';
import * as Location from 'expo-location';
import type { DeviceLocation, LocationPermission } from '../types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
};

export const nativeLocation: DeviceLocation = {
  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return toPermission(await Location.requestForegroundPermissionsAsync());
  },

  async getCurrentPosition() {
    return toLatLng(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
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
