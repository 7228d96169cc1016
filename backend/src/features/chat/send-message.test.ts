import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createCompletedRide } from '@ekraah/test/booking-scenarios';
import { postBookingAction } from '@ekraah/test/bookings';
import { listMessageTexts, openChat } from '@ekraah/test/chat';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const FORBIDDEN = { ok: false, error: { code: 'forbidden' } };
const READ_ONLY = { ok: false, error: { code: 'chat_read_only' } };

describe('a message', () => {
  it.each([
    ['Hindi', 'मैं गेट नंबर २ पर हूँ'],
    ['emoji', '👍🏽 👨‍👩‍👧'],
    ['markup', '<b>5 < 6</b> &amp; "7"'],
    ['whitespace', ' two\nlines '],
    ['1,000 letters', 'a'.repeat(1000)],
    ['1,000 emoji', '🚗'.repeat(1000)],
  ])('with %s arrives as typed', async (_kind, text) => {
    const { driver, rider, ride } = await createBookedRide(backend);
    const driverChat = await openChat(driver, ride);

    await (await openChat(rider, ride)).sendText(text);

    await expect
      .poll(() => driverChat.messages)
      .toMatchObject([{ text, rideId: ride.id, senderId: rider.id, senderName: 'Meera' }]);
  });

  it.each([
    ['1,001 characters', 'a'.repeat(1001), 'too_long'],
    ['only whitespace', ' \n', 'required'],
    ['a NUL character', 'a\0', 'invalid'],
  ])('with %s is refused', async (_kind, text, code) => {
    const { rider, ride } = await createBookedRide(backend);

    const ack = await (await openChat(rider, ride)).sendText(text);

    expect(ack).toMatchObject({ ok: false, error: { fields: { text: code } } });
  });

  it('is stored once when two sockets send its clientId', async () => {
    const { rider, ride } = await createBookedRide(backend);
    const chats = [await openChat(rider, ride), await openChat(rider, ride)];
    const clientId = randomUUID();

    const acks = await Promise.all(chats.map((chat) => chat.sendText('Hello', clientId)));

    expect(acks).toEqual([{ ok: true }, { ok: true }]);
    expect(await listMessageTexts(rider, ride)).toEqual(['Hello']);
  });

  it('is numbered without gaps, despite concurrent and repeated sends', async () => {
    const { driver, rider, ride } = await createBookedRide(backend);
    const chats = [await openChat(driver, ride), await openChat(rider, ride)];
    const clientIds = [randomUUID(), randomUUID(), randomUUID()].flatMap((id) => [id, id]);

    await Promise.all(chats.flatMap((chat) => clientIds.map((id) => chat.sendText('Hello', id))));

    const { body } = await rider.get(`/rides/${ride.id}/messages`);
    expect(body.items.map((message) => message.sequence)).toEqual([6, 5, 4, 3, 2, 1]);
  });
});

describe('membership', () => {
  it('lets a confirmed rider join', async () => {
    const { rider, ride } = await createBookedRide(backend);
    const { socket } = await openChat(rider, ride);

    expect(await socket.emitWithAck('ride:join', { rideId: ride.id })).toEqual({ ok: true });
  });

  it('keeps a requester from joining', async () => {
    const { rider, ride } = await createBookedRide(backend, { mode: 'approval' });
    const { socket } = await openChat(rider, ride);

    expect(await socket.emitWithAck('ride:join', { rideId: ride.id })).toMatchObject(FORBIDDEN);
  });

  it('keeps a rider who has cancelled from posting', async () => {
    const { rider, ride, booking } = await createBookedRide(backend);
    const chat = await openChat(rider, ride);

    await postBookingAction(rider, booking, 'cancel');

    expect(await chat.sendText('Hello')).toMatchObject(FORBIDDEN);
  });

  it('withholds the next message from a rider who cancels with the socket open', async () => {
    const { driver, rider, ride, booking } = await createBookedRide(backend);
    const [driverChat, riderChat] = [await openChat(driver, ride), await openChat(rider, ride)];
    await riderChat.socket.emitWithAck('ride:join', { rideId: ride.id });
    await driverChat.sendText('Before');

    await postBookingAction(rider, booking, 'cancel');
    await driverChat.sendText('After');

    await expect.poll(() => driverChat.messages).toHaveLength(2);
    // A socket is ordered, so this acknowledgement follows any message that was sent to it.
    await riderChat.socket.emitWithAck('ride:join', { rideId: ride.id });
    expect(riderChat.messages).toMatchObject([{ text: 'Before' }]);
  });
});

describe('after the ride', () => {
  it('accepts messages for 24 hours', async () => {
    const { rider, ride } = await createCompletedRide(backend);
    await backend.advanceClock(DAY_MS - 1);

    expect(await (await openChat(rider, ride)).sendText('I left my bag')).toEqual({ ok: true });
  });

  it('is read-only 24 hours after completion', async () => {
    const { rider, ride } = await createCompletedRide(backend);
    await backend.advanceClock(DAY_MS);

    expect(await (await openChat(rider, ride)).sendText('Hello')).toMatchObject(READ_ONLY);
  });

  it('is read-only 24 hours after cancellation', async () => {
    const { driver, ride } = await createBookedRide(backend);
    await driver.post(`/rides/${ride.id}/cancel`);
    await backend.advanceClock(DAY_MS);

    expect(await (await openChat(driver, ride)).sendText('Hello')).toMatchObject(READ_ONLY);
  });

  it('still acknowledges the repeat of a stored message', async () => {
    const { rider, ride } = await createCompletedRide(backend);
    const chat = await openChat(rider, ride);
    const clientId = randomUUID();
    await chat.sendText('Thanks', clientId);
    await backend.advanceClock(DAY_MS);

    expect(await chat.sendText('Thanks', clientId)).toEqual({ ok: true });
  });
});
