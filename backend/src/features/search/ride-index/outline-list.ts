import { getBounds, offsetPoint, type LatLng } from '@ekraah/core/geometry';
import { SECOND_MS } from '@ekraah/core/time';
import { Outline, readDepartSeconds } from './outline';
import { CELLS_PER_DEGREE, getOutlineWordCount, HEADER } from './outline-format';

const GROWTH_FACTOR = 1.25;

export interface TimeWindow {
  startMs: number;
  endMs: number;
}

/** Selects rides that are under way during `window`, with a bounding box near all `points`. */
export interface OutlineFilter {
  window: TimeWindow;
  points: LatLng[];
  radiusKm: number;
}

/** Outlines packed into one array, so that the garbage collector has no object per ride. */
export class OutlineList {
  private words = new Uint16Array(0);
  private wordCount = 0;
  private readonly offsets: number[] = [];

  get byteLength(): number {
    return this.words.byteLength + this.offsets.length * Float64Array.BYTES_PER_ELEMENT;
  }

  /** `bytes` holds any number of whole outlines. */
  appendOutlines(bytes: Uint8Array): void {
    const newWordCount = this.wordCount + bytes.length / this.words.BYTES_PER_ELEMENT;
    if (newWordCount > this.words.length) {
      const capacity = Math.max(newWordCount, Math.ceil(this.wordCount * GROWTH_FACTOR));
      const words = new Uint16Array(capacity);
      words.set(this.words);
      this.words = words;
    }
    new Uint8Array(this.words.buffer).set(bytes, this.wordCount * this.words.BYTES_PER_ELEMENT);
    while (this.wordCount < newWordCount) {
      this.offsets.push(this.wordCount);
      this.wordCount += getOutlineWordCount(this.words[this.wordCount + HEADER.vertexCount]!);
    }
  }

  findOutlines({ window, points, radiusKm }: OutlineFilter): Outline[] {
    const { words } = this;
    const startSeconds = Math.floor(window.startMs / SECOND_MS);
    const endSeconds = Math.ceil(window.endMs / SECOND_MS);
    const northEastCorners = getBounds(
      points.map((point) => offsetPoint(point, radiusKm, radiusKm)),
    );
    const southWestCorners = getBounds(
      points.map((point) => offsetPoint(point, -radiusKm, -radiusKm)),
    );
    const maxSouth = Math.floor(northEastCorners.south * CELLS_PER_DEGREE);
    const maxWest = Math.floor(northEastCorners.west * CELLS_PER_DEGREE);
    const minNorth = Math.floor(southWestCorners.north * CELLS_PER_DEGREE);
    const minEast = Math.floor(southWestCorners.east * CELLS_PER_DEGREE);

    const outlines = [];
    for (const offset of this.offsets) {
      const isNearPoints =
        words[offset + HEADER.south]! <= maxSouth &&
        words[offset + HEADER.west]! <= maxWest &&
        words[offset + HEADER.north]! >= minNorth &&
        words[offset + HEADER.east]! >= minEast;
      if (!isNearPoints) continue;
      const departSeconds = readDepartSeconds(words, offset);
      const durationSeconds =
        words[offset + HEADER.durationTicks]! * words[offset + HEADER.secondsPerTick]!;
      if (departSeconds <= endSeconds && departSeconds + durationSeconds >= startSeconds) {
        outlines.push(new Outline(words, offset));
      }
    }
    return outlines;
  }
}
