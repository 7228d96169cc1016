import { HOUR_MS, MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { createStartedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats, dropRider, pickUpRider, postBookingAction } from '@ekraah/test/bookings';
import { getPointAtKm } from '@ekraah/test/rides';
import { listContactSmsTexts, openContactLink, raiseSos } from '@ekraah/test/safety';
import { sendPing } from '@ekraah/test/tracking';
import { beforeEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
let driver, rider, ride, booking, sharePath, token;

beforeEach(async () => {
  ({ driver, rider, ride, booking } = await createStartedRide(backend, {}, { toKm: 10 }));
  sharePath = `/rides/${ride.id}/share`;
  token = (await rider.post(sharePath)).body.share.url.split('/').at(-1);
});

const openLink = () => backend.anonymous.get(`/shared-trips/${token}`);

async function completeTrip() {
  await pickUpRider(driver, booking);
  await dropRider(driver, booking);
}

describe("the contact's link", () => {
  it('shows the trip without an account', async () => {
    expect((await openContactLink(backend, rider)).body).toMatchObject({
      name: 'Meera',
      driverName: 'Arjun',
      stage: 'waiting',
      carPosition: getPointAtKm(ride, 0),
      etaAt: booking.dropAt,
      sos: null,
    });
  });

  it('holds no surname or phone number', async () => {
    expect(JSON.stringify((await openLink()).body)).not.toMatch(/Iyer|Deshmukh|\+91/);
  });

  it("loses the car's position at the drop, while the ride goes on", async () => {
    await bookSeats(await backend.createUser(), ride, { seatNos: [2], fromKm: 12 });
    await completeTrip();

    expect((await openLink()).body).toMatchObject({
      stage: 'arrived',
      carPosition: null,
      etaAt: null,
    });
  });

  it("loses the car's position when the rider cancels", async () => {
    await postBookingAction(rider, booking, 'cancel');

    expect((await openLink()).body).toMatchObject({ stage: 'cancelled', carPosition: null });
  });

  it('expires an hour after the drop', async () => {
    await completeTrip();
    await backend.advanceClock(HOUR_MS);

    expect((await openLink()).status).toBe(404);
  });

  it('expires even if the ride never ends', async () => {
    await backend.setClock(new Date(Date.parse(ride.arriveAt) + 12 * HOUR_MS));

    expect((await openLink()).status).toBe(404);
  });

  it('outlasts its expiry during an open incident', async () => {
    await completeTrip();
    await raiseSos(rider, ride);
    await backend.advanceClock(5 * HOUR_MS);

    expect((await openLink()).body.sos.state).toBe('active');
  });

  it('shows where a rider was dropped whose phone has been silent since their SOS', async () => {
    await bookSeats(await backend.createUser(), ride, { seatNos: [2], fromKm: 12 });
    const socket = await driver.connectSocket();
    await raiseSos(rider, ride);
    await backend.advanceClock(MINUTE_MS);
    await sendPing(socket, ride, 8);
    await backend.advanceClock(MINUTE_MS);
    await completeTrip();
    await sendPing(socket, ride, 15);

    expect((await openLink()).body.carPosition).toMatchObject(getPointAtKm(ride, 8));
  });

  it('is not revived by a later incident', async () => {
    await completeTrip();
    await backend.advanceClock(2 * HOUR_MS);
    await raiseSos(rider, ride);

    expect((await openLink()).status).toBe(404);
  });

  it("does not show another occupant's SOS", async () => {
    await raiseSos(driver, ride);

    expect((await openLink()).body.sos).toBeNull();
  });
});

describe('sharing', () => {
  it('sends one SMS when repeated', async () => {
    await rider.post(sharePath);

    expect(await listContactSmsTexts(backend, rider)).toHaveLength(1);
  });

  it('revokes the link permanently when stopped', async () => {
    await rider.delete(sharePath);
    await rider.post(sharePath);

    expect((await openLink()).status).toBe(404);
  });

  it('is limited to five links a trip', async () => {
    const statuses = [];
    for (let index = 0; index < 5; index++) {
      await rider.delete(sharePath);
      statuses.push((await rider.post(sharePath)).status);
    }

    expect(statuses).toEqual([200, 200, 200, 200, 429]);
  });

  it('is refused after the drop', async () => {
    await completeTrip();

    expect((await rider.post(sharePath)).status).toBe(409);
  });

  it('is refused to a stranger', async () => {
    expect((await (await backend.createUser()).post(sharePath)).status).toBe(403);
  });
});
