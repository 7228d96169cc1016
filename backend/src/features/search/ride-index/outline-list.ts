import type { LatLng } from '@ekraah/core/geometry';
import { SECOND_MS } from '@ekraah/core/time';
import { Outline, readDepartSeconds } from './outline';
import { getOutlineWordCount, HEADER } from './outline-format';
import { getTileBlock, intersectsBlock, MASK_ROW_COUNT, writeMask } from './tile-masks';

const GROWTH_FACTOR = 1.25;

export interface TimeWindow {
  startMs: number;
  endMs: number;
}

/** Selects rides that are under way during `window`, and may pass within `radiusKm` of both ends. */
export interface OutlineFilter {
  window: TimeWindow;
  from: LatLng;
  to: LatLng;
  radiusKm: number;
}

/** Outlines packed into one array, so that the garbage collector has no object per ride. */
export class OutlineList {
  private words: Uint16Array = new Uint16Array(0);
  private masks: Uint16Array = new Uint16Array(0);
  private readonly offsets: number[] = [];
  private wordCount = 0;

  get byteLength(): number {
    const offsetByteCount = this.offsets.length * Float64Array.BYTES_PER_ELEMENT;
    return this.words.byteLength + this.masks.byteLength + offsetByteCount;
  }

  /** `bytes` holds any number of whole outlines. */
  appendOutlines(bytes: Uint8Array): void {
    const newWordCount = this.wordCount + bytes.length / Uint16Array.BYTES_PER_ELEMENT;
    this.words = ensureCapacity(this.words, newWordCount);
    new Uint8Array(this.words.buffer).set(bytes, this.wordCount * Uint16Array.BYTES_PER_ELEMENT);

    const firstNewIndex = this.offsets.length;
    while (this.wordCount < newWordCount) {
      this.offsets.push(this.wordCount);
      this.wordCount += getOutlineWordCount(this.words[this.wordCount + HEADER.vertexCount]!);
    }
    this.masks = ensureCapacity(this.masks, this.offsets.length * MASK_ROW_COUNT);
    for (let index = firstNewIndex; index < this.offsets.length; index++) {
      writeMask(this.masks, index * MASK_ROW_COUNT, this.words, this.offsets[index]!);
    }
  }

  findOutlines({ window, from, to, radiusKm }: OutlineFilter): Outline[] {
    const { words, masks, offsets } = this;
    const fromBlock = getTileBlock(from, radiusKm);
    const toBlock = getTileBlock(to, radiusKm);
    const outlines = [];
    for (let index = 0; index < offsets.length; index++) {
      const maskOffset = index * MASK_ROW_COUNT;
      if (
        intersectsBlock(masks, maskOffset, fromBlock) &&
        intersectsBlock(masks, maskOffset, toBlock) &&
        isUnderWay(words, offsets[index]!, window)
      ) {
        outlines.push(new Outline(words, offsets[index]!));
      }
    }
    return outlines;
  }
}

function isUnderWay(words: Uint16Array, offset: number, window: TimeWindow): boolean {
  const departSeconds = readDepartSeconds(words, offset);
  const durationSeconds =
    words[offset + HEADER.durationTicks]! * words[offset + HEADER.secondsPerTick]!;
  return (
    departSeconds <= Math.ceil(window.endMs / SECOND_MS) &&
    departSeconds + durationSeconds >= Math.floor(window.startMs / SECOND_MS)
  );
}

function ensureCapacity(array: Uint16Array, minLength: number): Uint16Array {
  if (minLength <= array.length) return array;
  const grownArray = new Uint16Array(Math.max(minLength, Math.ceil(array.length * GROWTH_FACTOR)));
  grownArray.set(array);
  return grownArray;
}
