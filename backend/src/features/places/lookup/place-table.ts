import { PLACE_KINDS, type PlaceKind } from '@ekraah/core/api/places';
import {
  getBoundsAround,
  getKmPerDegreeLng,
  KM_PER_DEGREE,
  type Bounds,
  type LatLng,
} from '@ekraah/core/geometry';
import KDBush from 'kdbush';
import { forEachInBatches } from '../batches';
import type { Place } from '../place';

// PostgreSQL text cannot hold NUL, so no name contains it.
const FIELD_SEPARATOR = '\0';

export interface Neighbor {
  placeId: number;
  distanceKm: number;
}

/** Places in columns, with a spatial index. A place's id is its index in the source list. */
export class PlaceTable {
  readonly lats: Float64Array;
  readonly lngs: Float64Array;
  readonly populations: Uint32Array;
  private readonly kindCodes: Uint8Array;
  private readonly stopFlags: Uint8Array;
  /** Every text field of every place, so that a large import adds no objects to the heap. */
  private text = '';
  private readonly textOffsets: Uint32Array;
  private readonly spatialIndex: KDBush;
  private readonly boardingPointIds = new Map<string, number[]>();

  private constructor(size: number) {
    this.lats = new Float64Array(size);
    this.lngs = new Float64Array(size);
    this.populations = new Uint32Array(size);
    this.kindCodes = new Uint8Array(size);
    this.stopFlags = new Uint8Array(size);
    this.textOffsets = new Uint32Array(size + 1);
    this.spatialIndex = new KDBush(size);
  }

  static create(places: readonly Place[]): PlaceTable {
    const table = new PlaceTable(places.length);
    places.forEach((place, placeId) => table.storePlace(place, placeId));
    table.spatialIndex.finish();
    return table;
  }

  static async createInBatches(places: readonly Place[]): Promise<PlaceTable> {
    const table = new PlaceTable(places.length);
    await forEachInBatches(places, (place, placeId) => table.storePlace(place, placeId));
    table.spatialIndex.finish();
    return table;
  }

  get size(): number {
    return this.lats.length;
  }

  getPosition(placeId: number): LatLng {
    return { lat: this.lats[placeId]!, lng: this.lngs[placeId]! };
  }

  getKind(placeId: number): PlaceKind {
    return PLACE_KINDS[this.kindCodes[placeId]!]!;
  }

  canStopAt(placeId: number): boolean {
    return this.stopFlags[placeId] === 1;
  }

  getLabel(placeId: number): string {
    const start = this.textOffsets[placeId]!;
    return this.text.slice(start, this.text.indexOf(FIELD_SEPARATOR, start));
  }

  getPlace(placeId: number): Place {
    const [label = '', hindiLabel, area, ...aliases] = this.text
      .slice(this.textOffsets[placeId], this.textOffsets[placeId + 1])
      .split(FIELD_SEPARATOR);
    return {
      lat: this.lats[placeId]!,
      lng: this.lngs[placeId]!,
      kind: this.getKind(placeId),
      label,
      hindiLabel: hindiLabel === '' ? undefined : hindiLabel,
      area: area === '' ? undefined : area,
      aliases,
      population: this.populations[placeId],
      canStop: this.canStopAt(placeId),
    };
  }

  /** The boarding points of every town that is labelled `townLabel`. */
  getBoardingPointIds(townLabel: string): readonly number[] {
    return this.boardingPointIds.get(townLabel) ?? [];
  }

  findInBounds({ south, west, north, east }: Bounds): number[] {
    return this.spatialIndex.range(west, south, east, north);
  }

  /** Places within `radiusKm` of `point`, in no particular order. */
  findWithin({ lat, lng }: LatLng, radiusKm: number): Neighbor[] {
    const kmPerDegreeLng = getKmPerDegreeLng(lat);
    const placeIds = this.findInBounds(getBoundsAround({ lat, lng }, radiusKm));
    const neighbors = [];
    for (const placeId of placeIds) {
      const eastKm = (this.lngs[placeId]! - lng) * kmPerDegreeLng;
      const northKm = (this.lats[placeId]! - lat) * KM_PER_DEGREE;
      const distanceKm = Math.sqrt(eastKm ** 2 + northKm ** 2);
      if (distanceKm <= radiusKm) neighbors.push({ placeId, distanceKm });
    }
    return neighbors;
  }

  private storePlace(place: Place, placeId: number): void {
    const { lat, lng, label, hindiLabel, area, aliases, boardingTown } = place;
    const record = [label, hindiLabel, area, ...aliases].join(FIELD_SEPARATOR);
    this.lats[placeId] = lat;
    this.lngs[placeId] = lng;
    this.populations[placeId] = place.population ?? 0;
    this.kindCodes[placeId] = PLACE_KINDS.indexOf(place.kind);
    this.stopFlags[placeId] = Number(place.canStop);
    this.text += record;
    this.textOffsets[placeId + 1] = this.text.length;
    this.spatialIndex.add(lng, lat);
    if (boardingTown) {
      this.boardingPointIds.set(boardingTown, [...this.getBoardingPointIds(boardingTown), placeId]);
    }
  }
}
