import {
  createPath,
  getBearingDegrees,
  getDistanceKm,
  offsetPoint,
  RADIANS_PER_DEGREE,
  type LatLng,
} from '@ekraah/core/geometry';
import { loadBundledMap, type Corridor, type CorridorClass } from '../places';
import { getTurnAngle } from './network/arcs';
import { buildNetworkData } from './network/build-network';
import { UNITS_PER_DEGREE, type Road, type RoadData } from './network/network-data';
import { RoadNetwork } from './network/road-network';

const SPEEDS_KMH: Record<CorridorClass, number> = {
  expressway: 95,
  highway: 80,
  arterial: 60,
  street: 45,
};

const CURVE_SEGMENT_COUNT = 6;
/** The length of a Bézier handle, as a share of the shorter segment beside its point. */
const HANDLE_SHARE = 0.3;

let corridorNetwork: RoadNetwork | undefined;

/** The bundled corridors as a network, built once for each process. */
export function getCorridorNetwork(): RoadNetwork {
  corridorNetwork ??= new RoadNetwork(buildNetworkData(toRoadData(loadBundledMap().corridors))!);
  return corridorNetwork;
}

function toRoadData(corridors: Corridor[]): RoadData {
  const nodes: LatLng[] = [];
  const nodesByPosition = new Map<string, number>();
  const curvesByEnds = new Map<string, LatLng[]>();

  function addNode(point: LatLng): number {
    return nodes.push(point) - 1;
  }

  function getSharedNode(point: LatLng): number {
    const key = `${point.lat},${point.lng}`;
    if (!nodesByPosition.has(key)) nodesByPosition.set(key, addNode(point));
    return nodesByPosition.get(key)!;
  }

  const ways = corridors.map(({ points }) => {
    const way = [getSharedNode(points[0]!)];
    for (let index = 1; index < points.length; index++) {
      const [from, to] = [way.at(-1)!, getSharedNode(points[index]!)];
      // Corridors that run together share one curve, so that the map draws one line.
      const curve = curvesByEnds.get(`${from},${to}`) ?? interpolateCurve(points, index - 1);
      curvesByEnds.set(`${from},${to}`, curve).set(`${to},${from}`, curve.toReversed());
      way.push(...curve.map(addNode), to);
    }
    return way;
  });

  const wayOffsets = [0];
  for (const way of ways) wayOffsets.push(wayOffsets.at(-1)! + way.length);
  return {
    roads: ways.map((way, index) =>
      toRoad(
        corridors[index]!,
        way.map((node) => nodes[node]!),
      ),
    ),
    nodeLats: Int32Array.from(nodes, ({ lat }) => Math.round(lat * UNITS_PER_DEGREE)),
    nodeLngs: Int32Array.from(nodes, ({ lng }) => Math.round(lng * UNITS_PER_DEGREE)),
    nodeDelaySeconds: new Map(),
    wayRoads: [...ways.keys()],
    wayOffsets,
    wayNodes: Int32Array.from(ways.flat()),
    restrictions: [],
  };
}

function toRoad({ name, roadClass, windingFactor, points }: Corridor, shape: LatLng[]): Road {
  const roadKm = createPath(points).lengthKm * windingFactor;
  return {
    name,
    routeNumber: null,
    roadClass,
    speedKmh: SPEEDS_KMH[roadClass],
    windingFactor: Math.max(1, roadKm / createPath(shape).lengthKm),
    isOneWay: false,
    isRoundabout: false,
    isLink: false,
    isRestricted: false,
    canStop: roadClass !== 'expressway',
  };
}

/** The inner vertices of a smooth curve from `points[index]` to the next point. */
function interpolateCurve(points: LatLng[], index: number): LatLng[] {
  const [start, end] = [points[index]!, points[index + 1]!];
  const startHandle = getHandle(points[index - 1], start, end);
  const endHandle = getHandle(points[index + 2], end, start);
  return Array.from({ length: CURVE_SEGMENT_COUNT - 1 }, (_value, step) => {
    // Cosine spacing puts more vertices near the ends, where the curve bends most.
    const t = (1 - Math.cos((Math.PI * (step + 1)) / CURVE_SEGMENT_COUNT)) / 2;
    const getCoordinate = (axis: keyof LatLng) =>
      (1 - t) ** 3 * start[axis] +
      3 * (1 - t) ** 2 * t * startHandle[axis] +
      3 * (1 - t) * t ** 2 * endHandle[axis] +
      t ** 3 * end[axis];
    return { lat: getCoordinate('lat'), lng: getCoordinate('lng') };
  });
}

/** The Bézier control point that leaves `point` for `next`, bisecting the corner at `point`. */
function getHandle(previous: LatLng | undefined, point: LatLng, next: LatLng): LatLng {
  if (!previous) return point;
  const entryBearing = getBearingDegrees(previous, point);
  const bearing = entryBearing + getTurnAngle(entryBearing, getBearingDegrees(point, next)) / 2;
  const lengthKm =
    HANDLE_SHARE * Math.min(getDistanceKm(previous, point), getDistanceKm(point, next));
  const radians = bearing * RADIANS_PER_DEGREE;
  return offsetPoint(point, lengthKm * Math.sin(radians), lengthKm * Math.cos(radians));
}
