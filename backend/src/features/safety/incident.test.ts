import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { createStartedRide } from '@ekraah/test/booking-scenarios';
import { listContactSmsTexts, openContactLink, raiseSos } from '@ekraah/test/safety';
import { receiveEvent } from '@ekraah/test/tracking';
import { beforeEach, describe, expect, it } from 'vitest';
import { closeSosIncident, getSosIncident, listSosIncidents, takeSosIncident } from '.';
import { runTransaction } from '../../lib/context';
import { getSweepLockKey } from '../../lib/sweep';

const backend = await startTestBackend();
const { context, db } = backend;
const POSITION = { lat: 18.5987, lng: 73.7688 };
let driver, rider, ride;

beforeEach(async () => {
  ({ driver, rider, ride } = await createStartedRide(backend));
});

async function createReviewerRow() {
  return db.user.findUniqueOrThrow({ where: { id: (await backend.createReviewer()).id } });
}

async function takeIncident({ id }) {
  const reviewer = await createReviewerRow();
  return runTransaction(context, (transaction) => takeSosIncident(transaction, reviewer, id));
}

async function closeIncident({ id }) {
  const reviewer = await createReviewerRow();
  return runTransaction(context, (transaction) =>
    closeSosIncident(transaction, reviewer, id, 'Called the rider'),
  );
}

async function getOwnSos() {
  return (await rider.get('/me/sos')).body.event;
}

describe("the sender's view", () => {
  it('does not claim an SMS that the vendor refused', async () => {
    await backend.setFaults({ sms: 'fail' });
    await raiseSos(rider, ride);
    await backend.runSweep();

    expect((await getOwnSos()).contactSms.status).toBe('sending');
  });

  it('shows an SMS that the vendor accepted', async () => {
    await raiseSos(rider, ride);
    await backend.runSweep();

    expect(await getOwnSos()).toMatchObject({ contactSms: { status: 'sent' }, takenAt: null });
  });

  it('shows when support took the incident', async () => {
    await takeIncident(await raiseSos(rider, ride));

    expect((await getOwnSos()).takenAt).toBe(ride.departAt);
  });

  it.each(['safe', 'position'])('refuses another user at /%s', async (action) => {
    const { id } = await raiseSos(rider, ride);

    expect((await driver.post(`/sos/${id}/${action}`, POSITION)).status).toBe(403);
  });
});

describe('marking safe', () => {
  async function raiseAndMarkSafe() {
    return (await rider.post(`/sos/${(await raiseSos(rider, ride)).id}/safe`)).body;
  }

  it('leaves the incident open for support', async () => {
    expect(await raiseAndMarkSafe()).toMatchObject({ status: 'open', safeAt: ride.departAt });
  });

  it('tells the contact', async () => {
    await raiseAndMarkSafe();

    expect(await listContactSmsTexts(backend, rider)).toContainEqual(
      expect.stringContaining("I'm safe"),
    );
  });

  it('stops position updates', async () => {
    const { id } = await raiseAndMarkSafe();

    expect((await rider.post(`/sos/${id}/position`, POSITION)).status).toBe(409);
  });

  it('is undone by another press, which alerts the contact at once', async () => {
    await raiseAndMarkSafe();

    expect((await raiseSos(rider, ride)).safeAt).toBeNull();
    expect(await listContactSmsTexts(backend, rider)).toHaveLength(3);
  });

  it('cannot be alternated with presses to flood the contact', async () => {
    for (let index = 0; index < 8; index++) await raiseAndMarkSafe();

    expect(await listContactSmsTexts(backend, rider)).toHaveLength(7);
  });
});

describe('escalation', () => {
  const countOnCallSms = () =>
    db.smsMessage.count({
      where: { userId: rider.id, to: context.config.onCallPhone, sentAt: { not: null } },
    });

  it.each([
    [2 * MINUTE_MS - 1, 0],
    [2 * MINUTE_MS, 1],
    [HOUR_MS, 1],
  ])('after %i ms untaken has sent %i SMS to the on-call number', async (delayMs, smsCount) => {
    await raiseSos(rider, ride);
    await backend.advanceClock(delayMs);

    expect(await countOnCallSms()).toBe(smsCount);
  });

  it('does not wait for the sweep of deadlines', async () => {
    await raiseSos(rider, ride);
    const escalateAt = addMilliseconds(context.clock.now(), 2 * MINUTE_MS);

    await context.locks.runExclusive(getSweepLockKey('deadlines'), async () => {
      await backend.standIns.clock.setTime(escalateAt.toISOString());
      await expect.poll(countOnCallSms).toBe(1);
    });
  });

  it('stops when a reviewer takes the incident', async () => {
    await takeIncident(await raiseSos(rider, ride));
    await backend.advanceClock(HOUR_MS);

    expect(await countOnCallSms()).toBe(0);
  });
});

describe('reviewers', () => {
  it('get a socket event', async () => {
    const socket = await (await backend.createReviewer()).connectSocket();
    const update = receiveEvent(socket, 'sos:update');

    const { id } = await raiseSos(rider, ride);

    expect(await update).toEqual({ id, change: 'raised' });
  });

  it('see the occupants with their phone numbers', async () => {
    const { id } = await raiseSos(rider, ride);

    const query = { status: 'open', limit: 100 };
    const { items } = await listSosIncidents(context, await createReviewerRow(), query);

    expect(items.find((incident) => incident.id === id)).toMatchObject({
      driver: { phone: driver.user.phone },
      riders: [{ phone: rider.user.phone, bookingStatus: 'confirmed' }],
    });
  });

  it('cannot see an incident in their own car', async () => {
    const { email } = await createReviewerRow();
    const reviewingDriver = await db.user.update({ where: { id: driver.id }, data: { email } });
    const { id } = await raiseSos(rider, ride);

    await expect(getSosIncident(context, reviewingDriver, id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('cannot both take one incident', async () => {
    const event = await raiseSos(rider, ride);

    const results = await Promise.allSettled([takeIncident(event), takeIncident(event)]);

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a closed incident', () => {
  it('shows no position on its link', async () => {
    await closeIncident(await raiseSos(rider, ride, POSITION));

    expect((await openContactLink(backend, rider)).body).toMatchObject({
      carPosition: null,
      sos: { state: 'closed', position: null },
    });
  });

  it('loses its link after an hour', async () => {
    await closeIncident(await raiseSos(rider, ride));
    await backend.advanceClock(HOUR_MS);

    expect((await openContactLink(backend, rider)).status).toBe(404);
  });

  it('is followed by a new one at the next press', async () => {
    const closedEvent = await closeIncident(await raiseSos(rider, ride));

    expect((await raiseSos(rider, ride)).id).not.toBe(closedEvent.id);
  });
});
