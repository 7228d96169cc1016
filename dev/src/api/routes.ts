import { defineRoute, type Route } from '@ekraah/backend/lib/feature';
import { addSampleData } from '../sample-data';
import type { StandIns } from '../stand-ins';
import { createTestLogins } from '../test-logins/provisioning';
import { createDevUser } from './dev-users';
import { devEndpoints } from './endpoints';

export function createDevRoutes(
  { clock, faults, issuer, payments, sms, snapshot }: StandIns,
  runSweep: () => Promise<void>,
): Route[] {
  const readClock = () => ({ now: clock.now().toISOString(), isStopped: clock.isStopped });

  return [
    defineRoute(devEndpoints.createUser, (context, { body }) => createDevUser(context, body)),
    defineRoute(devEndpoints.createTestLogins, createTestLogins),
    defineRoute(devEndpoints.addSampleData, (context) =>
      addSampleData(context, { clock, payments, snapshot }, runSweep),
    ),
    defineRoute(devEndpoints.issueIdToken, async (_context, { body }) => ({
      idToken: await issuer.issueIdToken(body),
    })),
    defineRoute(devEndpoints.getClock, readClock),
    defineRoute(devEndpoints.setClock, async (_context, { body }) => {
      await clock.setTime(body.now);
      await runSweep();
      return readClock();
    }),
    defineRoute(devEndpoints.getPayments, async () => ({
      items: await payments.listOrders(),
      behaviour: await payments.getBehaviour(),
    })),
    defineRoute(devEndpoints.setPaymentBehaviour, (_context, { body }) =>
      payments.setBehaviour(body),
    ),
    defineRoute(devEndpoints.setFaults, (_context, { body }) => faults.setFaults(body)),
    defineRoute(devEndpoints.listSms, async () => ({ items: await sms.listMessages() })),
  ];
}
