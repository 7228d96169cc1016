import { DateTime, FixedOffsetZone } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

export const INDIA_TIME_ZONE_NAME = 'Asia/Kolkata';

// Asia/Kolkata has no daylight saving, and a fixed offset avoids an Intl lookup per conversion.
export const INDIA_ZONE = FixedOffsetZone.instance(330);

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function toIndiaTime(instant: Date | string): DateTime<true> {
  return requireValid(DateTime.fromJSDate(new Date(instant), { zone: INDIA_ZONE }));
}

/** The Indian calendar date of `instant`, as YYYY-MM-DD. */
export function toIndiaDate(instant: Date | string): string {
  return toIndiaTime(instant).toISODate();
}

/** The Indian time of day of `instant`, as HH:mm. */
export function toIndiaTimeOfDay(instant: Date | string): string {
  return toIndiaTime(instant).toISOTime().slice(0, 'HH:mm'.length);
}

/** The instant of an Indian `date` (YYYY-MM-DD) and `timeOfDay` (HH:mm). */
export function parseIndiaDateTime(date: string, timeOfDay = '00:00'): Date {
  return requireValid(DateTime.fromISO(`${date}T${timeOfDay}`, { zone: INDIA_ZONE })).toJSDate();
}

function requireValid(dateTime: DateTime<true> | DateTime<false>): DateTime<true> {
  if (!dateTime.isValid) {
    throw new RangeError(`Invalid date: ${dateTime.invalidExplanation ?? dateTime.invalidReason}`);
  }
  return dateTime;
}
