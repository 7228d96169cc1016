const INITIAL_CAPACITY = 1024;

/** A growable list that stays outside the JavaScript heap, for millions of numbers. */
export class NumberList<Values extends Int32Array | Float32Array | Float64Array> {
  length = 0;
  private values: Values;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const values = new this.ArrayType(this.length * 2);
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  /** The values so far, without copying them. */
  getView(): Values {
    return this.values.subarray(0, this.length) as Values;
  }

  toArray(): Values {
    return this.values.slice(0, this.length) as Values;
  }
}
