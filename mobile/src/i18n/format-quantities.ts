import { MINUTE_MS, SECOND_MS } from '@ekraah/core/time';
import { i18n } from './instance';

const numberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 1 });

/** Indian digit grouping and at most one decimal: 1,20,000 or 86.4. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** ₹1,20,000 */
export function formatRupees(amountInr: number): string {
  return `${amountInr < 0 ? '− ' : ''}₹${formatNumber(Math.abs(amountInr))}`;
}

/** 300 m, 1.8 km or 148 km. */
export function formatDistance(km: number): string {
  const metres = Math.round(km * 100) * 10;
  if (metres < 1000) return i18n.t('units.metres', { value: metres });
  return i18n.t('units.kilometres', { value: formatNumber(km < 100 ? km : Math.round(km)) });
}

/** 56 min, 2 h or 1 h 12 min. */
export function formatDuration(durationMin: number): string {
  const totalMinutes = Math.round(durationMin);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('units.minutes', { minutes });
  if (minutes === 0) return i18n.t('units.hours', { hours });
  return i18n.t('units.hoursAndMinutes', { hours, minutes });
}

/** 4:59, stopping at 0:00. */
export function formatCountdown(deadline: Date | string, now: Date): string {
  const seconds = Math.ceil(getElapsedMs(now, deadline) / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** 1 h 12 min left */
export function formatTimeLeft(deadline: Date | string, now: Date): string {
  const minutes = Math.ceil(getElapsedMs(now, deadline) / MINUTE_MS);
  return i18n.t('time.left', { duration: formatDuration(minutes) });
}

/** "in 35 min", or "now" once `instant` has come. */
export function formatTimeUntil(instant: Date | string, now: Date): string {
  const minutes = Math.ceil(getElapsedMs(now, instant) / MINUTE_MS);
  if (minutes === 0) return i18n.t('time.now');
  return i18n.t('time.until', { duration: formatDuration(minutes) });
}

/** "3 s ago" or "12 min ago". */
export function formatTimeAgo(instant: Date | string, now: Date): string {
  const elapsedMs = getElapsedMs(instant, now);
  const duration =
    elapsedMs < MINUTE_MS
      ? i18n.t('units.seconds', { seconds: Math.floor(elapsedMs / SECOND_MS) })
      : formatDuration(Math.floor(elapsedMs / MINUTE_MS));
  return i18n.t('time.ago', { duration });
}

function getElapsedMs(start: Date | string, end: Date | string): number {
  return Math.max(0, new Date(end).getTime() - new Date(start).getTime());
}
