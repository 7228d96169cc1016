import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide } from '@ekraah/test/booking-scenarios';
import { postBookingAction } from '@ekraah/test/bookings';
import { listMessageTexts, openChat } from '@ekraah/test/chat';
import { beforeEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
let driver, rider, ride, booking, driverChat;

beforeEach(async () => {
  ({ driver, rider, ride, booking } = await createBookedRide(backend));
  driverChat = await openChat(driver, ride);
  for (const text of ['One', 'Two', 'Three']) await driverChat.sendText(text);
});

describe('GET /rides/:id/messages', () => {
  it('pages from the newest message to the oldest', async () => {
    const path = `/rides/${ride.id}/messages`;

    const first = await rider.get(path, { limit: 2 });
    const second = await rider.get(path, { limit: 2, cursor: first.body.nextCursor });

    expect(first.body.items).toMatchObject([{ text: 'Three' }, { text: 'Two' }]);
    expect(second.body).toMatchObject({ items: [{ text: 'One' }], nextCursor: null });
  });

  it('gives only the messages after a sequence number', async () => {
    expect(await listMessageTexts(rider, ride, { afterSequence: 1 })).toEqual(['Two', 'Three']);
  });

  it.each(['x', '-1', '1.5', '99999999999'])('refuses the cursor %s', async (cursor) => {
    expect((await rider.get(`/rides/${ride.id}/messages`, { cursor })).status).toBe(422);
  });

  it('refuses a rider who has cancelled', async () => {
    await postBookingAction(rider, booking, 'cancel');

    expect((await rider.get(`/rides/${ride.id}/messages`)).status).toBe(403);
  });
});

describe('GET /rides/:id/chat', () => {
  it('lists the members by first name, the driver first', async () => {
    const { body } = await rider.get(`/rides/${ride.id}/chat`);

    expect(body.members.map((member) => member.name)).toEqual(['Arjun', 'Meera']);
  });
});

describe('unread counts', () => {
  const listUnreadCounts = async (user) => (await user.get('/me/unread-messages')).body.rides;
  const markRead = (sequence) => rider.post(`/rides/${ride.id}/chat/read`, { sequence });

  it('count the messages after the read marker', async () => {
    await markRead(1);

    expect(await listUnreadCounts(rider)).toEqual([{ rideId: ride.id, unreadCount: 2 }]);
  });

  it("exclude the user's own messages", async () => {
    await (await openChat(rider, ride)).sendText('Four');

    expect(await listUnreadCounts(driver)).toEqual([{ rideId: ride.id, unreadCount: 1 }]);
  });

  it('ignore a marker that moves back', async () => {
    await markRead(3);
    await markRead(1);

    expect(await listUnreadCounts(rider)).toEqual([]);
  });

  it('include a message sent after a marker beyond the last one', async () => {
    await markRead(50);
    await driverChat.sendText('Four');

    expect(await listUnreadCounts(rider)).toMatchObject([{ unreadCount: 1 }]);
  });

  it('exclude a ride that the user has left', async () => {
    await postBookingAction(rider, booking, 'cancel');

    expect(await listUnreadCounts(rider)).toEqual([]);
  });
});
