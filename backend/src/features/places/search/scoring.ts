import type { PlaceKind } from '@ekraah/core/api/places';
import { getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import { selectEntries } from './entry-groups';
import { findPrefixRange, findTypoRanges, isKeyEnd, type EntryRange } from './entry-ranges';
import { ALIAS_FLAG, NAME_START_FLAG } from './name-index';
import type { SearchIndex } from './search-index';

// One point is worth a tenfold population.
const KIND_POINTS: Record<PlaceKind, number> = {
  airport: 3,
  locality: 2.5,
  junction: 2.4,
  station: 2.3,
  office: 2.3,
  landmark: 2,
  town: 1.5,
  stop: 1.2,
  street: 1,
};
const POPULATION_UNIT = 100;
const NAME_START_POINTS = 2;
const WHOLE_NAME_POINTS = 2.5;
const MAX_PROXIMITY_POINTS = 4;
const HALF_PROXIMITY_KM = 30;
const ALIAS_PENALTY = 0.5;
const IMPORTED_PENALTY = 1;
const TYPO_PENALTY = 4;

/** The best score so far of each matching place, by its id. */
export type PlaceScores = Map<number, number>;

/** One interpretation of a query. */
export interface SearchTerm {
  key: string;
  focus?: LatLng;
  /** Excludes places farther than this from `focus`. */
  radiusKm?: number;
  /** The part of a name that `key` must cover. By default it may be a prefix from any word on. */
  requiredMatch?: 'nameStart' | 'wholeName';
  extraPoints?: number;
}

export function scorePrefixMatches(
  index: SearchIndex,
  term: SearchTerm,
  scores: PlaceScores,
): void {
  scoreRange(index, findPrefixRange(index.names, term.key), term, scores);
}

export function scoreTypoMatches(index: SearchIndex, term: SearchTerm, scores: PlaceScores): void {
  const typoTerm = { ...term, extraPoints: (term.extraPoints ?? 0) - TYPO_PENALTY };
  for (const range of findTypoRanges(index.names, term.key)) {
    scoreRange(index, range, typoTerm, scores);
  }
}

function scoreRange(index: SearchIndex, range: EntryRange, term: SearchTerm, scores: PlaceScores) {
  const { names, table } = index;
  const { focus, requiredMatch, radiusKm = Infinity, extraPoints = 0 } = term;

  for (const entry of selectEntries(index.groups, range, focus)) {
    if (requiredMatch && !(names.flags[entry]! & NAME_START_FLAG)) continue;
    if (requiredMatch === 'wholeName' && !isKeyEnd(names, entry, range.depth)) continue;
    const placeId = names.placeIds[entry]!;
    const distanceKm = focus ? getDistanceKm(focus, table.getPosition(placeId)) : Infinity;
    if (distanceKm > radiusKm) continue;

    const score =
      getImportancePoints(index, placeId) +
      getMatchPoints(index, entry, range.depth) +
      MAX_PROXIMITY_POINTS / (1 + distanceKm / HALF_PROXIMITY_KM) +
      extraPoints;
    if (score > (scores.get(placeId) ?? -Infinity)) scores.set(placeId, score);
  }
}

function getImportancePoints({ table, bundledCount }: SearchIndex, placeId: number): number {
  const populationPoints = Math.log10(table.populations[placeId]! / POPULATION_UNIT);
  const points = Math.max(KIND_POINTS[table.getKind(placeId)], populationPoints);
  return placeId < bundledCount ? points : points - IMPORTED_PENALTY;
}

function getMatchPoints({ names }: SearchIndex, entry: number, matchLength: number): number {
  const flags = names.flags[entry]!;
  const aliasPenalty = flags & ALIAS_FLAG ? ALIAS_PENALTY : 0;
  if (!(flags & NAME_START_FLAG)) return -aliasPenalty;
  const wholeNamePoints = isKeyEnd(names, entry, matchLength) ? WHOLE_NAME_POINTS : 0;
  return NAME_START_POINTS + wholeNamePoints - aliasPenalty;
}
