import { toIndiaTime } from '../time';

export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

const MAX_COMMUTE_MIN = 120;

export function isCommuteDuration(durationMin: number): boolean {
  return durationMin <= MAX_COMMUTE_MIN;
}

/** A commute repeats on working days, and a longer drive weekly on the weekday of `departAt`. */
export function suggestWeekdays(departAt: Date, durationMin: number): number[] {
  return isCommuteDuration(durationMin) ? WORKING_WEEKDAYS : [toIndiaTime(departAt).weekday];
}
