import { describeStep, getHeading, type DescribedStep, type Step } from '@ekraah/core/directions';
import type { Point } from '@ekraah/core/geometry';
import type { Context } from '../../../lib/context';
import { findNearestPlace } from '../../places';
import { getLegEndIndexes, getSectionShapeKm, type RouteShape, type Section } from '../route-shape';
import { getEndBearing, getStartBearing, MIN_SECTION_KM } from './junctions';
import { findTurns, getRoadLabel } from './maneuvers';

/** A place this near to a turn is a landmark for it. */
const LANDMARK_RADIUS_KM = 0.06;

type StepDetails = Pick<Step, 'maneuver'> &
  Partial<Pick<Step, 'roadName' | 'placeName' | 'exitNumber'>>;

/** @param legEnds The waypoint at which each leg ends. */
export function buildSteps(
  context: Context,
  shape: RouteShape,
  legEnds: Point[],
  distanceKm: number,
): DescribedStep[] {
  const { points, path, legSections } = shape;
  const steps: DescribedStep[] = [];

  function addStep(vertexIndex: number, bearing: number, details: StepDetails): void {
    const step = {
      roadName: null,
      placeName: null,
      exitNumber: null,
      ...details,
      heading: getHeading(bearing),
      position: points[vertexIndex]!,
      atKm: path.lengthKm === 0 ? 0 : (path.vertexKm[vertexIndex]! / path.lengthKm) * distanceKm,
    };
    steps.push({ ...step, text: describeStep(step, 'en') });
  }

  function addLegStart(vertexIndex: number, sections: Section[], details: StepDetails): void {
    const first =
      sections.find((section) => getSectionShapeKm(path, section) >= MIN_SECTION_KM) ?? sections[0];
    const roadName = getRoadLabel(first?.road ?? null);
    addStep(vertexIndex, first ? getStartBearing(path, first) : 0, { ...details, roadName });
  }

  const legEndIndexes = getLegEndIndexes(shape);
  legSections.forEach((sections, legIndex) => {
    if (legIndex === 0) {
      addLegStart(0, sections, { maneuver: 'depart' });
    } else {
      const placeName = getWaypointName(legEnds[legIndex - 1]!);
      addLegStart(legEndIndexes[legIndex - 1]!, sections, { maneuver: 'via', placeName });
    }
    for (const { vertexIndex, exit, ...details } of findTurns(path, sections)) {
      const placeName = findLandmarkName(context, points[vertexIndex]!);
      addStep(vertexIndex, getStartBearing(path, exit), { ...details, placeName });
    }
  });

  const last = legSections.flat().at(-1);
  addStep(points.length - 1, last ? getEndBearing(path, last) : 0, {
    maneuver: 'arrive',
    placeName: getWaypointName(legEnds.at(-1)!),
  });
  return steps;
}

function getWaypointName({ label }: Point): string | null {
  return label === undefined || label === '' ? null : label;
}

function findLandmarkName(context: Context, position: Point): string | null {
  const { label, kind, distanceKm } = findNearestPlace(context, position);
  return kind !== 'street' && distanceKm <= LANDMARK_RADIUS_KM ? label : null;
}
