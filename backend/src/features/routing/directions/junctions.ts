import { getBearingDegrees, getPathVertex, type Path } from '@ekraah/core/geometry';
import { BEARING_SAMPLE_KM, getArcBearing, getArcRoad, getTurnAngle } from '../network/arcs';
import type { Road } from '../network/network-data';
import { getSectionShapeKm, type Section } from '../route-shape';

/** A shorter section is part of a junction, such as the gap between two carriageways. */
export const MIN_SECTION_KM = 0.025;
const MAX_JUNCTION_KM = 0.06;

/** A road that a driver could take instead. */
interface Branch {
  road: Road;
  angle: number;
}

/** What a driver sees as one junction, which the map may draw as several. */
export interface Junction {
  entry: Section;
  exit: Section;
  /** The sections between `entry` and `exit`. */
  inner: Section[];
  /** In degrees, where a positive angle is a right turn. */
  angle: number;
}

export function findJunctions(path: Path, sections: Section[]): Junction[] {
  const junctions = [];
  let entry: Section | undefined;
  let inner: Section[] = [];
  for (const section of sections) {
    const isLast = section === sections.at(-1);
    if (!isLast && isJunctionPart(path, section, inner)) {
      inner.push(section);
      continue;
    }
    const isStub = isLast && getSectionShapeKm(path, section) < MIN_SECTION_KM;
    if (entry && !isStub) {
      const angle = getTurnAngle(getEndBearing(path, entry), getStartBearing(path, section));
      junctions.push({ entry, exit: section, inner, angle });
    }
    entry = section;
    inner = [];
  }
  return junctions;
}

function isJunctionPart(path: Path, section: Section, earlierParts: Section[]): boolean {
  if (section.road?.isRoundabout) return true;
  if (getSectionShapeKm(path, section) >= MIN_SECTION_KM) return false;
  const junctionKm = earlierParts
    .filter(({ road }) => !road?.isRoundabout)
    .reduce((km, part) => km + getSectionShapeKm(path, part), 0);
  return junctionKm < MAX_JUNCTION_KM;
}

export function getStartBearing(path: Path, { startIndex }: Section): number {
  const limitKm = Math.min(path.lengthKm, path.vertexKm[startIndex]! + BEARING_SAMPLE_KM);
  let index = startIndex + 1;
  while (path.vertexKm[index]! < limitKm) index++;
  return getBearingDegrees(getPathVertex(path, startIndex), getPathVertex(path, index));
}

export function getEndBearing(path: Path, { endIndex }: Section): number {
  const limitKm = Math.max(0, path.vertexKm[endIndex]! - BEARING_SAMPLE_KM);
  let index = endIndex - 1;
  while (path.vertexKm[index]! > limitKm) index--;
  return getBearingDegrees(getPathVertex(path, index), getPathVertex(path, endIndex));
}

/** The roads that leave a junction and that the route does not take. */
export function findBranches(path: Path, { entry, inner, exit }: Junction): Branch[] {
  const takenArcs = [...inner, exit].map(({ location }) => location?.arc);
  return [entry, ...inner].flatMap(({ location }) => {
    if (!location) return [];
    const { edges } = location.network.data;
    return location.network
      .getExitArcs(location.arc)
      .filter((arc) => !takenArcs.includes(arc))
      .map((arc) => ({
        road: getArcRoad(edges, arc),
        angle: getTurnAngle(getEndBearing(path, entry), getArcBearing(edges, arc)),
      }));
  });
}

/** The exit that the route takes, counted from 1, or 0 if the junction is not a roundabout. */
export function countRoundaboutExits({ inner }: Junction): number {
  const circleSections = inner.filter(({ road }) => road?.isRoundabout);
  return circleSections.filter(
    (section) => section === circleSections.at(-1) || hasPublicExit(section),
  ).length;
}

function hasPublicExit({ location }: Section): boolean {
  if (!location) return false;
  return location.network
    .getExitArcs(location.arc)
    .map((arc) => getArcRoad(location.network.data.edges, arc))
    .some((road) => !road.isRoundabout && !road.isRestricted);
}
