import { toIndiaTime } from '@ekraah/core/time';
import type { WeekdayNumbers } from 'luxon';
import { getNow } from '../services/server-clock';
import { i18n } from './instance';

// Every function shows Indian time, whatever the device's zone. Day and month names come from the
// locale files, because Intl abbreviates them differently on Android and iOS.

/** A Date, an ISO timestamp or, for the date functions, YYYY-MM-DD. */
type Instant = Date | string;

/** 8:42 */
export function formatShortTime(instant: Instant): string {
  const { hour, minute } = toIndiaTime(instant);
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
}

/** 8:42 am */
export function formatTime(instant: Instant): string {
  const period = getDayPeriod(toIndiaTime(instant).hour);
  return i18n.t(`time.periods.${period}`, { time: formatShortTime(instant) });
}

/** 31 Mar, with the year unless it is the current one. */
export function formatDate(instant: Instant, now = getNow()): string {
  const { day, month, year } = toIndiaTime(instant);
  const date = `${day} ${i18n.t(`time.months.${month}`)}`;
  return year === toIndiaTime(now).year ? date : `${date} ${year}`;
}

/** Today, Tomorrow, Yesterday or Sat 16 Jan. */
export function formatDay(instant: Instant, now = getNow()): string {
  const day = toIndiaTime(instant).startOf('day');
  const daysAhead = day.diff(toIndiaTime(now).startOf('day'), 'days').days;
  if (daysAhead === 0) return i18n.t('time.today');
  if (daysAhead === 1) return i18n.t('time.tomorrow');
  if (daysAhead === -1) return i18n.t('time.yesterday');
  return `${formatWeekday(day.weekday)} ${formatDate(instant, now)}`;
}

/** Today, 8:42 am */
export function formatDayTime(instant: Instant, now = getNow()): string {
  return `${formatDay(instant, now)}, ${formatTime(instant)}`;
}

/** M, Mon or Monday, for ISO `weekday` 1. */
export function formatWeekday(
  weekday: number,
  width: 'narrow' | 'short' | 'long' = 'short',
): string {
  return i18n.t(`time.weekdays.${width}.${weekday as WeekdayNumbers}`);
}

/** "Every day", "Mon to Fri" or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === 7) return i18n.t('time.everyDay');
  const first = Math.min(...weekdays);
  const last = Math.max(...weekdays);
  if (weekdays.length > 2 && last - first + 1 === weekdays.length) {
    return i18n.t('time.weekdayRange', { first: formatWeekday(first), last: formatWeekday(last) });
  }
  return [...weekdays]
    .sort((left, right) => left - right)
    .map((weekday) => formatWeekday(weekday))
    .join(', ');
}

/** Hindi names the part of the day where English has only am and pm. */
function getDayPeriod(hour: number) {
  if (hour < 4) return 'afterMidnight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}
