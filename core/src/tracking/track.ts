import { getDistanceKm, getGapToPathKm, type LatLng } from '../geometry';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { PING_INTERVAL_MS } from './pings';
import { followRoute } from './progress';
import type { RoutePosition, ScaledRoute } from './route-scale';

const MAX_SPEED_KMH = 180;
const POSITION_TOLERANCE_KM = 0.06;

/** A jump is real once this many consecutive fixes agree with each other. */
const CONFIRMING_FIX_COUNT = 3;

/** A fix that is older than the car's by more than this suggests that the phone's clock was reset. */
const MAX_REORDER_MS = MINUTE_MS;

/** A coarser fix comes from a cell tower, and is used only after GPS has been silent for a while. */
const MAX_GPS_ACCURACY_METRES = 100;
const GPS_TIMEOUT_MS = 20 * SECOND_MS;

/** A fix without a time has no speed, so only its distance from the route is checked. */
const MAX_UNTIMED_GAP_KM = 5;

export interface PositionFix extends LatLng {
  /** When the position was measured, by the phone's clock. Compared only with other fixes. */
  timeMs?: number;
  accuracyMetres?: number;
}

/** The latest of `count` consecutive fixes that agree with each other, but not with the car. */
export interface Outlier extends PositionFix {
  count: number;
}

export interface Track {
  /** The latest accepted fix. */
  car: PositionFix & RoutePosition;
  outlier: Outlier | null;
}

/** Applies one fix. The result has the same `car` object unless the fix is accepted. */
export function advanceTrack(route: ScaledRoute, track: Track, fix: PositionFix): Track {
  const { car, outlier } = track;
  if (isSuperseded(car, fix) || (outlier && isRepeated(outlier, fix))) return track;

  const count = outlier && isReachable(outlier, fix) ? outlier.count + 1 : 1;
  return isPlausible(route, car, fix) || count >= CONFIRMING_FIX_COUNT
    ? { car: { ...fix, ...followRoute(route, car, fix) }, outlier: null }
    : { car, outlier: { ...fix, count } };
}

function isSuperseded(car: PositionFix, fix: PositionFix): boolean {
  const elapsedMs = getElapsedMs(car, fix);
  if (elapsedMs === undefined || elapsedMs < -MAX_REORDER_MS) return false;
  return elapsedMs <= 0 || (isCoarse(fix) && !isCoarse(car) && elapsedMs < GPS_TIMEOUT_MS);
}

function isRepeated(previous: PositionFix, fix: PositionFix): boolean {
  return getElapsedMs(previous, fix) === 0;
}

function isPlausible({ path }: ScaledRoute, car: PositionFix, fix: PositionFix): boolean {
  if (isReachable(car, fix)) return true;
  const isUntimed = getElapsedMs(car, fix) === undefined;
  return isUntimed && getGapToPathKm(path, fix, MAX_UNTIMED_GAP_KM) < MAX_UNTIMED_GAP_KM;
}

function isReachable(from: PositionFix, to: PositionFix): boolean {
  const elapsedMs = getElapsedMs(from, to) ?? PING_INTERVAL_MS;
  const maxDistanceKm = (MAX_SPEED_KMH * elapsedMs) / HOUR_MS + POSITION_TOLERANCE_KM;
  return elapsedMs > 0 && getDistanceKm(from, to) <= maxDistanceKm;
}

function isCoarse({ accuracyMetres = 0 }: PositionFix): boolean {
  return accuracyMetres > MAX_GPS_ACCURACY_METRES;
}

function getElapsedMs(from: PositionFix, to: PositionFix): number | undefined {
  return from.timeMs === undefined || to.timeMs === undefined ? undefined : to.timeMs - from.timeMs;
}
