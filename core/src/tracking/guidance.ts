import type { Step } from '../directions';
import type { RouteSource } from '../entities';
import { getGapToPathKm, type LatLng } from '../geometry';
import type { ScaledRoute } from './route-scale';

/** The real road strays from an approximate route, so leaving one takes a wider margin. */
const OFF_ROUTE_MARGINS_KM: Record<RouteSource, number> = {
  streets: 0.08,
  corridors: 1.5,
  direct: 2,
};

/** The road strays further from a longer straight line. */
const DIRECT_MARGIN_SHARE = 0.15;

const DEPARTURE_STEP_KM = 0.05;
const IMMEDIATE_STEP_KM = 0.08;
const NEAR_STEP_KM = 0.5;

export interface UpcomingStep {
  step: Step;
  distanceKm: number;
  /** A step is announced once in each stage. */
  stage: 'far' | 'near' | 'immediate';
}

export function isOffRoute(route: ScaledRoute & { source: RouteSource }, car: LatLng): boolean {
  const { path, source } = route;
  const lengthMarginKm = source === 'direct' ? DIRECT_MARGIN_SHARE * path.lengthKm : 0;
  const marginKm = Math.max(OFF_ROUTE_MARGINS_KM[source], lengthMarginKm);
  return getGapToPathKm(path, car, marginKm) >= marginKm;
}

/** The next maneuver, or the arrival once the car is past all of them. */
export function findUpcomingStep(steps: Step[], progressKm: number): UpcomingStep | undefined {
  const step =
    steps.find(({ maneuver, atKm }, index) => {
      if (maneuver !== 'depart') return progressKm < atKm;
      // The departure must not hide a turn that closely follows it.
      return progressKm < Math.min(DEPARTURE_STEP_KM, (steps[index + 1]?.atKm ?? Infinity) / 2);
    }) ?? steps.at(-1);
  if (!step) return undefined;

  const distanceKm = Math.max(0, step.atKm - progressKm);
  if (distanceKm <= IMMEDIATE_STEP_KM) return { step, distanceKm, stage: 'immediate' };
  return { step, distanceKm, stage: distanceKm <= NEAR_STEP_KM ? 'near' : 'far' };
}
