import { KEY_TERMINATOR_CODE, type NameIndex } from './name-index';

/** The entries in [`start`, `end`), whose keys share their first `depth` characters. */
export interface EntryRange {
  start: number;
  end: number;
  depth: number;
}

/** Binary search for the first index in [`start`, `end`) at which `isBefore` is false. */
export function findPartitionPoint(
  start: number,
  end: number,
  isBefore: (index: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findPrefixRange(names: NameIndex, key: string): EntryRange {
  return narrowRange(names, { start: 0, end: names.placeIds.length, depth: 0 }, key);
}

/** Ranges of the prefixes that are one deletion, insertion, substitution or swap from `key`. */
export function findTypoRanges(names: NameIndex, key: string): EntryRange[] {
  const ranges: EntryRange[] = [];
  let parent = findPrefixRange(names, '');

  for (let index = 0; index < key.length && parent.start < parent.end; index++) {
    const character = key.charAt(index);
    const remainder = key.slice(index + 1);
    // "Sector 62" is another place than "Sector 63", not a misspelling of it.
    if (!/\d/.test(character)) {
      ranges.push(narrowRange(names, parent, remainder));
      ranges.push(narrowRange(names, parent, remainder.charAt(0) + character + remainder.slice(1)));
      for (const child of listChildRanges(names, parent)) {
        ranges.push(narrowRange(names, child, remainder));
        ranges.push(narrowRange(names, child, character + remainder));
      }
    }
    parent = narrowRange(names, parent, character);
  }

  // Several edits can give one prefix, and some give `key` itself or an extension of it.
  const distinctRanges = new Map(
    ranges
      .filter(({ start, end }) => start < end && (start < parent.start || end > parent.end))
      .map((range) => [`${range.start} ${range.depth}`, range]),
  );
  return [...distinctRanges.values()];
}

export function isKeyEnd(names: NameIndex, entry: number, depth: number): boolean {
  return getKeyCode(names, entry, depth) === KEY_TERMINATOR_CODE;
}

function getKeyCode({ keyText, keyOffsets }: NameIndex, entry: number, depth: number): number {
  return keyText.charCodeAt(keyOffsets[entry]! + depth);
}

/** The part of `range` whose keys continue with `text`. */
function narrowRange(names: NameIndex, range: EntryRange, text: string): EntryRange {
  function compareWithText(entry: number): number {
    for (let index = 0; index < text.length; index++) {
      const difference = getKeyCode(names, entry, range.depth + index) - text.charCodeAt(index);
      if (difference !== 0) return difference;
    }
    return 0;
  }

  const depth = range.depth + text.length;
  const start = findPartitionPoint(range.start, range.end, (entry) => compareWithText(entry) < 0);
  if (start === range.end || compareWithText(start) !== 0) return { start, end: start, depth };
  const end = findPartitionPoint(start, range.end, (entry) => compareWithText(entry) === 0);
  return { start, end, depth };
}

/** Splits `range` by the next character of its keys. */
function listChildRanges(names: NameIndex, range: EntryRange): EntryRange[] {
  const children = [];
  let { start } = range;
  while (start < range.end) {
    const code = getKeyCode(names, start, range.depth);
    const end = findPartitionPoint(
      start,
      range.end,
      (entry) => getKeyCode(names, entry, range.depth) === code,
    );
    if (code !== KEY_TERMINATOR_CODE) children.push({ start, end, depth: range.depth + 1 });
    start = end;
  }
  return children;
}
