import type { PrismaClient } from '../../lib/database';
import { findDatabaseViolations } from './database-invariants';
import { compareWithGateway, type OrderStatusSource } from './gateway-invariants';
import type { InvariantReport } from './report';

/** Only reads, and gives no false alarm while backends are serving requests. */
export async function checkInvariants(
  db: PrismaClient,
  gateway: OrderStatusSource,
): Promise<InvariantReport> {
  const databaseViolations = await findDatabaseViolations(db);
  const { violations, checkedPaymentCount } = await compareWithGateway(db, gateway);
  return {
    violations: [...databaseViolations, ...violations],
    checkedPaymentCount,
    pendingPaymentCount: await db.payment.count({ where: { reconcileAt: { not: null } } }),
    pendingPayoutCount: await db.payout.count({ where: { sentAt: null } }),
  };
}
