import { createPool } from '@ekraah/backend/lib/database';
import { DevClock } from './dev-clock';
import { DevIdentityIssuer } from './dev-identity-issuer';
import { DevPaymentGateway } from './dev-payment-gateway';
import { DevSmsSender } from './dev-sms-sender';
import { FaultInjector } from './faults';
import { SettingsSnapshot } from './settings-snapshot';

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

export async function startStandIns(databaseUrl: string) {
  // A dropped connection also rejects its query, which the caller reports.
  const pool = createPool(databaseUrl, { max: 3 }, () => undefined);
  const clock = new DevClock(databaseUrl);
  const payments = new DevPaymentGateway(pool);
  await clock.startPolling();
  return {
    clock,
    faults: new FaultInjector(pool),
    issuer: new DevIdentityIssuer(pool),
    payments,
    sms: new DevSmsSender(pool),
    snapshot: new SettingsSnapshot(pool, clock, payments),
    stop: () => Promise.all([clock.stopPolling(), pool.end()]),
  };
}
