import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@ekraah/core/time';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import { defineServerState, type Context } from '../../../lib/context';
import {
  getBucketRange,
  getFootprintScale,
  listBucketRanges,
  type BucketRange,
  type TimeWindow,
} from './bucket-ranges';
import { CITY_SCALE } from './footprint-flags';
import { encodeOutline } from './outline-encoding';
import { OutlineList } from './outline-list';
import {
  loadBucketOutlines,
  MAX_CHANGE_COUNT,
  readCurrentSnapshot,
  type OutlineChanges,
} from './outline-queries';

const MAX_CACHE_BYTES = 640 * 1024 * 1024;
const MAX_BUCKET_COUNT = 20_000;
const PRELOADED_MS = 2 * DAY_MS;

// Frees the buckets of past days, and sheds the outlines of cancelled and edited rides.
const BUCKET_TTL_MS = DAY_MS;

interface Bucket {
  outlines: OutlineList;
  loading: Promise<void>;
}

/**
 * This process's cache of ride outlines. It may hold outlines that no longer apply, because each
 * candidate is checked against the database. It must never lack one: a cached bucket holds every
 * ride that `snapshot` could see, and each search reads the changes since then.
 */
class RideIndex {
  private snapshot = '';
  private readonly buckets = new LRUCache<string, Bucket>({
    max: MAX_BUCKET_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (bucket) => Math.max(1, bucket.outlines.byteLength),
    ttl: BUCKET_TTL_MS,
    ttlAutopurge: true,
    noUpdateTTL: true,
  });

  constructor(private readonly pool: Pool) {}

  resetCache(snapshot: string): void {
    this.buckets.clear();
    this.snapshot = snapshot;
  }

  /** The outlines of at least every ride that `snapshot` could see under way during `window`. */
  async readWindow(window: TimeWindow): Promise<{ buckets: OutlineList[]; snapshot: string }> {
    // Read before waiting, since a bucket that is evicted meanwhile receives no further changes.
    const { snapshot } = this;
    const buckets: Bucket[] = [];
    const missingRanges: BucketRange[] = [];
    for (const range of listBucketRanges(window)) {
      const bucket = this.buckets.get(range.key);
      if (bucket) buckets.push(bucket);
      else missingRanges.push(range);
    }
    if (missingRanges.length > 0) buckets.push(...this.startLoading(missingRanges));
    await Promise.all(buckets.map((bucket) => bucket.loading));
    const outlineLists = buckets.map((bucket) => bucket.outlines);
    return { buckets: outlineLists.filter((outlines) => outlines.byteLength > 0), snapshot };
  }

  /** Returns the changed outlines, or null if there were too many and the caller must start again. */
  applyChanges(since: string, { snapshot, changedRides }: OutlineChanges): OutlineList | null {
    // Concurrent searches read the same changes, and only the first to return stores them.
    const isFirstReader = this.snapshot === since;
    if (changedRides.length > MAX_CHANGE_COUNT) {
      if (isFirstReader) this.resetCache(snapshot);
      return null;
    }

    const changedOutlines = new OutlineList(CITY_SCALE);
    for (const { durationClass, source } of changedRides) {
      const bytes = encodeOutline(source);
      changedOutlines.appendOutlines(bytes);
      const { key } = getBucketRange(durationClass, new Date(source.departAt).getTime());
      const bucket = this.buckets.peek(key);
      if (isFirstReader && bucket) this.appendToBucket(key, bucket.outlines, bytes);
    }
    if (isFirstReader) this.snapshot = snapshot;
    return changedOutlines;
  }

  /** Caches each bucket before it has loaded, so that it receives the changes made meanwhile. */
  private startLoading(ranges: BucketRange[]): Bucket[] {
    let pendingOutlines = loadBucketOutlines(this.pool, ranges);
    return ranges.map(({ key, durationClass }, index) => {
      const outlines = new OutlineList(getFootprintScale(durationClass));
      // Indexing a bucket takes milliseconds, so other requests run before each one.
      pendingOutlines = pendingOutlines.then((bytesByRange) => setImmediate(bytesByRange));
      const loading = pendingOutlines.then(
        (bytesByRange) => this.appendToBucket(key, outlines, bytesByRange[index]!),
        (error: unknown) => {
          this.buckets.delete(key);
          throw error;
        },
      );
      const bucket = { outlines, loading };
      this.buckets.set(key, bucket);
      return bucket;
    });
  }

  private appendToBucket(key: string, outlines: OutlineList, bytes: Uint8Array): void {
    outlines.appendOutlines(bytes);
    // The cache measures a value only when it is replaced.
    const bucket = this.buckets.peek(key);
    if (bucket) this.buckets.set(key, { ...bucket });
  }
}

export const getRideIndex = defineServerState(({ pool }) => new RideIndex(pool));

export async function resetRideIndex(context: Context): Promise<void> {
  getRideIndex(context).resetCache(await readCurrentSnapshot(context.pool));
}

/** Loads the days that most searches ask for, so that the first ones are as fast as the rest. */
export async function startRideIndex(context: Context): Promise<void> {
  await resetRideIndex(context);
  const startMs = context.clock.now().getTime();
  await getRideIndex(context).readWindow({ startMs, endMs: startMs + PRELOADED_MS });
}
