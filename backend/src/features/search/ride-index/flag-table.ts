const BITS_PER_WORD = 32;
const GROWTH_FACTOR = 1.125;

/** An item passes if it has at least one flag of every clause. */
export type FlagQuery = number[][];

/** A bitmap index. Each flag has a contiguous bit for every item, so one OR tests 32 items. */
export class FlagTable {
  private bitmaps = new Int32Array(0);
  private wordsPerFlag = 0;

  constructor(private readonly flagCount: number) {}

  get byteLength(): number {
    return this.bitmaps.byteLength;
  }

  ensureCapacity(itemCount: number): void {
    const { bitmaps, wordsPerFlag } = this;
    if (itemCount <= wordsPerFlag * BITS_PER_WORD) return;

    this.wordsPerFlag = Math.ceil(
      Math.max(itemCount / BITS_PER_WORD, wordsPerFlag * GROWTH_FACTOR),
    );
    this.bitmaps = new Int32Array(this.flagCount * this.wordsPerFlag);
    for (let flag = 0; flag * wordsPerFlag < bitmaps.length; flag++) {
      const bitmap = bitmaps.subarray(flag * wordsPerFlag, (flag + 1) * wordsPerFlag);
      this.bitmaps.set(bitmap, flag * this.wordsPerFlag);
    }
  }

  setFlag(itemIndex: number, flag: number): void {
    const word = Math.floor(itemIndex / BITS_PER_WORD);
    this.bitmaps[flag * this.wordsPerFlag + word]! |= 1 << (itemIndex % BITS_PER_WORD);
  }

  findItemIndexes(query: FlagQuery): number[] {
    const { bitmaps, wordsPerFlag } = this;
    const itemIndexes = [];
    for (let word = 0; word < wordsPerFlag; word++) {
      let passingBits = ~0;
      for (const flags of query) {
        let clauseBits = 0;
        for (const flag of flags) clauseBits |= bitmaps[flag * wordsPerFlag + word]!;
        passingBits &= clauseBits;
        if (passingBits === 0) break;
      }
      while (passingBits !== 0) {
        const bitIndex = BITS_PER_WORD - 1 - Math.clz32(passingBits);
        itemIndexes.push(word * BITS_PER_WORD + bitIndex);
        passingBits ^= 1 << bitIndex;
      }
    }
    return itemIndexes;
  }
}
