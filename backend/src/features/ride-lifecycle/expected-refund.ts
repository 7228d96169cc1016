import { ApiError } from '../../lib/errors';

export interface CancellationRequest {
  expectedRefundInr?: number;
}

/** Refuses a cancellation whose refund is no longer the one that the user agreed to. */
export function assertExpectedRefund(
  { expectedRefundInr }: CancellationRequest,
  refundInr: number,
): void {
  if (expectedRefundInr !== undefined && expectedRefundInr !== refundInr) {
    throw new ApiError(
      'refund_changed',
      `expectedRefundInr is ${expectedRefundInr}, but the refund is now ${refundInr}`,
    );
  }
}
