import { checkInvariants, printInvariantReport } from '@ekraah/backend/features/invariants';
import { runCommand } from '@ekraah/backend/lib/command';
import { runWithDatabase } from '@ekraah/backend/lib/command-database';
import { getDatabaseUrl } from '../database/database-url';
import { DevPaymentGateway } from '../stand-ins/dev-payment-gateway';

await runCommand(async () => {
  process.env.DATABASE_URL = getDatabaseUrl();
  printInvariantReport(
    await runWithDatabase(({ db, pool }) => {
      const gateway = new DevPaymentGateway(pool);
      return checkInvariants(db, { status: (orderId) => gateway.readOrder(orderId) });
    }),
  );
});
