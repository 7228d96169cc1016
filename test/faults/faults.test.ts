// One file, so that only one cluster at a time holds PostgreSQL connections.
import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import { describe, expect, it, vi } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createOfferedRide, createStartedRide } from '../support/booking-scenarios';
import { requestSeatLock } from '../support/bookings';
import { openChat } from '../support/chat';
import { beginTransaction, waitForBlockedQuery, waitForClosedPort } from '../support/draining';
import { readMetric } from '../support/metrics';
import { publishRide, ROUTE_20_KM } from '../support/rides';
import { raiseSos } from '../support/safety';
import { startBookingWorkload } from './booking-workload';
import { startCluster } from './cluster';
import { expectRecovery, RECOVERY_POLLING } from './recovery';

const ON_CALL_PHONE = '+919000000112';
const SOCKET_LISTEN_STATEMENT = 'LISTEN "socket.io';

vi.setConfig({ testTimeout: 5 * MINUTE_MS, hookTimeout: 5 * MINUTE_MS });

const cluster = await startCluster();
const { db, pool, proxy, listBackends } = cluster;

async function waitForMetric({ metricsPort }, series) {
  await expect.poll(() => readMetric(metricsPort, series), RECOVERY_POLLING).toBeGreaterThan(0);
}

async function waitForRow(sql) {
  await expect.poll(() => pool.query(sql), RECOVERY_POLLING).not.toHaveProperty('rowCount', 0);
}

describe('a database fault', () => {
  it.each([
    ['the network', proxy.cutConnections],
    ['PostgreSQL', cluster.terminateSessions],
  ])('recovers when %s repeatedly ends every connection', async (_description, endConnections) => {
    const workload = await startBookingWorkload(cluster);

    for (let cutCount = 0; cutCount < 4; cutCount++) {
      await endConnections();
      await workload.waitForBookings(2);
    }

    await expectRecovery(cluster, workload);
  });

  it.each([
    ['a commit', 'COMMIT'],
    ['the completion of a job', 'complete_job'],
  ])('recovers from losing the reply to %s', async (_description, statementText) => {
    const workload = await startBookingWorkload(cluster);

    for (let cutCount = 0; cutCount < 8; cutCount++) await proxy.cutAfterStatement(statementText);

    await expectRecovery(cluster, workload);
  });

  it('answers "unavailable" during an outage, and recovers after it', async () => {
    const [backend] = listBackends();
    const { driver, ride } = await createOfferedRide(backend);
    const chat = await openChat(driver, ride);
    const workload = await startBookingWorkload(cluster);

    proxy.startOutage();
    const error = { code: 'unavailable' };
    expect(await driver.get('/health')).toMatchObject({ status: 503, body: { error } });
    expect(await driver.get('/me')).toMatchObject({ status: 503, body: { error } });
    expect(await chat.sendText('Hello')).toMatchObject({ ok: false, error });
    await expect(driver.connectSocket()).rejects.toMatchObject({ data: error });
    await waitForMetric(
      backend,
      'ekraah_http_requests_total{method="GET",route="/me",status="503"',
    );
    proxy.endOutage();

    await expectRecovery(cluster, workload);
  });
});

describe('a vendor fault', () => {
  it.each(['timeout', 'fail', 'lose_response'])('recovers from gateway: %s', async (gateway) => {
    const [backend] = listBackends();
    const workload = await startBookingWorkload(cluster);

    // While every call fails, no payment reaches its capture or its refund, so some fail first.
    for (const probability of [0.3, 1]) {
      await backend.setFaults({ gateway, probability });
      await workload.waitForBookings(10);
    }
    await backend.setFaults({});

    await expectRecovery(cluster, workload);
  });

  it('sends an SMS once the failing vendor works again', async () => {
    const [backend] = listBackends();
    const phone = '+919700000001';
    const workload = await startBookingWorkload(cluster);

    await backend.setFaults({ sms: 'fail' });
    await requireSuccess((await backend.createUser()).post('/auth/otp', { phone }));
    await waitForRow(
      `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send-sms' AND last_error <> ''`,
    );
    await backend.setFaults({});

    await expect.poll(() => backend.listSmsTexts(phone), RECOVERY_POLLING).toHaveLength(1);
    await expectRecovery(cluster, workload);
  });

  it('escalates an SOS while the gateway hangs', async () => {
    const [backend] = listBackends();
    const { rider, ride } = await createStartedRide(backend, {
      departAt: '2027-01-10T13:00+05:30',
    });
    const workload = await startBookingWorkload(cluster);
    await backend.setFaults({ gateway: 'timeout' });
    await workload.waitForBookings(15);

    const { at } = await raiseSos(rider, ride);
    await backend.setClock(addMilliseconds(new Date(at), 2 * MINUTE_MS));

    await expect.poll(() => backend.listSmsTexts(ON_CALL_PHONE), RECOVERY_POLLING).toHaveLength(1);
    await backend.setFaults({});
    await expectRecovery(cluster, workload);
  });
});

