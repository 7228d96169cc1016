import type { NamedPoint } from '@ekraah/core/geometry';
import { DEFAULT_TOLERANCE_MIN } from '@ekraah/core/matching';
import { MINUTE_MS } from '@ekraah/core/time';

const TIME_STEP_MS = 5 * MINUTE_MS;

/** The search form's values. */
export interface SearchCriteria {
  from?: NamedPoint;
  to?: NamedPoint;
  at: string;
  toleranceMin: number;
  seats: number;
}

/** Criteria that are complete enough to run. */
export type RideSearch = Required<SearchCriteria>;

export type CriteriaChangeHandler = (changes: Partial<SearchCriteria>) => void;

/** The latest round time whose default tolerance still includes `now`. */
export function getSoonestSearchTime(now: Date): string {
  const latestMs = now.getTime() + DEFAULT_TOLERANCE_MIN * MINUTE_MS;
  return new Date(Math.floor(latestMs / TIME_STEP_MS) * TIME_STEP_MS).toISOString();
}

/** Minutes from the requested time to `pickupAt`, negative for a car that is due earlier. */
export function getOffsetMin(search: RideSearch, pickupAt: string): number {
  return (
    Math.floor(Date.parse(pickupAt) / MINUTE_MS) - Math.floor(Date.parse(search.at) / MINUTE_MS)
  );
}
