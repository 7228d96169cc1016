import { startTestBackend } from '@ekraah/test/backend';
import { afterEach, expect, it, vi } from 'vitest';
import { runTransaction } from '../../lib/context';
import { queueSms } from './outbox';

const backend = await startTestBackend({ logLevel: 'silent' });

afterEach(() => vi.restoreAllMocks());

async function queueGreeting() {
  const { user } = await backend.createUser();
  const id = await runTransaction(backend.context, (transaction) =>
    queueSms(transaction, { userId: user.id, to: user.phone, text: 'Hello' }),
  );
  return { id, phone: user.phone };
}

it('sends a queued message without a sweep', async () => {
  const { phone } = await queueGreeting();

  await expect.poll(() => backend.listSmsTexts(phone)).toEqual(['Hello']);
});

it('calls the sender once when the job and the sweep race', async () => {
  const send = vi.spyOn(backend.standIns.sms, 'send');
  const { phone } = await queueGreeting();

  await backend.runSweep();

  expect(send.mock.calls.filter(([sms]) => sms.to === phone)).toHaveLength(1);
});

it('retries after the sender fails', async () => {
  vi.spyOn(backend.standIns.sms, 'send').mockRejectedValueOnce(new Error('Vendor unavailable'));

  const { phone } = await queueGreeting();

  await expect.poll(() => backend.listSmsTexts(phone)).toEqual(['Hello']);
});

it('clears the text once the message is sent', async () => {
  const { id } = await queueGreeting();

  await backend.runSweep();

  expect(await backend.db.smsMessage.findUnique({ where: { id } })).toMatchObject({
    text: null,
    sentAt: expect.any(Date),
  });
});
