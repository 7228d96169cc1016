import { randomUUID } from 'node:crypto';
import { createApiClient } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { startBackendProcess } from '@ekraah/test/backend-process';
import { createBookedRide } from '@ekraah/test/booking-scenarios';
import { listMessageTexts, openChat } from '@ekraah/test/chat';
import { expect, it, onTestFinished } from 'vitest';

const backend = await startTestBackend();

/** Starts another process on the same database, and connects `user` to it. */
async function openChatOnNewProcess(user, ride) {
  const otherProcess = await startBackendProcess(backend.databaseUrl);
  onTestFinished(() => otherProcess.stop('SIGKILL'));
  const chat = await openChat(createApiClient(otherProcess.url, user.token), ride);
  return { ...chat, killProcess: () => otherProcess.stop('SIGKILL') };
}

it('delivers a message to a socket on another process', async () => {
  const { driver, rider, ride } = await createBookedRide(backend);
  const driverChat = await openChat(driver, ride);

  await (await openChatOnNewProcess(rider, ride)).sendText('Hello');

  await expect.poll(() => driverChat.messages).toMatchObject([{ text: 'Hello' }]);
});

it('stores every message once and in order when a process is killed during the sends', async () => {
  const { driver, rider, ride } = await createBookedRide(backend);
  const queue = Array.from({ length: 40 }, (_, index) => [`Message ${index}`, randomUUID()]);
  const firstChat = await openChatOnNewProcess(rider, ride);
  const acks = queue.map((message) => firstChat.sendText(...message).catch(() => ({ ok: false })));
  await acks[4];
  await firstChat.killProcess();

  const secondChat = await openChatOnNewProcess(rider, ride);
  for (const [index, message] of queue.entries()) {
    if (!(await acks[index]).ok) await secondChat.sendText(...message);
  }

  expect(await listMessageTexts(driver, ride)).toEqual(queue.map(([text]) => text));
});
