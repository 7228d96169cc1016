import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import * as Location from 'expo-location';
import { nativeLocation } from '../../../device/native/location';
import { getDevice } from '../../../services';
import { findRecentPosition, requestFix } from './position';

jest.mock('../../../services', () => ({ getDevice: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const SYSTEM_FIX = { coords: { latitude: 18.59, longitude: 73.75 } };

beforeEach(() => {
  jest.useFakeTimers();
  getDevice.mockReturnValue({ location: nativeLocation });
});
afterEach(() => void jest.useRealTimers());

it("requests a fix without Android's settings dialog", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(SYSTEM_FIX);

  await requestFix();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it("uses the system's cached fix when GPS takes over a second", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  Location.getLastKnownPositionAsync.mockResolvedValue(SYSTEM_FIX);

  const position = findRecentPosition();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await position).toEqual({ lat: 18.59, lng: 73.75 });
});

it('finds no position without permission', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Unauthorized'));
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Unauthorized'));

  expect(await findRecentPosition()).toBeNull();
});
