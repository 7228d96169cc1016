import type { LatLng } from '@ekraah/core/geometry';
import { parseLeadingTown, parseTrailingTown, type TownQualifier } from './address-parsing';
import { toSearchKey } from './normalization';
import { scorePrefixMatches, scoreTypoMatches, type PlaceScores, type SearchTerm } from './scoring';
import type { SearchIndex } from './search-index';

const TOWN_RADIUS_KM = 50;
/** With this many exact matches, a short query is taken to be spelled correctly. */
const SUFFICIENT_MATCH_COUNT = 5;
const MIN_TYPO_KEY_LENGTH = 4;
/** From this length, a key is rarely one typo from an unrelated name. */
const DISTINCTIVE_KEY_LENGTH = 7;
const MAX_PHRASE_WORD_COUNT = 4;
const MIN_PHRASE_KEY_LENGTH = 3;
const POINTS_PER_PHRASE_CHARACTER = 0.3;

/** Adds the places that match `words` to `scores`, trying looser readings while few match. */
export function matchQuery(
  index: SearchIndex,
  words: string[],
  focus: LatLng | undefined,
  scores: PlaceScores,
): void {
  const terms: SearchTerm[] = [{ key: toSearchKey(words), focus }];
  const trailingTown = parseTrailingTown(index, words);
  if (trailingTown) terms.push(toTownTerm(trailingTown));
  // `scores` may hold typo matches of another word form, which must not count as exact matches.
  const exactScores: PlaceScores = new Map();
  for (const term of terms) scorePrefixMatches(index, term, exactScores);
  for (const [placeId, score] of exactScores) {
    scores.set(placeId, Math.max(score, scores.get(placeId) ?? score));
  }

  const leadingTown = scores.size === 0 && parseLeadingTown(index, words);
  if (leadingTown) scorePrefixMatches(index, toTownTerm(leadingTown), scores);

  const minKeyLength =
    exactScores.size < SUFFICIENT_MATCH_COUNT ? MIN_TYPO_KEY_LENGTH : DISTINCTIVE_KEY_LENGTH;
  for (const term of terms) {
    if (term.key.length >= minKeyLength) scoreTypoMatches(index, term, scores);
  }
}

/** Adds the places that some part of `words` names, as in "Flat 4, Sai Residency, Wakad, Pune". */
export function matchPhrases(
  index: SearchIndex,
  words: string[],
  focus: LatLng | undefined,
  scores: PlaceScores,
): void {
  const trailingTown = parseTrailingTown(index, words);
  const phraseWords = trailingTown?.words ?? words;
  const center = trailingTown?.town ?? focus;

  // Part of a query and part of a name is weak evidence, which only a nearby place may rely on.
  const nearbyScope = { focus: center, radiusKm: TOWN_RADIUS_KM };
  scorePhrases(index, phraseWords, { ...nearbyScope, requiredMatch: 'nameStart' }, scores);
  if (!trailingTown || scores.size === 0) {
    scorePhrases(index, words, { focus: center, requiredMatch: 'wholeName' }, scores);
  }
}

function scorePhrases(
  index: SearchIndex,
  words: string[],
  scope: Omit<SearchTerm, 'key'>,
  scores: PlaceScores,
): void {
  for (let start = 0; start < words.length; start++) {
    const maxEnd = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    for (let end = start + 1; end <= maxEnd; end++) {
      const key = toSearchKey(words.slice(start, end));
      const extraPoints = key.length * POINTS_PER_PHRASE_CHARACTER;
      const term = { ...scope, key, extraPoints };
      if (key.length >= MIN_PHRASE_KEY_LENGTH) scorePrefixMatches(index, term, scores);
      if (key.length >= DISTINCTIVE_KEY_LENGTH) scoreTypoMatches(index, term, scores);
    }
  }
}

function toTownTerm({ town, words }: TownQualifier): SearchTerm {
  return { key: toSearchKey(words), focus: town, radiusKm: TOWN_RADIUS_KM };
}
