import { MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { createStartedRide } from '@ekraah/test/booking-scenarios';
import { sendPing } from '@ekraah/test/tracking';
import { expect, it } from 'vitest';
import { evictIdleRides, getTrackedRideCache } from './tracked-rides';

const backend = await startTestBackend();

async function createPingedRide() {
  const { driver, ride } = await createStartedRide(backend);
  const socket = await driver.connectSocket();
  await sendPing(socket, ride, 0);
  return { ride, socket };
}

it('caches only the rides that sent a ping in the last two minutes', async () => {
  const { ride, socket } = await createPingedRide();
  await createPingedRide();
  await backend.advanceClock(1.5 * MINUTE_MS);
  await sendPing(socket, ride, 1);
  await backend.advanceClock(MINUTE_MS);

  await evictIdleRides(backend.context);

  const cache = getTrackedRideCache(backend.context);
  expect(cache.size).toBe(1);
  expect(cache.has(ride.id)).toBe(true);
});
