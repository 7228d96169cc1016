import type { LatLng } from '@ekraah/core/geometry';
import { findPrefixRange, isKeyEnd } from './entry-ranges';
import { NAME_START_FLAG } from './name-index';
import { toSearchKey } from './normalization';
import type { SearchIndex } from './search-index';

const MAX_WORD_COUNT = 14;
const MAX_AREA_WORD_COUNT = 3;
const MIN_AREA_POPULATION = 50_000;
const COUNTRY_OR_PIN_CODE_PATTERN = /^(india|भारत|\d{6})$/;

export interface Address {
  /** The search words, without a final state, PIN code or country. */
  words: string[];
  state?: string;
}

/** A query read as a place within a town, as in "MG Road, Pune" or "Bombay airport". */
export interface TownQualifier {
  town: LatLng;
  /** The words other than the town's name. */
  words: string[];
}

export function parseAddress(index: SearchIndex, queryWords: string[]): Address {
  // An address ends with its most findable parts.
  const words = queryWords.slice(-MAX_WORD_COUNT);
  while (words.length > 1 && COUNTRY_OR_PIN_CODE_PATTERN.test(words.at(-1)!)) words.pop();

  for (const wordCount of listAreaWordCounts(words)) {
    const state = index.statesByKey.get(toSearchKey(words.slice(-wordCount)));
    if (state) return { words: words.slice(0, -wordCount), state };
  }
  return { words };
}

export function parseTrailingTown(index: SearchIndex, words: string[]): TownQualifier | undefined {
  for (const wordCount of listAreaWordCounts(words)) {
    const town = findTown(index, words.slice(-wordCount));
    if (town) return { town, words: words.slice(0, -wordCount) };
  }
  return undefined;
}

export function parseLeadingTown(index: SearchIndex, words: string[]): TownQualifier | undefined {
  for (const wordCount of listAreaWordCounts(words)) {
    const town = findTown(index, words.slice(0, wordCount));
    if (town) return { town, words: words.slice(wordCount) };
  }
  return undefined;
}

/** The lengths that an area's name may have while leaving a word for the place, longest first. */
function listAreaWordCounts(words: string[]): number[] {
  const maxCount = Math.min(MAX_AREA_WORD_COUNT, words.length - 1);
  return Array.from({ length: maxCount }, (_value, index) => maxCount - index);
}

/** The position of the largest bundled town that has exactly this name. */
function findTown(
  { names, table, bundledCount }: SearchIndex,
  words: string[],
): LatLng | undefined {
  const { start, end, depth } = findPrefixRange(names, toSearchKey(words));
  let position: LatLng | undefined;
  let maxPopulation = MIN_AREA_POPULATION;

  // Whole keys sort first in a range, and among them the bundled places do.
  for (let entry = start; entry < end && isKeyEnd(names, entry, depth); entry++) {
    const placeId = names.placeIds[entry]!;
    if (placeId >= bundledCount) break;
    if (names.flags[entry]! & NAME_START_FLAG && table.populations[placeId]! > maxPopulation) {
      maxPopulation = table.populations[placeId]!;
      position = table.getPosition(placeId);
    }
  }
  return position;
}
