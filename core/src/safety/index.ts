import { MEMBER_BOOKING_STATUSES, type Booking } from '../entities';
import { getEarliestStartTime } from '../lifecycle';
import { addMilliseconds, DAY_MS } from '../time';

export const EMERGENCY_NUMBER = '112';

/** From 30 minutes before departure until 24 hours after the ride ends. */
export function isSosWindowOpen(
  { departAt, endedAt }: { departAt: Date | string; endedAt: Date | string | null },
  now: Date,
): boolean {
  if (now < getEarliestStartTime(new Date(departAt))) return false;
  return endedAt === null || now <= addMilliseconds(new Date(endedAt), DAY_MS);
}

/** A driver cannot take SOS away from a confirmed rider by cancelling or by marking a no-show. */
export function canRiderRaiseSos({
  status,
  endReason,
  paidInr,
}: Pick<Booking, 'status' | 'endReason' | 'paidInr'>): boolean {
  if (MEMBER_BOOKING_STATUSES.includes(status) || status === 'no_show') return true;
  return paidInr > 0 && (endReason === 'ride_cancelled' || endReason === 'support_cancelled');
}

export const SOS_STATUSES = ['open', 'handled'] as const;
type SosStatus = (typeof SOS_STATUSES)[number];

/** A `safe` incident is still open: support confirms it, since the sender may have been coerced. */
export const SOS_STATES = ['active', 'safe', 'closed'] as const;
export type SosState = (typeof SOS_STATES)[number];

export function getSosState(event: { status: SosStatus; safeAt: Date | string | null }): SosState {
  if (event.status === 'handled') return 'closed';
  return event.safeAt === null ? 'active' : 'safe';
}
