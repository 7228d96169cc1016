import { forEachInBatches } from '../batches';
import type { Place } from '../place';
import { listWordForms, toSearchKey } from './normalization';

export const KEY_TERMINATOR_CODE = 0;
export const NAME_START_FLAG = 1;
export const ALIAS_FLAG = 2;

const KEY_TERMINATOR = String.fromCharCode(KEY_TERMINATOR_CODE);
const BUCKET_PREFIX_LENGTH = 3;
const BUCKETS_PER_BATCH = 4;

/**
 * A suffix array over words: one entry for each word of each name, holding the name's key from that
 * word on. Entries are sorted by key, so all that start with a prefix form one range.
 */
export interface NameIndex {
  /** Every name's key, each followed by the terminator. */
  keyText: string;
  keyOffsets: Uint32Array;
  placeIds: Uint32Array;
  flags: Uint8Array;
}

export async function buildNameIndex(places: readonly Place[]): Promise<NameIndex> {
  const { keyText, keyOffsets, placeIds, flags } = await collectEntries(places);
  const order = await sortEntries(keyText, keyOffsets);
  const names = {
    keyText,
    keyOffsets: new Uint32Array(order.length),
    placeIds: new Uint32Array(order.length),
    flags: new Uint8Array(order.length),
  };
  await forEachInBatches(order, (unsortedEntry, entry) => {
    names.keyOffsets[entry] = keyOffsets[unsortedEntry]!;
    names.placeIds[entry] = placeIds[unsortedEntry]!;
    names.flags[entry] = flags[unsortedEntry]!;
  });
  return names;
}

async function collectEntries(places: readonly Place[]) {
  const keys: string[] = [];
  const keyOffsets: number[] = [];
  const placeIds: number[] = [];
  const flags: number[] = [];
  let textLength = 0;

  function addName(words: string[], placeId: number, nameFlags: number): void {
    words.forEach((word, wordIndex) => {
      keyOffsets.push(textLength);
      placeIds.push(placeId);
      flags.push(nameFlags | (wordIndex === 0 ? NAME_START_FLAG : 0));
      textLength += word.length;
    });
    keys.push(toSearchKey(words));
    textLength += 1;
  }

  await forEachInBatches(places, ({ label, hindiLabel = '', aliases }, placeId) => {
    for (const words of [label, hindiLabel].flatMap(listWordForms)) addName(words, placeId, 0);
    for (const words of aliases.flatMap(listWordForms)) addName(words, placeId, ALIAS_FLAG);
  });
  const keyText = [...keys, ''].join(KEY_TERMINATOR);
  return { keyText, keyOffsets, placeIds, flags };
}

/** Sorts one bucket of keys at a time, because a single sort would block requests. */
async function sortEntries(keyText: string, keyOffsets: number[]): Promise<Uint32Array> {
  function compareEntries(first: number, second: number): number {
    for (let depth = 0; ; depth++) {
      const code = keyText.charCodeAt(keyOffsets[first]! + depth);
      const difference = code - keyText.charCodeAt(keyOffsets[second]! + depth);
      if (difference !== 0 || code === KEY_TERMINATOR_CODE) return difference;
    }
  }

  const buckets = new Map<string, number[]>();
  await forEachInBatches(keyOffsets, (offset, entry) => {
    const keyEnd = keyText.indexOf(KEY_TERMINATOR, offset);
    const prefix = keyText.slice(offset, Math.min(keyEnd, offset + BUCKET_PREFIX_LENGTH));
    const bucket = buckets.get(prefix);
    if (bucket) bucket.push(entry);
    else buckets.set(prefix, [entry]);
  });

  const order = new Uint32Array(keyOffsets.length);
  let sortedCount = 0;
  function appendBucket(prefix: string): void {
    const bucket = buckets.get(prefix)!.sort(compareEntries);
    order.set(bucket, sortedCount);
    sortedCount += bucket.length;
  }
  await forEachInBatches([...buckets.keys()].sort(), appendBucket, BUCKETS_PER_BATCH);
  return order;
}
