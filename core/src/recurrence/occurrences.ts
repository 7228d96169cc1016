import type { SeriesSchedule } from '../entities';
import {
  addMilliseconds,
  DAY_MS,
  parseIndiaDateTime,
  toIndiaDate,
  toIndiaTime,
  toIndiaTimeOfDay,
} from '../time';

/** A series has a ride for each occurrence in (now, now + SERIES_WINDOW_MS]. */
export const SERIES_WINDOW_MS = 14 * DAY_MS;

export interface Occurrence {
  /** The Indian calendar date, as YYYY-MM-DD. */
  date: string;
  departAt: Date;
}

/** Takes the start date and the time of day from `departAt`, in Indian time. */
export function createSchedule(
  departAt: Date,
  { weekdays, endDate }: Pick<SeriesSchedule, 'weekdays' | 'endDate'>,
): SeriesSchedule {
  return {
    weekdays: sortWeekdays(weekdays),
    departTime: toIndiaTimeOfDay(departAt),
    startDate: toIndiaDate(departAt),
    endDate,
  };
}

export function sortWeekdays(weekdays: readonly number[]): number[] {
  return [...weekdays].sort((a, b) => a - b);
}

function* iterateOccurrences(schedule: SeriesSchedule, after: Date): Generator<Occurrence> {
  const afterDate = toIndiaDate(after);
  const firstDate = afterDate > schedule.startDate ? afterDate : schedule.startDate;
  const lastDepartAt = parseIndiaDateTime(schedule.endDate, schedule.departTime);
  // Indian time has no daylight saving, so every day is DAY_MS long.
  for (
    let departAt = parseIndiaDateTime(firstDate, schedule.departTime);
    departAt <= lastDepartAt;
    departAt = addMilliseconds(departAt, DAY_MS)
  ) {
    if (departAt > after && schedule.weekdays.includes(toIndiaTime(departAt).weekday)) {
      yield { date: toIndiaDate(departAt), departAt };
    }
  }
}

export function findNextOccurrence(schedule: SeriesSchedule, after: Date): Occurrence | undefined {
  const [occurrence] = iterateOccurrences(schedule, after);
  return occurrence;
}

/** The occurrences in (`now`, `now` + `windowMs`], earliest first. */
export function listOccurrences(
  schedule: SeriesSchedule,
  now: Date,
  windowMs = SERIES_WINDOW_MS,
): Occurrence[] {
  const windowEnd = addMilliseconds(now, windowMs);
  const occurrences: Occurrence[] = [];
  for (const occurrence of iterateOccurrences(schedule, now)) {
    if (occurrence.departAt > windowEnd) break;
    occurrences.push(occurrence);
  }
  return occurrences;
}

export function isScheduledDate(schedule: SeriesSchedule, date: string): boolean {
  const { weekday } = toIndiaTime(parseIndiaDateTime(date));
  return (
    date >= schedule.startDate && date <= schedule.endDate && schedule.weekdays.includes(weekday)
  );
}

/** When the next occurrence enters the window, or null if all of them already have. */
export function getNextTopUpAt(schedule: SeriesSchedule, now: Date): Date | null {
  const occurrence = findNextOccurrence(schedule, addMilliseconds(now, SERIES_WINDOW_MS));
  return occurrence ? addMilliseconds(occurrence.departAt, -SERIES_WINDOW_MS) : null;
}
