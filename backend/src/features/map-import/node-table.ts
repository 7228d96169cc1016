import { INDIA_BOUNDS, isInBounds, type LatLng } from '@ekraah/core/geometry';
import { UNITS_PER_DEGREE } from '../routing';

/** The positions of the nodes that roads and places use. It takes 16 bytes for each. */
export class NodeTable {
  readonly lats: Int32Array;
  readonly lngs: Int32Array;
  private readonly sortedIds: Float64Array;

  constructor(...idLists: Float64Array[]) {
    const ids = new Float64Array(idLists.reduce((length, list) => length + list.length, 0));
    let offset = 0;
    for (const list of idLists) {
      ids.set(list, offset);
      offset += list.length;
    }
    ids.sort();

    let uniqueCount = 0;
    for (const id of ids) {
      if (id !== ids[uniqueCount - 1]) ids[uniqueCount++] = id;
    }
    this.sortedIds = ids.subarray(0, uniqueCount);
    this.lats = new Int32Array(uniqueCount);
    this.lngs = new Int32Array(uniqueCount);
  }

  findIndex(id: number): number | undefined {
    let low = 0;
    let high = this.sortedIds.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.sortedIds[middle]! < id) low = middle + 1;
      else high = middle;
    }
    return this.sortedIds[low] === id ? low : undefined;
  }

  /** Ignores a node that nothing uses, or that lies outside the service area. */
  setPosition(id: number, position: LatLng): void {
    const index = this.findIndex(id);
    if (index === undefined || !isInBounds(position, INDIA_BOUNDS)) return;
    this.lats[index] = Math.round(position.lat * UNITS_PER_DEGREE);
    this.lngs[index] = Math.round(position.lng * UNITS_PER_DEGREE);
  }

  /** Returns null for a node that the file does not hold. */
  getPosition(id: number): LatLng | null {
    const index = this.findIndex(id);
    if (index === undefined || this.lats[index] === 0) return null;
    return { lat: this.lats[index]! / UNITS_PER_DEGREE, lng: this.lngs[index]! / UNITS_PER_DEGREE };
  }
}
