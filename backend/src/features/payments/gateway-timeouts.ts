import { SECOND_MS } from '@ekraah/core/time';
import type { PaymentGateway } from '../../adapters/payment-gateway';
import { awaitWithTimeout } from '../../lib/timeout';

const GATEWAY_TIMEOUT_MS = 5 * SECOND_MS;

function limitCall<Result>(methodName: keyof PaymentGateway, call: Promise<Result>) {
  return awaitWithTimeout(call, GATEWAY_TIMEOUT_MS, `PaymentGateway.${methodName}`);
}

export function addGatewayTimeouts(gateway: PaymentGateway): PaymentGateway {
  return {
    createOrder: (...args) => limitCall('createOrder', gateway.createOrder(...args)),
    status: (...args) => limitCall('status', gateway.status(...args)),
    capture: (...args) => limitCall('capture', gateway.capture(...args)),
    release: (...args) => limitCall('release', gateway.release(...args)),
    refund: (...args) => limitCall('refund', gateway.refund(...args)),
    payout: (...args) => limitCall('payout', gateway.payout(...args)),
  };
}
