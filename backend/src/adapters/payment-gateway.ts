export interface GatewayOrder {
  orderId: string;
  /** The page on which the rider authorises the payment, if the gateway has one. */
  checkoutUrl?: string;
}

export interface GatewayOrderStatus {
  /**
   * An unpaid order is `pending` while it can still be paid, and `failed` once it cannot.
   * `captured`, `released` and `failed` are final.
   */
  state: 'pending' | 'authorized' | 'captured' | 'released' | 'failed';
  /** Authorised, and neither captured nor released. */
  heldInr: number;
  capturedInr: number;
  refundedInr: number;
}

export interface GatewayPayout {
  idempotencyKey: string;
  amountInr: number;
  account: { holderName: string; accountNumber: string; ifsc: string };
}

/**
 * The operator's payment provider. Every method is idempotent. A rejection means that the outcome
 * is unknown, and the call is retried; a definite refusal is reported through the returned state.
 */
export interface PaymentGateway {
  /** Opens an order that is authorised only, never captured by itself. One order per `bookingId`. */
  createOrder(bookingId: string, amountInr: number): Promise<GatewayOrder>;
  status(orderId: string): Promise<GatewayOrderStatus>;
  /** Takes the authorised amount. The state is `failed` if the provider refuses. */
  capture(orderId: string): Promise<GatewayOrderStatus>;
  /** Cancels the authorisation. An order in any other state is left as it is. */
  release(orderId: string): Promise<GatewayOrderStatus>;
  refund(orderId: string, amountInr: number, idempotencyKey: string): Promise<void>;
  payout(payout: GatewayPayout): Promise<void>;
}
