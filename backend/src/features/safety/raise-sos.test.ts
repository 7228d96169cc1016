import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import {
  createBookedRide,
  createCompletedRide,
  createStartedRide,
} from '@ekraah/test/booking-scenarios';
import { bookSeats, dropRider, pickUpRider } from '@ekraah/test/bookings';
import { listNoticeKinds } from '@ekraah/test/notices';
import { getPointAtKm } from '@ekraah/test/rides';
import { listContactSmsTexts, openContactLink, raiseSos, requestSos } from '@ekraah/test/safety';
import { sendPing } from '@ekraah/test/tracking';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const POSITION = { lat: 18.5987, lng: 73.7688 };

describe('position', () => {
  it("is the sender's own", async () => {
    const { rider, ride } = await createStartedRide(backend);

    expect(await raiseSos(rider, ride, POSITION)).toMatchObject({ ...POSITION, status: 'open' });
  });

  it.each([{}, { lat: null, lng: null }, { lat: 0, lng: 0 }, { lat: 18.5 }, { lat: 'x', lng: [] }])(
    "is the car's last ping when the phone gives %j",
    async (position) => {
      const { rider, ride } = await createStartedRide(backend);

      expect(await raiseSos(rider, ride, position)).toMatchObject(getPointAtKm(ride, 0));
    },
  );

  it('may be unknown', async () => {
    const { rider, ride } = await createBookedRide(backend);
    await backend.setClock(ride.departAt);

    expect(await raiseSos(rider, ride)).toMatchObject({ status: 'open', lat: null, lng: null });
  });

  it("is the last ping before a rider's drop, although the car has moved on", async () => {
    const { driver, rider, ride, booking } = await createStartedRide(backend, {}, { toKm: 10 });
    await bookSeats(await backend.createUser(), ride, { seatNos: [2], fromKm: 12 });
    const socket = await driver.connectSocket();
    await pickUpRider(driver, booking);
    await sendPing(socket, ride, 10);
    await dropRider(driver, booking);
    await backend.advanceClock(MINUTE_MS);
    await sendPing(socket, ride, 15);

    expect(await raiseSos(rider, ride)).toMatchObject(getPointAtKm(ride, 10));
  });

  it("stays the rider's own after their drop", async () => {
    const { rider, ride } = await createCompletedRide(backend);
    await raiseSos(rider, ride, POSITION);

    expect(await raiseSos(rider, ride)).toMatchObject(POSITION);
  });
});

describe('availability', () => {
  it.each([
    [30 * MINUTE_MS + 1, 409],
    [30 * MINUTE_MS, 200],
  ])('%i ms before departure gives %i', async (leadMs, expectedStatus) => {
    const { driver, ride } = await createBookedRide(backend);
    await backend.setClock(new Date(Date.parse(ride.departAt) - leadMs));

    expect((await requestSos(driver, ride)).status).toBe(expectedStatus);
  });

  it.each([
    [DAY_MS, 200],
    [DAY_MS + 1, 409],
  ])('%i ms after the end gives %i', async (delayMs, expectedStatus) => {
    const { rider, ride } = await createCompletedRide(backend);
    await backend.advanceClock(delayMs);

    expect((await requestSos(rider, ride)).status).toBe(expectedStatus);
  });

  it('remains for a rider whose driver cancels with them aboard', async () => {
    const { driver, rider, ride, booking } = await createStartedRide(backend);
    await pickUpRider(driver, booking);
    await driver.post(`/rides/${ride.id}/cancel`);

    expect((await requestSos(rider, ride)).status).toBe(200);
  });

  it('excludes a stranger', async () => {
    const { ride } = await createStartedRide(backend);

    expect((await requestSos(await backend.createUser(), ride)).status).toBe(403);
  });
});

describe('repeated presses', () => {
  it('join one incident with one SMS', async () => {
    const { rider, ride } = await createStartedRide(backend);

    const events = await Promise.all(Array.from({ length: 20 }, () => raiseSos(rider, ride)));

    expect(new Set(events.map((event) => event.id)).size).toBe(1);
    expect(await listContactSmsTexts(backend, rider)).toHaveLength(1);
  });

  it('alert the contact again after a minute', async () => {
    const { rider, ride } = await createStartedRide(backend);
    await raiseSos(rider, ride);
    await backend.advanceClock(MINUTE_MS);

    await raiseSos(rider, ride);

    expect(await listContactSmsTexts(backend, rider)).toHaveLength(2);
  });

  it('do nothing if the clientId is repeated', async () => {
    const { rider, ride } = await createStartedRide(backend);
    const clientId = randomUUID();
    await raiseSos(rider, ride, { clientId });
    await backend.advanceClock(MINUTE_MS);

    await raiseSos(rider, ride, { clientId });

    expect(await listContactSmsTexts(backend, rider)).toHaveLength(1);
  });
});

describe('an SOS at 08:20 and a drop at 08:21', () => {
  async function createDroppedIncident(observeDriver?) {
    const scenario = await createStartedRide(backend, { departAt: '2027-01-11T08:00:00+05:30' });
    await pickUpRider(scenario.driver, scenario.booking);
    await backend.setClock('2027-01-11T08:20:00+05:30');
    await observeDriver?.(scenario.driver);
    const event = await raiseSos(scenario.rider, scenario.ride);
    await backend.setClock('2027-01-11T08:21:00+05:30');
    await dropRider(scenario.driver, scenario.booking);
    return { ...scenario, event };
  }

  it('leave the incident open', async () => {
    const { rider } = await createDroppedIncident();

    expect((await rider.get('/me/sos')).body.event.status).toBe('open');
  });

  it("keep the rider's position, and not the car's, on the contact's link", async () => {
    const { rider, event } = await createDroppedIncident();
    await backend.advanceClock(2 * DAY_MS);

    await rider.post(`/sos/${event.id}/position`, POSITION);

    expect((await openContactLink(backend, rider)).body).toMatchObject({
      carPosition: null,
      sos: { state: 'active', position: { ...POSITION, source: 'sender' } },
    });
  });

  it('tell the driver nothing', async () => {
    const socketEvents = [];
    const { driver } = await createDroppedIncident(async (user) =>
      (await user.connectSocket()).onAny((name, payload) => socketEvents.push(name, payload.kind)),
    );
    await backend.runSweep();

    const smsTexts = await backend.listSmsTexts(driver.user.phone);
    expect([socketEvents, smsTexts, await listNoticeKinds(driver)].join()).not.toMatch(/sos/i);
    expect((await driver.get('/me/sos')).body.event).toBeNull();
  });
});
