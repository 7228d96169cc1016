import { MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../lib/context';
import { createNotices } from './create-notices';

const backend = await startTestBackend();

function notifyUser(recipient, ...notices) {
  return runTransaction(backend.context, (transaction) =>
    createNotices(
      transaction,
      notices.map((notice) => ({ userId: recipient.id, ...notice })),
    ),
  );
}

describe('inbox', () => {
  it('names the actor by first name only', async () => {
    const [rider, driver] = [
      await backend.createUser(),
      await backend.createDriver({ name: 'Arjun Deshmukh' }),
    ];
    await notifyUser(rider, { kind: 'ride_started', actorId: driver.id });

    const { body } = await rider.get('/me/notices');

    expect(body.items).toMatchObject([{ kind: 'ride_started', actorName: 'Arjun' }]);
  });

  it('pages through notices that share a timestamp', async () => {
    const rider = await backend.createUser();
    for (const amountInr of [1, 2, 3])
      await notifyUser(rider, { kind: 'refund_issued', details: { amountInr } });

    const firstPage = (await rider.get('/me/notices', { limit: 2 })).body;
    const secondPage = (await rider.get('/me/notices', { limit: 2, cursor: firstPage.nextCursor }))
      .body;

    expect(
      [...firstPage.items, ...secondPage.items].map((notice) => notice.details.amountInr),
    ).toEqual([3, 2, 1]);
  });

  it('counts only unread notices', async () => {
    const rider = await backend.createUser();
    await notifyUser(rider, { kind: 'ride_started' }, { kind: 'trip_completed' });
    const { items } = (await rider.get('/me/notices')).body;

    await rider.post('/me/notices/read', { ids: [items[0].id] });

    expect((await rider.get('/me/notices')).body.unreadCount).toBe(1);
  });

  it("ignores a request to mark another user's notice as read", async () => {
    const [rider, stranger] = [await backend.createUser(), await backend.createUser()];
    await notifyUser(rider, { kind: 'ride_started' });
    const { items } = (await rider.get('/me/notices')).body;

    await stranger.post('/me/notices/read', { ids: [items[0].id] });

    expect((await rider.get('/me/notices')).body.unreadCount).toBe(1);
  });
});

describe('delivery', () => {
  it("emits a new notice on the user's socket", async () => {
    const rider = await backend.createUser();
    const socket = await rider.connectSocket();
    const received = new Promise((resolve) => socket.once('notice:new', resolve));

    await notifyUser(rider, { kind: 'ride_started' });

    expect(await received).toMatchObject({ kind: 'ride_started' });
  });

  it('sends an urgent notice by SMS once it is unread for 5 minutes', async () => {
    const rider = await backend.createUser();
    await notifyUser(rider, { kind: 'ride_cancelled' });

    await backend.advanceClock(5 * MINUTE_MS);
    await backend.advanceClock(5 * MINUTE_MS);

    expect(await backend.listSmsTexts(rider.user.phone)).toEqual([
      expect.stringContaining('Ride cancelled'),
    ]);
  });

  it('sends no SMS before 5 minutes have passed', async () => {
    const rider = await backend.createUser();
    await notifyUser(rider, { kind: 'ride_cancelled' });

    await backend.advanceClock(5 * MINUTE_MS - 1);

    expect(await backend.listSmsTexts(rider.user.phone)).toEqual([]);
  });

  it('sends no SMS for a notice that was read', async () => {
    const rider = await backend.createUser();
    await notifyUser(rider, { kind: 'ride_cancelled' });
    await rider.post('/me/notices/read', {});

    await backend.advanceClock(5 * MINUTE_MS);

    expect(await backend.listSmsTexts(rider.user.phone)).toEqual([]);
  });

  it('sends no SMS for a notice that is not urgent', async () => {
    const rider = await backend.createUser();
    await notifyUser(rider, { kind: 'trip_completed' });

    await backend.advanceClock(5 * MINUTE_MS);

    expect(await backend.listSmsTexts(rider.user.phone)).toEqual([]);
  });
});
