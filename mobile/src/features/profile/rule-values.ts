import {
  APPROVAL_WINDOW_MS,
  DISPUTE_WINDOW_MS,
  FULL_REFUND_NOTICE_MS,
  NO_SHOW_WAIT_MS,
  SEAT_LOCK_DURATION_MS,
} from '@ekraah/core/bookings';
import { MINIMUM_FARE_INR, PRICE_CAP_FACTOR, SUGGESTED_INR_PER_KM } from '@ekraah/core/fares';
import { STRIKE_WINDOW_MS, STRIKES_FOR_REVIEW } from '@ekraah/core/lifecycle';
import { APPROVAL_CUTOFF_MS } from '@ekraah/core/matching';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ekraah/core/time';

/** The placeholders of the sentences that explain a rule, so that they change with the rule. */
export const RULE_VALUES = {
  minimumFareInr: MINIMUM_FARE_INR,
  suggestedInrPerKm: SUGGESTED_INR_PER_KM,
  capInrPerKm: SUGGESTED_INR_PER_KM * PRICE_CAP_FACTOR,
  lockMinutes: SEAT_LOCK_DURATION_MS / MINUTE_MS,
  approvalHours: APPROVAL_WINDOW_MS / HOUR_MS,
  approvalCutoffMinutes: APPROVAL_CUTOFF_MS / MINUTE_MS,
  refundHours: FULL_REFUND_NOTICE_MS / HOUR_MS,
  noShowMinutes: NO_SHOW_WAIT_MS / MINUTE_MS,
  disputeHours: DISPUTE_WINDOW_MS / HOUR_MS,
  strikeLimit: STRIKES_FOR_REVIEW,
  strikeDays: STRIKE_WINDOW_MS / DAY_MS,
};
