import type { RideMode, SeriesSchedule } from '../entities';
import type { FieldErrors } from '../errors';
import { findDepartureErrors, MAX_DEPARTURE_LEAD_MS } from '../rides';
import { addMilliseconds, parseIndiaDateTime, toIndiaDate } from '../time';
import { findNextOccurrence, listOccurrences } from './occurrences';

export function findEndDateErrors({ startDate, endDate }: SeriesSchedule, now: Date): FieldErrors {
  const isTooEarly = endDate < startDate || endDate < toIndiaDate(now);
  return isTooEarly ? { endDate: 'end_date_before_start' } : {};
}

/**
 * Checks the schedule of a new series, by the field names of a publish request. A series may start
 * today at a time that has passed, in which case its first ride is on a later date.
 */
export function findNewScheduleErrors(
  schedule: SeriesSchedule,
  mode: RideMode,
  now: Date,
): FieldErrors {
  const startAt = parseIndiaDateTime(schedule.startDate, schedule.departTime);
  if (schedule.startDate < toIndiaDate(now)) return { departAt: 'departure_in_past' };
  if (startAt > addMilliseconds(now, MAX_DEPARTURE_LEAD_MS))
    return { departAt: 'departure_too_far' };

  const { endDate: endDateError } = findEndDateErrors(schedule, now);
  if (endDateError) return { 'recurrence.endDate': endDateError };
  if (!findNextOccurrence(schedule, now)) return { 'recurrence.weekdays': 'no_series_dates' };

  const [firstOccurrence] = listOccurrences(schedule, now);
  return firstOccurrence ? findDepartureErrors(firstOccurrence.departAt, mode, now) : {};
}
