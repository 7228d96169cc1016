import {
  getKmPerDegreeLng,
  getNearestFraction,
  KM_PER_DEGREE,
  measurePath,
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

const WHOLE_OUTLINE: Interval = { start: 0, end: MAX_WORD };
const EMPTY_INTERVAL: Interval = { start: Infinity, end: -Infinity };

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

  get seatsOffered(): number {
    return this.readHeader(HEADER.seatsOffered);
  }

  get isSameGender(): boolean {
    return this.readHeader(HEADER.isSameGender) === 1;
  }

  get driverGenderCode(): number {
    return this.readHeader(HEADER.driverGender);
  }

  get driverRatingTenths(): number {
    return this.readHeader(HEADER.driverRatingTenths);
  }

  /** Without hyphens, a form that PostgreSQL accepts. */
  readRideId(): string {
    const byteOffset = this.words.byteOffset + this.offset * this.words.BYTES_PER_ELEMENT;
    return Buffer.from(this.words.buffer, byteOffset, RIDE_ID_BYTE_COUNT).toString('hex');
  }

  /** The distance from `point` to the segments that `interval` touches. */
  getGapKm(point: LatLng, interval = WHOLE_OUTLINE): number {
    const { words } = this;
    const { originX, originY, scaleX, scaleY } = this.getPlanarFrame(point);
    let minSquaredKm = Infinity;
    for (
      let index = this.getSegmentIndex(interval.start);
      index <= this.getSegmentIndex(interval.end);
      index++
    ) {
      const start = this.getVertexOffset(index);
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

  /** From the first to the last position within `radiusKm` of `point`, on the segments of `interval`. */
  findIntervalNear(point: LatLng, radiusKm: number, interval = WHOLE_OUTLINE): Interval {
    const { words } = this;
    const { originX, originY, scaleX, scaleY } = this.getPlanarFrame(point);
    const firstIndex = this.getSegmentIndex(interval.start);
    const lastIndex = this.getSegmentIndex(interval.end);
    let offset = this.getVertexOffset(firstIndex);
    let endX = originX + words[offset + VERTEX.x]! * scaleX;
    let endY = originY + words[offset + VERTEX.y]! * scaleY;
    let start = Infinity;
    let end = -Infinity;

    for (let index = firstIndex; index <= lastIndex; index++) {
      const startX = endX;
      const startY = endY;
      offset += VERTEX_WORD_COUNT;
      endX = originX + words[offset + VERTEX.x]! * scaleX;
      endY = originY + words[offset + VERTEX.y]! * scaleY;
      if (isBeyondRadius(startX, endX, radiusKm) || isBeyondRadius(startY, endY, radiusKm))
        continue;

      // Solves |start + fraction * delta| = radius. A segment of no length is treated as tiny.
      const deltaX = endX - startX;
      const deltaY = endY - startY;
      const squaredLength = deltaX * deltaX + deltaY * deltaY || Number.EPSILON;
      const middle = -(startX * deltaX + startY * deltaY) / squaredLength;
      const startExcess = startX * startX + startY * startY - radiusKm * radiusKm;
      const halfChord = Math.sqrt(middle * middle - startExcess / squaredLength);
      // Both comparisons are false for NaN, when the line misses the circle.
      if (middle - halfChord <= 1 && middle + halfChord >= 0) {
        start = Math.min(start, index + Math.max(0, middle - halfChord));
        end = index + Math.min(1, middle + halfChord);
      }
    }
    return start <= end ? { start, end } : EMPTY_INTERVAL;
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
    const { words } = this;
    const lats = [];
    const lngs = [];
    for (let index = 0; index < this.readHeader(HEADER.vertexCount); index++) {
      const offset = this.getVertexOffset(index);
      lats.push(this.toDegrees(words[offset + VERTEX.y]!, HEADER.south, HEADER.north));
      lngs.push(this.toDegrees(words[offset + VERTEX.x]!, HEADER.west, HEADER.east));
    }
    return measurePath({ lats, lngs });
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
    const index = this.getSegmentIndex(position);
    const startWord = this.words[this.getVertexOffset(index) + field]!;
    const endWord = this.words[this.getVertexOffset(index + 1) + field]!;
    return startWord + (position - index) * (endWord - startWord);
  }

  private getSegmentIndex(position: number): number {
    return Math.min(Math.floor(position), this.readHeader(HEADER.vertexCount) - 2);
  }

  private getVertexOffset(index: number): number {
    return this.offset + getOutlineWordCount(index);
  }

  private readHeader(field: number): number {
    return this.words[this.offset + field]!;
  }
}

/** Whether both ends of a segment are outside the radius on the same side, along one axis. */
function isBeyondRadius(startKm: number, endKm: number, radiusKm: number): boolean {
  return (startKm > radiusKm && endKm > radiusKm) || (startKm < -radiusKm && endKm < -radiusKm);
}
