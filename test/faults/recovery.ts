import { randomUUID } from 'node:crypto';
import { checkInvariants } from '@ekraah/backend/features/invariants';
import { RECONCILE_PAYMENT_JOB } from '@ekraah/backend/features/payments';
import { enqueueJobs } from '@ekraah/backend/lib/jobs';
import { DevPaymentGateway } from '@ekraah/dev/stand-ins/dev-payment-gateway';
import { expect } from 'vitest';
import { createApiClient } from '../support/api-client';
import { openChat } from '../support/chat';
import { waitForReconciliation } from '../support/invariants';
import { readMetric } from '../support/metrics';
import { publishRide } from '../support/rides';

export const RECOVERY_POLLING = { timeout: 90_000, interval: 100 };

/** Call it once the fault has ended. It only observes: it neither runs the sweep nor restarts anything. */
export async function expectRecovery(cluster, workload) {
  await workload.waitForBookings();
  const { acknowledgements, unexpectedResponses } = await workload.stop();
  expect(unexpectedResponses).toEqual([]);

  for (const backend of cluster.listBackends()) await expectHealthy(backend);
  await Promise.all([
    expectSweepToRun(cluster),
    expectEventsToCrossProcesses(cluster),
    ...cluster.listBackends().map((backend) => expectJobsToRun(cluster, backend)),
    waitForReconciliation({ context: cluster }),
  ]);

  expect(await listLostWrites(cluster, acknowledgements)).toEqual([]);
  expect(await cluster.db.booking.findMany({ where: { status: 'created' } })).toEqual([]);
  const { violations } = await checkInvariants(cluster.db, new DevPaymentGateway(cluster.pool));
  expect(violations).toEqual([]);
}

async function expectHealthy({ anonymous }) {
  await expect.poll(() => anonymous.get('/health'), RECOVERY_POLLING).toHaveProperty('status', 200);
}

async function expectJobsToRun(cluster, { metricsPort }) {
  const series = `ekraah_jobs_total{name="${RECONCILE_PAYMENT_JOB}",outcome="ok"}`;
  const earlierCount = await readMetric(metricsPort, series);
  await expect
    .poll(async () => {
      await enqueueJobs(cluster, RECONCILE_PAYMENT_JOB, [randomUUID(), randomUUID()]);
      return readMetric(metricsPort, series);
    }, RECOVERY_POLLING)
    .toBeGreaterThan(earlierCount);
}

/** Only the sweep deletes an expired session. */
async function expectSweepToRun({ db, listBackends }) {
  const where = { userId: (await listBackends()[0].createUser()).id };
  await db.session.updateMany({ where, data: { expiresAt: new Date(0) } });
  await expect.poll(() => db.session.count({ where }), RECOVERY_POLLING).toBe(0);
}

async function expectEventsToCrossProcesses({ listBackends }) {
  const urls = listBackends().map((backend) => backend.url);
  const driver = await listBackends()[0].createDriver();
  const ride = await publishRide(driver);
  const chats = await Promise.all(
    urls.map((url) => openChat(createApiClient(url, driver.token), ride)),
  );

  // Events are lost until a listener has reconnected, so each poll sends again.
  await expect
    .poll(async () => {
      await Promise.all(chats.map((chat, index) => chat.sendText(urls[index])));
      return chats.map((chat) => new Set(chat.messages.map((message) => message.text)));
    }, RECOVERY_POLLING)
    .toEqual(urls.map(() => new Set(urls)));
  for (const { socket } of chats) socket.close();
}

/** Returns the acknowledged bookings whose existence, payment or cancellation is not stored. */
async function listLostWrites({ db }, acknowledgements) {
  const rows = new Map((await db.booking.findMany()).map((row) => [row.id, row]));
  return acknowledgements.filter(({ id, status, paidInr, refundedInr }) => {
    const row = rows.get(id);
    if (!row || row.paidInr < paidInr || row.refundedInr < refundedInr) return true;
    return status === 'cancelled' && row.status !== 'cancelled';
  });
}
