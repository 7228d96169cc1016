import {
  createPath,
  getKmPerDegreeLng,
  getNearestFraction,
  KM_PER_DEGREE,
  type LatLng,
  type Path,
} from '@ekraah/core/geometry';
import { METRES_PER_KM } from '@ekraah/core/matching';
import { SECOND_MS } from '@ekraah/core/time';
import {
  CELLS_PER_DEGREE,
  getOutlineWordCount,
  HEADER,
  MAX_WORD,
  RIDE_ID_BYTE_COUNT,
  VERTEX,
  VERTEX_WORD_COUNT,
  WORD_RANGE,
} from './outline-format';

/** Positions on an outline, as fractional vertex indexes. Empty if `start` is after `end`. */
export interface Interval {
  start: number;
  end: number;
}

export function readDepartSeconds(words: Uint16Array, offset: number): number {
  return (
    words[offset + HEADER.departSecondsHigh]! * WORD_RANGE +
    words[offset + HEADER.departSecondsLow]!
  );
}

/** Reads the outline that starts at `offset` in `words`, without unpacking it. */
export class Outline {
  constructor(
    private readonly words: Uint16Array,
    private readonly offset: number,
  ) {}

  get preferenceCode(): number {
    return this.readHeader(HEADER.preferenceCode);
  }

  get errorKm(): number {
    return this.readHeader(HEADER.errorMetres) / METRES_PER_KM;
  }

  /** The most that `getTimeMs` differs from a quote: ticks, departure and quote are all rounded. */
  get errorMs(): number {
    return (this.readHeader(HEADER.secondsPerTick) + 1) * SECOND_MS;
  }

  get minSegmentKm(): number {
    return this.readHeader(HEADER.minSegmentMetres) / METRES_PER_KM;
  }

  readRideId(): string {
    const byteOffset = this.words.byteOffset + this.offset * this.words.BYTES_PER_ELEMENT;
    return Buffer.from(this.words.buffer, byteOffset, RIDE_ID_BYTE_COUNT)
      .toString('hex')
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  getGapKm(point: LatLng): number {
    const { words } = this;
    const { originX, originY, scaleX, scaleY } = this.getPlanarFrame(point);
    const lastOffset = this.getVertexOffset(this.readHeader(HEADER.vertexCount) - 1);
    let minSquaredKm = Infinity;
    for (let start = this.getVertexOffset(0); start < lastOffset; start += VERTEX_WORD_COUNT) {
      const end = start + VERTEX_WORD_COUNT;
      const startX = originX + words[start + VERTEX.x]! * scaleX;
      const startY = originY + words[start + VERTEX.y]! * scaleY;
      const deltaX = originX + words[end + VERTEX.x]! * scaleX - startX;
      const deltaY = originY + words[end + VERTEX.y]! * scaleY - startY;
      const fraction = getNearestFraction(startX, startY, deltaX, deltaY);
      const squaredKm = (startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2;
      if (squaredKm < minSquaredKm) minSquaredKm = squaredKm;
    }
    return Math.sqrt(minSquaredKm);
  }

  /** From the first to the last position within `radiusKm` of `point`. */
  findIntervalNear(point: LatLng, radiusKm: number): Interval {
    const { words } = this;
    const { originX, originY, scaleX, scaleY } = this.getPlanarFrame(point);
    const segmentCount = this.readHeader(HEADER.vertexCount) - 1;
    const interval = { start: Infinity, end: -Infinity };
    for (let index = 0; index < segmentCount; index++) {
      const start = this.getVertexOffset(index);
      const end = start + VERTEX_WORD_COUNT;
      const startX = originX + words[start + VERTEX.x]! * scaleX;
      const startY = originY + words[start + VERTEX.y]! * scaleY;
      const deltaX = originX + words[end + VERTEX.x]! * scaleX - startX;
      const deltaY = originY + words[end + VERTEX.y]! * scaleY - startY;

      // Solves |start + fraction * delta| = radius. A segment of no length is treated as tiny.
      const squaredLength = deltaX * deltaX + deltaY * deltaY || Number.EPSILON;
      const middle = -(startX * deltaX + startY * deltaY) / squaredLength;
      const startExcess = startX * startX + startY * startY - radiusKm * radiusKm;
      const squaredHalfChord = middle * middle - startExcess / squaredLength;
      if (squaredHalfChord < 0) continue;
      const entry = Math.max(0, middle - Math.sqrt(squaredHalfChord));
      const exit = Math.min(1, middle + Math.sqrt(squaredHalfChord));
      if (entry > exit) continue;
      interval.start = Math.min(interval.start, index + entry);
      interval.end = index + exit;
    }
    return interval;
  }

  getTimeMs(position: number): number {
    const ticks = this.interpolateField(position, VERTEX.ticks);
    const departSeconds = readDepartSeconds(this.words, this.offset);
    return (departSeconds + ticks * this.readHeader(HEADER.secondsPerTick)) * SECOND_MS;
  }

  getPoint(position: number): LatLng {
    return {
      lat: this.toDegrees(this.interpolateField(position, VERTEX.y), HEADER.south, HEADER.north),
      lng: this.toDegrees(this.interpolateField(position, VERTEX.x), HEADER.west, HEADER.east),
    };
  }

  toPath(): Path {
    const points = [];
    for (let index = 0; index < this.readHeader(HEADER.vertexCount); index++) {
      points.push(this.getPoint(index));
    }
    return createPath(points);
  }

  /** Converts vertex words to planar kilometres, with `point` at (0, 0). */
  private getPlanarFrame(point: LatLng) {
    const kmPerCellX = getKmPerDegreeLng(point.lat) / CELLS_PER_DEGREE;
    const kmPerCellY = KM_PER_DEGREE / CELLS_PER_DEGREE;
    const west = this.readHeader(HEADER.west);
    const south = this.readHeader(HEADER.south);
    return {
      originX: (west - point.lng * CELLS_PER_DEGREE) * kmPerCellX,
      originY: (south - point.lat * CELLS_PER_DEGREE) * kmPerCellY,
      scaleX: ((this.readHeader(HEADER.east) - west) * kmPerCellX) / MAX_WORD,
      scaleY: ((this.readHeader(HEADER.north) - south) * kmPerCellY) / MAX_WORD,
    };
  }

  private toDegrees(word: number, minField: number, maxField: number): number {
    const minCell = this.readHeader(minField);
    return (minCell + ((this.readHeader(maxField) - minCell) * word) / MAX_WORD) / CELLS_PER_DEGREE;
  }

  private interpolateField(position: number, field: number): number {
    const index = Math.min(Math.floor(position), this.readHeader(HEADER.vertexCount) - 2);
    const startWord = this.words[this.getVertexOffset(index) + field]!;
    const endWord = this.words[this.getVertexOffset(index + 1) + field]!;
    return startWord + (position - index) * (endWord - startWord);
  }

  private getVertexOffset(index: number): number {
    return this.offset + getOutlineWordCount(index);
  }

  private readHeader(field: number): number {
    return this.words[this.offset + field]!;
  }
}
