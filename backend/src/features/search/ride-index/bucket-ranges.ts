import { HOUR_MS } from '@ekraah/core/time';
import { CITY_SCALE, INTERCITY_SCALE, type FootprintScale } from './footprint-flags';

// A bucket holds the rides of one duration class that depart in one range of time. Classes keep
// a search for short rides from looking back as far as the longest ride requires.

/** The longest ride of each class. The SQL function get_duration_class assigns the classes. */
const MAX_DURATIONS_MS = [1, 2, 8, 32, 128, 4096].map((hours) => hours * HOUR_MS);
const BUCKETS_PER_MAX_DURATION = 4;
const MAX_CITY_DURATION_MS = 2 * HOUR_MS;

export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export interface BucketRange {
  key: string;
  durationClass: number;
  /** Departures from `startMs`, inclusive, to `endMs`, exclusive. */
  startMs: number;
  endMs: number;
}

export function getBucketRange(durationClass: number, departMs: number): BucketRange {
  const widthMs = MAX_DURATIONS_MS[durationClass]! / BUCKETS_PER_MAX_DURATION;
  const slot = Math.floor(departMs / widthMs);
  const startMs = slot * widthMs;
  return { key: `${durationClass}:${slot}`, durationClass, startMs, endMs: startMs + widthMs };
}

export function getFootprintScale(durationClass: number): FootprintScale {
  return MAX_DURATIONS_MS[durationClass]! <= MAX_CITY_DURATION_MS ? CITY_SCALE : INTERCITY_SCALE;
}

/** The buckets that can hold a ride under way during `window`. */
export function listBucketRanges(window: TimeWindow): BucketRange[] {
  const ranges: BucketRange[] = [];
  MAX_DURATIONS_MS.forEach((maxDurationMs, durationClass) => {
    let range = getBucketRange(durationClass, window.startMs - maxDurationMs);
    while (range.startMs <= window.endMs) {
      ranges.push(range);
      range = getBucketRange(durationClass, range.endMs);
    }
  });
  return ranges;
}
