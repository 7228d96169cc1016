import { startTestBackend } from '@ekraah/test/backend';
import { bookSeats } from '@ekraah/test/bookings';
import { publishRide } from '@ekraah/test/rides';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLocalNotifier } from './local-notifier';

vi.mock('socket.io-client', async (importOriginal) => ({ io: vi.fn((await importOriginal()).io) }));

const backend = await startTestBackend();

it("passes the signed-in user's new notices to the handler", async () => {
  const driver = await backend.createDriver();
  const notifier = createLocalNotifier(backend.url, { getToken: async () => driver.token });
  const socket = io.mock.results[0].value;
  onTestFinished(() => void socket.disconnect());
  const receivedKinds = [];
  notifier.onMessage((notice) => receivedKinds.push(notice.kind));
  await notifier.register();
  await expect.poll(() => socket.connected).toBe(true);

  await bookSeats(await backend.createUser(), await publishRide(driver));

  await expect.poll(() => receivedKinds).toEqual(['seat_booked']);
});
