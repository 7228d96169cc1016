import { getBounds, INDIA_BOUNDS, isInBounds, type LatLng } from '@ekraah/core/geometry';
import type { ImportedPlace } from '../places';
import { NumberList, type Road } from '../routing';
import type { NodeTable } from './node-table';
import { getMemberIds, type OsmRelation, type OsmWay, type Tags } from './pbf/elements';
import { parsePlace, type PlaceDetails } from './tags/places';

/** A street gives one place in each cell of this size, about 2 km, that it passes. */
const STREET_CELL_DEGREES = 0.02;
const OUTLINE_SAMPLE_COUNT = 16;

/** A place that lies at the centre of some nodes whose positions are not known yet. */
interface PendingPlace {
  details: PlaceDetails;
  nodeIds: number[];
  canStop: boolean;
}

/** Gathers named places from a stream of elements. */
export class PlaceCollector {
  readonly nodeIds = new NumberList(Float64Array);
  private readonly nodePlaces: ImportedPlace[] = [];
  private readonly areas: PendingPlace[] = [];
  private readonly streets: PendingPlace[] = [];
  private readonly areasByOutlineWayId = new Map<number, PendingPlace[]>();

  /** Whether a relation needs the ways to be read again, through `addOutlineWay`. */
  get needsOutlineWays(): boolean {
    return this.areasByOutlineWayId.size > 0;
  }

  addNode(position: LatLng, tags: Tags): void {
    const details = parsePlace(tags);
    if (!details || !isInBounds(position, INDIA_BOUNDS)) return;
    this.nodePlaces.push({ ...details, ...position, canStop: true });
  }

  addStreet({ refs, tags = {} }: OsmWay, { isRoundabout, canStop, isRestricted }: Road): void {
    const details = parsePlace(tags, isRoundabout ? 'junction' : 'street');
    if (!details) return;
    const street = { details, nodeIds: [], canStop: canStop && !isRestricted };
    const middleIndex = Math.floor(refs.length / 2);
    this.addNodeIds(street, refs.slice(middleIndex, middleIndex + 1));
    this.streets.push(street);
  }

  addArea({ refs, tags = {} }: OsmWay): void {
    const area = this.createArea(tags);
    if (area) this.addNodeIds(area, refs);
  }

  addRelation(relation: OsmRelation): void {
    const { tags = {} } = relation;
    const isArea = tags.type === 'multipolygon' || tags.type === 'boundary';
    // A town's own node marks its centre better than the middle of its boundary does.
    const area = isArea && tags.place === undefined ? this.createArea(tags) : null;
    if (!area) return;
    for (const wayId of getMemberIds(relation, 'way', 'outer')) {
      this.areasByOutlineWayId.set(wayId, [...(this.areasByOutlineWayId.get(wayId) ?? []), area]);
    }
  }

  addOutlineWay({ id, refs }: OsmWay): void {
    for (const area of this.areasByOutlineWayId.get(id) ?? []) this.addNodeIds(area, refs);
  }

  buildPlaces(nodes: NodeTable): ImportedPlace[] {
    const streetsByCell = new Map<string, ImportedPlace>();
    for (const street of this.streets.flatMap((pending) => locatePlace(pending, nodes))) {
      const cell = [street.lat, street.lng].map((value) => Math.floor(value / STREET_CELL_DEGREES));
      const key = `${street.label.toLowerCase()} ${cell.join()}`;
      if (!streetsByCell.get(key)?.canStop) streetsByCell.set(key, street);
    }
    const areas = this.areas.flatMap((pending) => locatePlace(pending, nodes));
    return [...this.nodePlaces, ...areas, ...streetsByCell.values()];
  }

  private createArea(tags: Tags): PendingPlace | null {
    const details = parsePlace(tags);
    if (!details) return null;
    const area = { details, nodeIds: [], canStop: true };
    this.areas.push(area);
    return area;
  }

  private addNodeIds(place: PendingPlace, nodeIds: number[]): void {
    const stride = Math.ceil(nodeIds.length / OUTLINE_SAMPLE_COUNT);
    for (let index = 0; index < nodeIds.length; index += stride) {
      place.nodeIds.push(nodeIds[index]!);
      this.nodeIds.push(nodeIds[index]!);
    }
  }
}

function locatePlace({ details, nodeIds, canStop }: PendingPlace, nodes: NodeTable) {
  const positions = nodeIds.flatMap((id) => nodes.getPosition(id) ?? []);
  if (positions.length === 0) return [];
  const { south, west, north, east } = getBounds(positions);
  return [{ ...details, lat: (south + north) / 2, lng: (west + east) / 2, canStop }];
}
