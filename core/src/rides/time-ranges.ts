/** Half-open: a trip may start at the instant that another ends. */
export interface TimeRange {
  startAt: Date;
  endAt: Date;
}

export function findOverlap<Range extends TimeRange>(
  range: TimeRange,
  otherRanges: readonly Range[],
): Range | undefined {
  return otherRanges.find((other) => other.startAt < range.endAt && range.startAt < other.endAt);
}
