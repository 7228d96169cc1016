import { addMilliseconds, HOUR_MS } from '../time';

export const FULL_REFUND_NOTICE_MS = 2 * HOUR_MS;

/** The share of a captured payment that goes back to the rider. The driver earns the rest. */
export const REFUND_SHARES = {
  trip_completed: 0,
  late_cancellation: 0.5,
  no_show: 0.5,
  early_cancellation: 1,
  ride_cancelled: 1,
  late_payment: 1,
  support_cancelled: 1,
  dispute: 1,
} as const;
export type SettlementReason = keyof typeof REFUND_SHARES;

interface BookingTotals {
  paidInr: number;
  refundedInr: number;
  earnedInr: number;
}

/** The money that one event moves. A negative `earningInr` takes an earning back. */
export interface Settlement {
  refundInr: number;
  earningInr: number;
}

/** A half refund is rounded up to a whole rupee, and an earlier refund is never taken back. */
export function getSettlement(
  { paidInr, refundedInr, earnedInr }: BookingTotals,
  reason: SettlementReason,
): Settlement {
  const totalRefundInr = Math.max(refundedInr, Math.ceil(paidInr * REFUND_SHARES[reason]));
  return {
    refundInr: totalRefundInr - refundedInr,
    earningInr: paidInr - totalRefundInr - earnedInr,
  };
}

/** A rider who cancels at this instant or later gets half back. */
export function getFullRefundDeadline(departAt: Date): Date {
  return addMilliseconds(departAt, -FULL_REFUND_NOTICE_MS);
}

export function getRiderCancellationReason(departAt: Date, now: Date): SettlementReason {
  return now < getFullRefundDeadline(departAt) ? 'early_cancellation' : 'late_cancellation';
}

export function getCancellationRefundInr(totals: BookingTotals, departAt: Date, now: Date): number {
  return getSettlement(totals, getRiderCancellationReason(departAt, now)).refundInr;
}
