import { MAX_NAME_LENGTH } from '../entities';
import {
  array,
  createEnumSchema,
  createNormalizedSchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  number,
  object,
  pageQuerySchema,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { otpCodeSchema } from './auth';
import { defineEndpoint } from './endpoint';

const WALLET_ENTRY_KINDS = ['payment', 'refund', 'earning', 'payout'] as const;

const WALLET_ENTRY_REASONS = [
  'seat_booked',
  'trip_completed',
  'early_cancellation',
  'late_cancellation',
  'no_show',
  'ride_cancelled',
  'late_payment',
  'support_cancelled',
  'dispute',
  'weekly_payout',
  'account_deletion',
] as const;

const SEPARATOR_PATTERN = /[\s-]/g;

const ifscSchema = createNormalizedSchema('invalid_ifsc', (text) => {
  // The fifth character is always a zero, which people often type as the letter O.
  const ifsc = text
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/(?<=^.{4})O/, '0');
  return /^[A-Z]{4}0[A-Z\d]{6}$/.test(ifsc) ? ifsc : null;
});

export const accountNumberSchema = createNormalizedSchema('invalid_account_number', (text) => {
  const digits = text.replace(SEPARATOR_PATTERN, '');
  return /^\d{9,18}$/.test(digits) ? digits : null;
});

export const bankAccountDetailsSchema = object({
  holderName: createTextSchema(MAX_NAME_LENGTH).required(),
  accountNumber: accountNumberSchema.required(),
  ifsc: ifscSchema.required(),
});
export type BankAccountDetails = InferType<typeof bankAccountDetailsSchema>;

const maskedAccountSchema = object({
  bankName: string().required(),
  /** The last four digits of the account number. */
  lastDigits: string().required(),
});

const bankAccountSchema = maskedAccountSchema.shape({
  holderName: string().required(),
  ifsc: string().required(),
});
export type BankAccount = InferType<typeof bankAccountSchema>;

const walletEntrySchema = object({
  id: idSchema.required(),
  kind: createEnumSchema(WALLET_ENTRY_KINDS).required(),
  reason: createEnumSchema(WALLET_ENTRY_REASONS).required(),
  /** Positive, except for an earning that is taken back. */
  amountInr: number().integer().required(),
  at: timestampSchema.required(),
  // A payout has none of the following.
  bookingId: idSchema,
  rideId: idSchema,
  pickupLabel: string(),
  dropLabel: string(),
});
export type WalletEntry = InferType<typeof walletEntrySchema>;

const receiptSchema = walletEntrySchema.shape({
  receiptNo: string().required(),
  trip: object({
    /** The first name of the driver for a rider, and of the rider for a driver. */
    counterpartName: string().defined(),
    pickupAt: timestampSchema.required(),
    segmentKm: number().required(),
    seatCount: number().integer().required(),
    farePerSeatInr: number().integer().required(),
    paidInr: number().integer().required(),
    refundedInr: number().integer().required(),
    earnedInr: number().integer().required(),
  }).nullable(),
  payout: maskedAccountSchema.shape({ sentAt: timestampSchema.nullable().defined() }).nullable(),
});
export type Receipt = InferType<typeof receiptSchema>;

const walletSummarySchema = object({
  weekEarnedInr: number().integer().required(),
  weekPaidInr: number().integer().required(),
  weekRefundedInr: number().integer().required(),
  /** Monday to Sunday of the current Indian week, net of earnings taken back. */
  days: array(
    object({
      date: dateSchema.required(),
      earnedInr: number().integer().required(),
      paidInr: number().integer().required(),
      refundedInr: number().integer().required(),
    }),
  ).required(),
  /** Earned on rides that have not ended, or ended less than 24 hours ago. */
  pendingInr: number().integer().required(),
  /** Held by open disputes. */
  disputedInr: number().integer().required(),
  payableInr: number().integer().required(),
  nextPayoutDate: dateSchema.required(),
  bankAccount: bankAccountSchema.nullable(),
});
export type WalletSummary = InferType<typeof walletSummarySchema>;

export const walletEndpoints = {
  listEntries: defineEndpoint({
    method: 'GET',
    path: '/me/wallet',
    summary: "List the caller's payments, refunds, earnings and payouts, newest first.",
    access: 'signedIn',
    query: pageQuerySchema.shape({ kind: createEnumSchema(WALLET_ENTRY_KINDS) }),
    response: createPageSchema(walletEntrySchema),
  }),
  getSummary: defineEndpoint({
    method: 'GET',
    path: '/me/wallet/summary',
    summary: "Get this week's totals, the unpaid earnings and the masked bank account.",
    access: 'signedIn',
    response: walletSummarySchema,
  }),
  getReceipt: defineEndpoint({
    method: 'GET',
    path: '/me/wallet/:id',
    summary: 'Get the receipt of a wallet entry.',
    access: 'owner',
    response: receiptSchema,
  }),
  findBank: defineEndpoint({
    method: 'GET',
    path: '/banks',
    summary: "Check an IFSC and get its bank's name.",
    access: 'signedIn',
    query: object({ ifsc: ifscSchema.required() }),
    response: object({ ifsc: string().required(), bankName: string().required() }),
  }),
  sendBankAccountOtp: defineEndpoint({
    method: 'POST',
    path: '/me/bank-account/otp',
    summary: "Send the code for a change of bank account to the caller's phone.",
    access: 'signedIn',
    rateLimit: 'strict',
    response: object({ phone: string().required(), expiresAt: timestampSchema.required() }),
  }),
  setBankAccount: defineEndpoint({
    method: 'PUT',
    path: '/me/bank-account',
    summary: 'Set the bank account for payouts.',
    access: 'signedIn',
    rateLimit: 'strict',
    body: bankAccountDetailsSchema.shape({ code: otpCodeSchema.required() }),
    response: bankAccountSchema,
  }),
};
