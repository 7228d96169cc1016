import type { RoadClass } from '@ekraah/core/api/map-tiles';
import { decodePath, getDistanceKm, getPointAlongPath, type Path } from '@ekraah/core/geometry';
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
const STRAIGHT_ROAD_SPEED_KMH = 120;
const HAIRPIN_ROAD_SPEED_KMH = 30;
const SAMPLE_KM = 2;

export interface RouteTiming {
  /** Whole seconds from departure to each vertex of the decoded polyline, non-decreasing. */
  vertexSeconds: number[];
  durationMin: number;
}

export function timeRoute({ path, legSections }: RouteShape, departAt: Date): RouteTiming {
  const densities = getSegmentDensities(path);
  const windings = sampleWindings(path);
  const emptyRoadSeconds = new Float64Array(densities.length);
  for (const section of legSections.flat()) {
    const { roadClass, speedKmh, windingFactor } = section.road ?? UNMAPPED_ROAD;
    for (let index = section.startIndex; index < section.endIndex; index++) {
      const roadKm =
        (path.vertexKm[index + 1]! - path.vertexKm[index]!) * getWindingFactor(section);
      // Bends in a city are street corners, which the urban delay covers.
      const shapeWinding = windings[Math.floor(path.vertexKm[index]! / SAMPLE_KM)]!;
      const winding = section.road
        ? windingFactor + (shapeWinding - 1) * (1 - densities[index]!)
        : 1;
      const ruralSecondsPerKm =
        3600 / Math.min(speedKmh, getBendSpeedKmh(winding)) + BASE_DELAY_SECONDS_PER_KM;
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
  const getSampleIndex = (alongKm: number) => Math.round(alongKm / SAMPLE_KM);
  const samples = new Float64Array(getSampleIndex(path.lengthKm) + 1).map((_zero, sample) =>
    getUrbanDensity(getPointAlongPath(path, sample * SAMPLE_KM)),
  );
  return new Float64Array(path.vertexKm.length - 1).map((_zero, index) => {
    const first = getSampleIndex(path.vertexKm[index]!);
    const last = getSampleIndex(path.vertexKm[index + 1]!);
    let sum = 0;
    for (let sample = first; sample <= last; sample++) sum += samples[sample]!;
    return sum / (last - first + 1);
  });
}

/** The highest speed on a road that is `winding` times as long as the straight line. */
function getBendSpeedKmh(winding: number): number {
  return Math.max(HAIRPIN_ROAD_SPEED_KMH, STRAIGHT_ROAD_SPEED_KMH / (winding * winding * winding));
}

/** For each stretch of `SAMPLE_KM`, its length divided by the distance between its ends. */
function sampleWindings(path: Path): Float64Array {
  return new Float64Array(Math.floor(path.lengthKm / SAMPLE_KM) + 1).map((_zero, sample) => {
    const endKm = Math.min(path.lengthKm, (sample + 1) * SAMPLE_KM);
    const startKm = Math.max(0, endKm - SAMPLE_KM);
    const chordKm = getDistanceKm(getPointAlongPath(path, startKm), getPointAlongPath(path, endKm));
    return chordKm === 0 ? 1 : (endKm - startKm) / chordKm;
  });
}
