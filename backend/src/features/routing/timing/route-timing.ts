import type { RoadClass } from '@ekraah/core/api/map-tiles';
import { decodePath, getPointAlongPath, type Path } from '@ekraah/core/geometry';
import { SECOND_MS } from '@ekraah/core/time';
import { getWindingFactor, type RouteShape } from '../route-shape';
import { getTrafficFactor, getUrbanDensity } from './traffic';

const UNMAPPED_ROAD = { roadClass: 'collector', speedKmh: 50, windingFactor: 1 } as const;
/** Tolls, villages and slow lorries, on every road. */
const BASE_DELAY_SECONDS_PER_KM = 9;
/** Signals and crossings in the centre of a metropolis. A street's speed already allows for them. */
const URBAN_DELAY_SECONDS_PER_KM: Record<RoadClass, number> = {
  expressway: 12,
  highway: 32,
  arterial: 32,
  collector: 25,
  street: 10,
  service: 0,
};
/** A corridor that winds more than this is a hill road, which is slower in proportion. */
const LEVEL_ROAD_WINDING_FACTOR = 1.15;
const DENSITY_SAMPLE_KM = 2;

export interface RouteTiming {
  /** Whole seconds from departure to each vertex of the decoded polyline, non-decreasing. */
  vertexSeconds: number[];
  durationMin: number;
}

export function timeRoute({ path, legSections }: RouteShape, departAt: Date): RouteTiming {
  const densities = getSegmentDensities(path);
  const emptyRoadSeconds = new Float64Array(densities.length);
  for (const section of legSections.flat()) {
    const { roadClass, speedKmh, windingFactor } = section.road ?? UNMAPPED_ROAD;
    const hillFactor = Math.max(1, windingFactor / LEVEL_ROAD_WINDING_FACTOR) ** 2;
    const ruralSecondsPerKm = (3600 / speedKmh) * hillFactor + BASE_DELAY_SECONDS_PER_KM;
    for (let index = section.startIndex; index < section.endIndex; index++) {
      const roadKm =
        (path.vertexKm[index + 1]! - path.vertexKm[index]!) * getWindingFactor(section);
      const urbanSecondsPerKm = densities[index]! * URBAN_DELAY_SECONDS_PER_KM[roadClass];
      emptyRoadSeconds[index] = roadKm * (ruralSecondsPerKm + urbanSecondsPerKm);
    }
  }
  return applyTraffic(emptyRoadSeconds, densities, departAt);
}

/**
 * Times a route, which was timed for `route.departAt`, for another departure. It takes the old
 * traffic out and puts the new in, so it needs no map and outlives a change of map.
 */
export function retimeRoute(
  route: { polyline: string; vertexSeconds: number[]; departAt: Date },
  departAt: Date,
): RouteTiming {
  const densities = getSegmentDensities(decodePath(route.polyline));
  const emptyRoadSeconds = densities.map((density, index) => {
    const startSeconds = route.vertexSeconds[index]!;
    const factor = getTrafficFactor(density, route.departAt.getTime() + startSeconds * SECOND_MS);
    return (route.vertexSeconds[index + 1]! - startSeconds) / factor;
  });
  return applyTraffic(emptyRoadSeconds, densities, departAt);
}

function applyTraffic(emptyRoadSeconds: Float64Array, densities: Float64Array, departAt: Date) {
  const departureMs = departAt.getTime();
  const vertexSeconds = [0];
  let elapsedSeconds = 0;
  emptyRoadSeconds.forEach((seconds, index) => {
    const startMs = departureMs + vertexSeconds[index]! * SECOND_MS;
    elapsedSeconds += seconds * getTrafficFactor(densities[index]!, startMs);
    vertexSeconds.push(Math.round(elapsedSeconds));
  });
  return { vertexSeconds, durationMin: vertexSeconds.at(-1)! / 60 };
}

/** The mean urban density of each segment, from samples at even distances along `path`. */
function getSegmentDensities(path: Path): Float64Array {
  const getSampleIndex = (alongKm: number) => Math.round(alongKm / DENSITY_SAMPLE_KM);
  const samples = new Float64Array(getSampleIndex(path.lengthKm) + 1).map((_zero, sample) =>
    getUrbanDensity(getPointAlongPath(path, sample * DENSITY_SAMPLE_KM)),
  );
  return new Float64Array(path.vertexKm.length - 1).map((_zero, index) => {
    const first = getSampleIndex(path.vertexKm[index]!);
    const last = getSampleIndex(path.vertexKm[index + 1]!);
    let sum = 0;
    for (let sample = first; sample <= last; sample++) sum += samples[sample]!;
    return sum / (last - first + 1);
  });
}
