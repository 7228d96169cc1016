import { expect, it, jest } from '@jest/globals';
import * as Location from 'expo-location';
import { nativeLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { DENIED: 'denied' },
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  hasServicesEnabledAsync: async () => false,
  enableNetworkProviderAsync: jest.fn(),
}));

it('offers to turn on location services with a permission request', async () => {
  await nativeLocation.requestPermission();

  expect(Location.enableNetworkProviderAsync).toHaveBeenCalled();
});

it('reports the permission although the user leaves location services off', async () => {
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Settings unsatisfied'));

  expect(await nativeLocation.requestPermission()).toBe('granted');
});
