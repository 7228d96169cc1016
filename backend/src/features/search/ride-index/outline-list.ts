import { FlagTable, type FlagQuery } from './flag-table';
import { getFlagCount, type FootprintScale } from './footprint-flags';
import { writeFootprint } from './footprint-writing';
import { Outline } from './outline';
import { getOutlineWordCount, HEADER } from './outline-format';

const GROWTH_FACTOR = 1.125;

/** Outlines packed into one array, so that the garbage collector has no object per ride. */
export class OutlineList {
  private words = new Uint16Array(0);
  private wordCount = 0;
  private readonly offsets: number[] = [];
  private readonly footprints: FlagTable;

  constructor(readonly scale: FootprintScale) {
    this.footprints = new FlagTable(getFlagCount(scale));
  }

  get byteLength(): number {
    const offsetByteCount = this.offsets.length * Float64Array.BYTES_PER_ELEMENT;
    return this.words.byteLength + this.footprints.byteLength + offsetByteCount;
  }

  /** `bytes` holds any number of whole outlines. */
  appendOutlines(bytes: Uint8Array): void {
    const newWordCount = this.wordCount + bytes.length / Uint16Array.BYTES_PER_ELEMENT;
    if (newWordCount > this.words.length) {
      const words = new Uint16Array(
        Math.max(newWordCount, Math.ceil(this.wordCount * GROWTH_FACTOR)),
      );
      words.set(this.words);
      this.words = words;
    }
    new Uint8Array(this.words.buffer).set(bytes, this.wordCount * Uint16Array.BYTES_PER_ELEMENT);

    const firstNewIndex = this.offsets.length;
    while (this.wordCount < newWordCount) {
      this.offsets.push(this.wordCount);
      this.wordCount += getOutlineWordCount(this.words[this.wordCount + HEADER.vertexCount]!);
    }
    this.footprints.ensureCapacity(this.offsets.length);
    for (let index = firstNewIndex; index < this.offsets.length; index++) {
      writeFootprint(this.footprints, index, this.words, this.offsets[index]!, this.scale);
    }
  }

  /** `footprintQuery` must be for this list's `scale`. */
  findOutlines(footprintQuery: FlagQuery): Outline[] {
    return this.footprints
      .findItemIndexes(footprintQuery)
      .map((index) => new Outline(this.words, this.offsets[index]!));
  }
}
