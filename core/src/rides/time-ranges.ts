import { addMilliseconds, MINUTE_MS } from '../time';

/** Half-open: a trip may start at the instant that another ends. */
export interface TimeRange {
  startAt: Date;
  endAt: Date;
}

export function getArrivalTime(departAt: Date, durationMin: number): Date {
  return addMilliseconds(departAt, Math.round(durationMin * MINUTE_MS));
}

export function findOverlap<Range extends TimeRange>(
  range: TimeRange,
  otherRanges: readonly Range[],
): Range | undefined {
  return otherRanges.find((other) => other.startAt < range.endAt && range.startAt < other.endAt);
}
