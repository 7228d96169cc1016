import { ROAD_CLASSES } from '@ekraah/core/api/map-tiles';
import type { Maneuver } from '@ekraah/core/directions';
import type { Path } from '@ekraah/core/geometry';
import type { Road } from '../network/network-data';
import type { Section } from '../route-shape';
import { countRoundaboutExits, findBranches, findJunctions, type Junction } from './junctions';

const SLIGHT_ANGLE = 25;
const TURN_ANGLE = 50;
const SHARP_ANGLE = 130;
const U_TURN_ANGLE = 160;
/** Two roads that leave a junction within this angle of each other form a fork. */
const FORK_ANGLE = 35;
/** An unnamed ramp takes the name of a road that it reaches within this distance. */
const RAMP_LOOKAHEAD_KM = 1;
/** A name that lasts for less than this, such as a bridge's, is not worth announcing. */
const MIN_CONTINUE_KM = 0.15;

interface Turn {
  maneuver: Maneuver;
  vertexIndex: number;
  exit: Section;
  roadName: string | null;
  exitNumber: number | null;
}

export function getRoadLabel(road: Road | null): string | null {
  return road?.name ?? road?.routeNumber ?? null;
}

/** The turns of one leg that a driver needs to be told about. */
export function findTurns(path: Path, sections: Section[]): Turn[] {
  const junctions = findJunctions(path, sections);
  const firstRoadName = getRoadLabel(junctions[0]?.entry.road ?? null);
  const turns: Turn[] = [];

  for (const junction of junctions) {
    const { entry, exit } = junction;
    const roadName = findExitName(path, sections, exit);
    const previous = turns.at(-1);
    const isBriefName =
      previous?.maneuver === 'continue' &&
      roadName !== previous.roadName &&
      path.vertexKm[entry.endIndex]! - path.vertexKm[previous.vertexIndex]! < MIN_CONTINUE_KM;
    if (isBriefName) turns.pop();

    const currentName = turns.length > 0 ? turns.at(-1)!.roadName : firstRoadName;
    const exitNumber = countRoundaboutExits(junction) || null;
    const maneuver = exitNumber
      ? 'roundabout'
      : classifyJunction(path, junction, currentName, roadName);
    if (maneuver) turns.push({ maneuver, vertexIndex: entry.endIndex, exit, roadName, exitNumber });
  }
  return turns;
}

function findExitName(path: Path, sections: Section[], exit: Section): string | null {
  if (!exit.road?.isLink) return getRoadLabel(exit.road);
  const limitKm = path.vertexKm[exit.startIndex]! + RAMP_LOOKAHEAD_KM;
  for (const { road, startIndex } of sections.slice(sections.indexOf(exit))) {
    if (path.vertexKm[startIndex]! > limitKm) break;
    if (!road?.isLink || getRoadLabel(road)) return getRoadLabel(road);
  }
  return null;
}

/** Returns null where a driver who simply follows the road goes the right way. */
function classifyJunction(
  path: Path,
  junction: Junction,
  currentName: string | null,
  exitName: string | null,
): Maneuver | null {
  const { entry, exit, angle } = junction;
  const sharpness = Math.abs(angle);
  const isSameName = exitName !== null && exitName === currentName;
  const isNewName = exitName !== null && exitName !== currentName;
  const isRampEntry = exit.road?.isLink === true && !entry.road?.isLink;
  if (isSameName && !isRampEntry && sharpness < TURN_ANGLE) return null;

  const branches = findBranches(path, junction);
  if (sharpness >= TURN_ANGLE) {
    const hasStraighterBranch = branches.some(
      (branch) => Math.abs(branch.angle) < sharpness + FORK_ANGLE,
    );
    const isSameRoad = isSameName || (exit.road !== null && exit.road === entry.road);
    const isBend = isSameRoad && !hasStraighterBranch && sharpness < U_TURN_ANGLE;
    return isBend ? null : classifyAngle(angle);
  }

  const adjacentBranch = branches.find(
    (branch) =>
      Math.abs(branch.angle) < sharpness ||
      (Math.abs(branch.angle - angle) < FORK_ANGLE && !isLesserRoad(branch.road, exit.road)),
  );
  const isMainRoadBend =
    adjacentBranch && exit.road === entry.road && isLesserRoad(adjacentBranch.road, exit.road);
  if (adjacentBranch && !isMainRoadBend)
    return angle < adjacentBranch.angle ? 'slight_left' : 'slight_right';
  return isNewName ? classifyAngle(angle) : null;
}

function isLesserRoad(road: Road, other: Road | null): boolean {
  const getRank = ({ roadClass, isLink }: Road) =>
    ROAD_CLASSES.indexOf(roadClass) + (isLink ? ROAD_CLASSES.length : 0);
  return other !== null && getRank(road) > getRank(other);
}

function classifyAngle(angle: number): Maneuver {
  const side = angle < 0 ? 'left' : 'right';
  const sharpness = Math.abs(angle);
  if (sharpness < SLIGHT_ANGLE) return 'continue';
  if (sharpness < TURN_ANGLE) return `slight_${side}`;
  if (sharpness < SHARP_ANGLE) return side;
  return sharpness < U_TURN_ANGLE ? `sharp_${side}` : 'u_turn';
}
