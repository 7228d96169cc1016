import { PLACE_KINDS, type PlaceKind } from '@ekraah/core/api/places';
import { getKmPerDegreeLng, KM_PER_DEGREE, type Bounds, type LatLng } from '@ekraah/core/geometry';
import KDBush from 'kdbush';
import type { Place } from '../place';

// PostgreSQL text cannot hold NUL, so no name contains it.
const FIELD_SEPARATOR = '\0';

export interface Neighbor {
  placeId: number;
  distanceKm: number;
}

/** Places in columns, with a spatial index. A place's id is its index in the constructor's list. */
export class PlaceTable {
  readonly lats: Float64Array;
  readonly lngs: Float64Array;
  readonly populations: Uint32Array;
  private readonly kindCodes: Uint8Array;
  private readonly stopFlags: Uint8Array;
  /** Every text field of every place, so that a large import adds no objects to the heap. */
  private readonly text: string;
  private readonly textOffsets: Uint32Array;
  private readonly spatialIndex: KDBush;
  private readonly boardingPointIds = new Map<string, number[]>();

  constructor(places: readonly Place[]) {
    this.lats = new Float64Array(places.length);
    this.lngs = new Float64Array(places.length);
    this.populations = new Uint32Array(places.length);
    this.kindCodes = new Uint8Array(places.length);
    this.stopFlags = new Uint8Array(places.length);
    this.textOffsets = new Uint32Array(places.length + 1);
    this.spatialIndex = new KDBush(places.length);

    const records = places.map((place, placeId) => this.storePlace(place, placeId));
    this.text = records.join('');
    this.spatialIndex.finish();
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
    const latSpan = radiusKm / KM_PER_DEGREE;
    const lngSpan = radiusKm / kmPerDegreeLng;
    const placeIds = this.findInBounds({
      south: lat - latSpan,
      west: lng - lngSpan,
      north: lat + latSpan,
      east: lng + lngSpan,
    });
    const neighbors = [];
    for (const placeId of placeIds) {
      const eastKm = (this.lngs[placeId]! - lng) * kmPerDegreeLng;
      const northKm = (this.lats[placeId]! - lat) * KM_PER_DEGREE;
      const distanceKm = Math.sqrt(eastKm ** 2 + northKm ** 2);
      if (distanceKm <= radiusKm) neighbors.push({ placeId, distanceKm });
    }
    return neighbors;
  }

  /** Fills the place's row of each column, and returns its text record. */
  private storePlace(place: Place, placeId: number): string {
    const { lat, lng, label, hindiLabel, area, aliases, boardingTown } = place;
    const record = [label, hindiLabel, area, ...aliases].join(FIELD_SEPARATOR);
    this.lats[placeId] = lat;
    this.lngs[placeId] = lng;
    this.populations[placeId] = place.population ?? 0;
    this.kindCodes[placeId] = PLACE_KINDS.indexOf(place.kind);
    this.stopFlags[placeId] = Number(place.canStop);
    this.textOffsets[placeId + 1] = this.textOffsets[placeId]! + record.length;
    this.spatialIndex.add(lng, lat);
    if (boardingTown) {
      this.boardingPointIds.set(boardingTown, [...this.getBoardingPointIds(boardingTown), placeId]);
    }
    return record;
  }
}
