import { getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import type { Place } from '../place';
import { parseAddress } from './address-parsing';
import { listWordForms, splitWords, toSearchKey } from './normalization';
import { matchPhrases, matchQuery } from './query-matching';
import type { PlaceScores } from './scoring';
import type { SearchIndex } from './search-index';
import { transliterateDevanagari } from './transliteration';

const MAX_RESULT_COUNT = 30;
const SAME_SPELLING_POINTS = 1.5;
const STATE_POINTS = 6;
/** Puts "Koramangala" before "Koramangala 5th Block". */
const PENALTY_PER_LABEL_CHARACTER = 0.02;
const DUPLICATE_RADIUS_KM = 1.5;
const DUPLICATE_TOWN_RADIUS_KM = 15;

/** The places that `text` may name, best first. Those near `focus` rank higher. */
export function searchPlaces(index: SearchIndex, text: string, focus?: LatLng): Place[] {
  const addresses = [text, ...transliterateDevanagari(text)]
    .flatMap(listWordForms)
    .map((words) => parseAddress(index, words));

  const scores: PlaceScores = new Map();
  for (const { words } of addresses) matchQuery(index, words, focus, scores);
  for (const { words } of addresses) {
    if (scores.size === 0) matchPhrases(index, words, focus, scores);
  }

  const spelling = getSpelling(text);
  const state = addresses[0]?.state;
  const rankedPlaces = [...scores]
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_RESULT_COUNT)
    .map(([placeId, score]) => {
      const place = index.table.getPlace(placeId);
      return { place, score: score + getTextPoints(place, spelling, state) };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ place }) => place);
  return removeDuplicates(rankedPlaces);
}

function getSpelling(text: string): string {
  return toSearchKey(splitWords(text));
}

/** The points that need a place's text, which is too slow to read for every match. */
function getTextPoints(place: Place, spelling: string, state?: string): number {
  const hasSameSpelling = [place.label, place.hindiLabel ?? '', ...place.aliases].some((name) =>
    getSpelling(name).includes(spelling),
  );
  const isInState = state !== undefined && place.area?.endsWith(state);
  const lengthPenalty = place.label.length * PENALTY_PER_LABEL_CHARACTER;
  return (
    (hasSameSpelling ? SAME_SPELLING_POINTS : 0) + (isInState ? STATE_POINTS : 0) - lengthPenalty
  );
}

/** An import repeats bundled places, and has a stop on each side of a road. */
function removeDuplicates(places: Place[]): Place[] {
  const distinctPlaces: Place[] = [];
  for (const place of places) {
    if (!distinctPlaces.some((other) => isDuplicate(place, other))) distinctPlaces.push(place);
  }
  return distinctPlaces;
}

function isDuplicate(place: Place, original: Place): boolean {
  if (place.label !== original.label && !original.aliases.includes(place.label)) return false;
  const radiusKm = place.kind === 'town' ? DUPLICATE_TOWN_RADIUS_KM : DUPLICATE_RADIUS_KM;
  return getDistanceKm(place, original) < radiusKm;
}
