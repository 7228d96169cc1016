import type { Vehicle } from '@ekraah/core/entities';
import { DAY_MS, HOUR_MS, INDIA_TIME_ZONE_NAME, MINUTE_MS, SECOND_MS } from '@ekraah/core/time';
import { getLanguage, i18n } from './instance';

const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;
const DAY_FORMAT = { day: 'numeric', month: 'short' } as const;

const AGE_UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
] as const;

function formatInstant(timestamp: string, options: Intl.DateTimeFormatOptions): string {
  return new Date(timestamp).toLocaleString(`${getLanguage()}-IN`, {
    ...options,
    timeZone: INDIA_TIME_ZONE_NAME,
  });
}

/** 8:42 am */
export function formatTime(timestamp: string): string {
  return formatInstant(timestamp, TIME_FORMAT);
}

/** 10 Jan 2027 */
export function formatDate(timestamp: string): string {
  return formatInstant(timestamp, { ...DAY_FORMAT, year: 'numeric' });
}

/** 10 Jan, 8:42 am */
export function formatDateTime(timestamp: string): string {
  return formatInstant(timestamp, { ...DAY_FORMAT, ...TIME_FORMAT });
}

/** "3 s ago" or "2 days ago". */
export function formatAge(timestamp: string, nowMs: number): string {
  const ageMs = Math.max(0, nowMs - Date.parse(timestamp));
  const [unit, unitMs] =
    AGE_UNITS.find(([, minAgeMs]) => ageMs >= minAgeMs) ?? (['seconds', SECOND_MS] as const);
  return i18n.t(`age.${unit}`, { count: Math.floor(ageMs / unitMs) });
}

/** "18 min" or "1 h 12 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  return i18n.t(values.hours > 0 ? 'units.hoursAndMinutes' : 'units.minutes', values);
}

/** "300 m" or "1.8 km". */
export function formatDistance(km: number): string {
  return km < 1
    ? i18n.t('units.metres', { value: Math.floor(km * 100) * 10 })
    : i18n.t('units.kilometres', { value: km.toFixed(1) });
}

/** ₹1,20,000 */
export function formatRupees(amountInr: number): string {
  return `₹${amountInr.toLocaleString('en-IN')}`;
}

export function formatVehicle({
  colour,
  make,
  model,
}: Pick<Vehicle, 'colour' | 'make' | 'model'>): string {
  return `${colour} ${make} ${model}`;
}

export function formatRoute(from: { label: string }, to: { label: string }): string {
  return `${from.label} → ${to.label}`;
}

/** A purged account has an empty name. */
export function formatName({ name }: { name: string }): string {
  return name || i18n.t('formerMember');
}
