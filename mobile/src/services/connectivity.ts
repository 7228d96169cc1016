import { healthEndpoints } from '@ekraah/core/api/health';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../device/types';
import { getPlatform } from './platform';

/** Reports the backend's reachability and the app's focus to React Query. */
export function watchConnectivity(): Unsubscribe {
  NetInfo.configure({
    reachabilityUrl: getPlatform().apiUrl + healthEndpoints.getHealth.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is null while a probe is in flight.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') checkConnectivity();
  });
  return () => subscription.remove();
}

export function checkConnectivity(): void {
  void NetInfo.refresh();
}

/** Whether the backend answered the latest probe. */
export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function subscribeToConnectivity(listener: () => void): Unsubscribe {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, isOnline);
}
