import { parseArgs } from 'node:util';
import { normalizePhone } from '@ekraah/core/phone';
import { createPaymentChecks, createSmsChecks } from '../adapters/contract-checks';
import { loadAdapters } from '../adapters/load-adapters';
import type { GatewayOrder } from '../adapters/payment-gateway';
import { CommandError, runCommand } from '../lib/command';
import { readSettings } from '../lib/settings';

const USAGE = `Usage: npm run check:adapters -- --phone MOBILE --account NUMBER --ifsc CODE
It sends SMS messages and moves money, so give the adapters sandbox credentials.`;

function requestPayment({ orderId, checkoutUrl }: GatewayOrder): void {
  console.log(`Waiting for you to pay ${checkoutUrl ?? orderId}`);
}

await runCommand(async () => {
  const { values } = parseArgs({
    options: { phone: { type: 'string' }, account: { type: 'string' }, ifsc: { type: 'string' } },
  });
  const phone = normalizePhone(values.phone ?? '');
  if (!phone || !values.account || !values.ifsc) throw new CommandError(USAGE);

  const { sms, payments } = await loadAdapters(readSettings(['ADAPTERS_MODULE']).ADAPTERS_MODULE);
  const account = { holderName: 'Ekraah Check', accountNumber: values.account, ifsc: values.ifsc };
  const checks = [
    ...createSmsChecks(sms, phone),
    ...createPaymentChecks(payments, account, requestPayment),
  ];

  let failureCount = 0;
  for (const { name, verify } of checks) {
    try {
      await verify();
      console.log(`Passed: ${name}`);
    } catch (error) {
      failureCount++;
      console.log(`Failed: ${name}\n${String(error)}`);
    }
  }
  if (failureCount > 0)
    throw new CommandError(`${failureCount} of ${checks.length} checks failed.`);
  console.log(`All ${checks.length} checks passed.`);
});
