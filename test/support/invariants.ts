import { setTimeout as sleep } from 'node:timers/promises';
import { checkInvariants } from '@ekraah/backend/features/invariants';

const POLL_INTERVAL_MS = 100;
const RECOVERY_TIMEOUT_MS = 90_000;

/** Resolves once the backend has, by itself, finished every pending call to the gateway. */
export async function waitForReconciliation({ context: { db } }) {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  for (;;) {
    const pendingCount =
      (await db.payment.count({ where: { reconcileAt: { not: null } } })) +
      (await db.payout.count({ where: { sentAt: null } }));
    if (pendingCount === 0) return;
    if (Date.now() > deadline) {
      throw new Error(`${pendingCount} gateway calls are pending after ${RECOVERY_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/**
 * Clears injected faults, lets hung payments arrive, waits for recovery, and returns the violated
 * invariants. No request may be in flight.
 */
export async function recoverAndListViolations(backend) {
  const { faults, payments } = backend.standIns;
  await faults.setFaults({});
  await payments.payHungOrders();
  await backend.runSweep();
  await waitForReconciliation(backend);

  // One read of the gateway's books replaces a query for each order.
  const orders = new Map((await payments.listOrders()).map((order) => [order.orderId, order]));
  const report = await checkInvariants(backend.context.db, {
    status: async (orderId) => orders.get(orderId),
  });
  return report.violations;
}
