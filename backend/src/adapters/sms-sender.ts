export interface OutgoingSms {
  /** The same on every retry of one message, for vendors that deduplicate. */
  idempotencyKey: string;
  /** An Indian mobile number in E.164 form. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Resolves once the vendor has accepted the message. A rejection is retried. */
  send(message: OutgoingSms): Promise<void>;
}
