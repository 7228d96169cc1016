import { PING_INTERVAL_MS } from '@ekraah/core/tracking';
import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { emitSocketEvent, getDevice } from '../../../../services';
import { positionStore } from './position-store';
import { startPings } from './send-pings';

jest.mock('../../../../services', () => ({
  emitSocketEvent: jest.fn(),
  getDevice: jest.fn(),
  getErrorCode: (error) => error.code,
}));

const MEASURED_AT = '2027-01-11T03:00:00.000Z';
const FIX = { lat: 18.59, lng: 73.75, timeMs: Date.parse(MEASURED_AT), accuracyMetres: 8 };

beforeEach(() => {
  jest.useFakeTimers();
  emitSocketEvent.mockReset().mockResolvedValue(undefined);
});
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

function startDriving() {
  const phone = { permission: 'granted', isWatching: false, isAwake: false };
  getDevice.mockReturnValue({
    location: {
      getPermission: async () => phone.permission,
      async watchPosition(onFix) {
        phone.isWatching = true;
        onFix(FIX);
        return () => (phone.isWatching = false);
      },
    },
    keepScreenAwake() {
      phone.isAwake = true;
      return () => (phone.isAwake = false);
    },
  });
  const onRideEnded = jest.fn();
  return { phone, onRideEnded, stopPings: startPings(['ride-1'], onRideEnded) };
}

const advanceIntervals = (count) => jest.advanceTimersByTimeAsync(count * PING_INTERVAL_MS);

it('sends the latest fix with its time and accuracy every five seconds', async () => {
  startDriving();
  await jest.advanceTimersByTimeAsync(15_000);

  const ping = {
    rideId: 'ride-1',
    lat: 18.59,
    lng: 73.75,
    measuredAt: MEASURED_AT,
    accuracyMetres: 8,
  };
  expect(emitSocketEvent.mock.calls.map(([, payload]) => payload)).toEqual([ping, ping, ping]);
});

it('holds the GPS and the screen only until it is stopped', async () => {
  const { phone, stopPings } = startDriving();
  await advanceIntervals(1);
  expect(phone).toMatchObject({ isWatching: true, isAwake: true });

  stopPings();
  expect(phone).toMatchObject({ isWatching: false, isAwake: false });
});

it('releases a watch that starts after it was stopped', async () => {
  const { phone, stopPings } = startDriving();
  stopPings();
  await advanceIntervals(1);
  expect(phone.isWatching).toBe(false);
});

it('resumes when a withdrawn permission is granted again', async () => {
  const { phone } = startDriving();
  phone.permission = 'denied';
  await advanceIntervals(2);
  expect(positionStore.getState()).toEqual({ fix: null, failure: 'denied' });

  phone.permission = 'granted';
  await advanceIntervals(1);
  expect(positionStore.getState()).toEqual({ fix: FIX, failure: null });
});

it('reports a watch that has given no fix for 35 seconds', async () => {
  startDriving();
  await jest.advanceTimersByTimeAsync(35_000);
  expect(positionStore.getState()).toEqual({ fix: null, failure: 'unavailable' });
});

it('restarts a watch that has stopped giving fixes', async () => {
  startDriving();
  await jest.advanceTimersByTimeAsync(35_000);
  positionStore.setState({ fix: null });

  await advanceIntervals(1);
  expect(positionStore.getState()).toEqual({ fix: FIX, failure: null });
});

it('reports a ride that was ended elsewhere', async () => {
  emitSocketEvent.mockRejectedValue({ code: 'ride_not_started' });
  const { onRideEnded } = startDriving();
  await advanceIntervals(1);
  expect(onRideEnded).toHaveBeenCalledTimes(1);
});
