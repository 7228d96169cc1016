import { APPROVAL_CUTOFF_MS } from '../matching';
import { addMilliseconds, HOUR_MS, MINUTE_MS, toIndiaTime } from '../time';

// Every deadline is exclusive: at the instant itself, it has passed.

export const APPROVAL_WINDOW_MS = 2 * HOUR_MS;
const MIN_CAPTURE_WINDOW_MS = MINUTE_MS;
export const DISPUTE_WINDOW_MS = 24 * HOUR_MS;

export function getApprovalDeadline(requestedAt: Date, departAt: Date): Date {
  return new Date(
    Math.min(requestedAt.getTime() + APPROVAL_WINDOW_MS, departAt.getTime() - APPROVAL_CUTOFF_MS),
  );
}

/** An acceptance in the last second of a request still leaves time to capture its payment. */
export function getCaptureDeadline(acceptedAt: Date, approvalDeadline: Date): Date {
  return new Date(
    Math.max(acceptedAt.getTime() + MIN_CAPTURE_WINDOW_MS, approvalDeadline.getTime()),
  );
}

/** Riders can dispute until this instant, and the ride's earnings are payable from it. */
export function getDisputeDeadline(rideEndedAt: Date): Date {
  return addMilliseconds(rideEndedAt, DISPUTE_WINDOW_MS);
}

export function isDisputeWindowOpen(rideEndedAt: Date | null, now: Date): boolean {
  return rideEndedAt === null || now < getDisputeDeadline(rideEndedAt);
}

/** The start of the first Indian Monday after `instant`. */
export function getNextPayoutTime(instant: Date): Date {
  return toIndiaTime(instant).startOf('week').plus({ weeks: 1 }).toJSDate();
}

/** The first weekly payout at or after the ride's dispute deadline. */
export function getRidePayoutTime(rideEndedAt: Date): Date {
  return getNextPayoutTime(addMilliseconds(getDisputeDeadline(rideEndedAt), -1));
}