describe('SIGKILL', () => {
  it('leaves the other backend to finish the jobs of the killed one', async () => {
    const [backend, otherBackend] = listBackends();
    const workload = await startBookingWorkload(cluster);
    await backend.setFaults({ gateway: 'timeout', probability: 0.3 });
    await workload.waitForBookings();
    await waitForMetric(backend, 'ekraah_jobs_active');

    await backend.stop('SIGKILL');
    await otherBackend.setFaults({});

    await expectRecovery(cluster, workload);
  });

  it('runs an interrupted job again, although no sweep repeats its work', async () => {
    const [backend, otherBackend] = listBackends();
    const [driver, commuter] = [await backend.createDriver(), await backend.createUser()];
    const trip = { from: ROUTE_20_KM.origin, to: ROUTE_20_KM.destination };
    await requireSuccess(commuter.post('/me/commutes', { ...trip, time: '04:00', weekdays: [3] }));
    const lockHolder = await beginTransaction(pool);
    // The job's insert of a notice waits for this row.
    await lockHolder.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [commuter.id]);
    await publishRide(driver, { departAt: '2027-01-13T04:00+05:30' });
    await waitForBlockedQuery(pool);

    await Promise.all([backend.stop('SIGKILL'), otherBackend.stop('SIGKILL')]);
    await lockHolder.query('COMMIT');
    await cluster.replaceStoppedBackends();

    const where = { userId: commuter.id, kind: 'commute_match' };
    await expect.poll(() => db.notice.count({ where }), RECOVERY_POLLING).toBe(1);
  });
});

describe('SIGTERM', () => {
  it('refuses new connections, answers a request in progress, and exits with 0', async () => {
    const [backend] = listBackends();
    const { rider, ride } = await createOfferedRide(backend);
    const lockHolder = await beginTransaction(pool);
    await lockHolder.query('SELECT FROM rides WHERE id = $1 FOR UPDATE', [ride.id]);
    const response = requestSeatLock(rider, ride);
    await waitForBlockedQuery(pool);

    const exitCode = backend.stop('SIGTERM');
    await waitForClosedPort(rider);
    await lockHolder.query('COMMIT');

    expect([(await response).status, await exitCode]).toEqual([201, 0]);
  });

  it("exits with 0 after the socket adapter's listener was cut while it reconnected", async () => {
    const workload = await startBookingWorkload(cluster);
    proxy.cutConnections();
    for (let cutCount = 0; cutCount < 2; cutCount++) {
      await proxy.cutAfterStatement(SOCKET_LISTEN_STATEMENT);
    }
    await expectRecovery(cluster, workload);

    expect(await Promise.all(listBackends().map(({ stop }) => stop('SIGTERM')))).toEqual([0, 0]);
  });

  it('finishes its active jobs under load, and exits with 0', async () => {
    const backends = listBackends();
    const [{ now: startedAt }] = await db.$queryRaw`SELECT now()`;
    const workload = await startBookingWorkload(cluster);
    await backends[0].setFaults({ gateway: 'timeout' });
    await workload.waitForBookings();
    for (const backend of backends) await waitForMetric(backend, 'ekraah_jobs_active');

    expect(await Promise.all(backends.map(({ stop }) => stop('SIGTERM')))).toEqual([0, 0]);

    const lockedJobs = db.$queryRaw`SELECT id FROM graphile_worker.jobs WHERE locked_at > ${startedAt}`;
    expect(await lockedJobs).toEqual([]);
  });

  it('exits with 0 during a database outage', async () => {
    await startBookingWorkload(cluster);

    proxy.startOutage();

    expect(await Promise.all(listBackends().map(({ stop }) => stop('SIGTERM')))).toEqual([0, 0]);
  });
});
