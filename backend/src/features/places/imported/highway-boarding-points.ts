import {
  createPath,
  getDistanceKm,
  getPointAlongPath,
  projectOntoPath,
  type LatLng,
} from '@ekraah/core/geometry';
import { loadBundledMap } from '../bundled/bundled-map';
import { MIN_SPACING_KM } from '../lookup/boarding-points';
import { PlaceTable } from '../lookup/place-table';
import type { ImportedPlace } from './place-store';

/** A highway nearer than this serves the town's centre itself. */
const MIN_GAP_KM = 1;
const MAX_GAP_KM = 8;
const SUBURB_RADIUS_KM = 6;

interface Highway {
  /** A route number or name, such as "NH 48". */
  name: string;
  points: readonly LatLng[];
}

/** The point of a highway that is nearest to a town. */
interface Approach extends LatLng {
  highwayName: string;
  gapKm: number;
}

/** For each bundled town, the nearest point of each highway that bypasses it. */
export function deriveBoardingPoints(highways: Iterable<Highway>): ImportedPlace[] {
  const towns = PlaceTable.create(loadBundledMap().places.filter(({ kind }) => kind === 'town'));
  return [...findApproachesByTown(towns, highways)]
    .filter(([townId]) => !isSuburb(towns, townId))
    .flatMap(([townId, approaches]) =>
      toBoardingPoints(towns.getLabel(townId), [...approaches.values()]),
    );
}

function findApproachesByTown(towns: PlaceTable, highways: Iterable<Highway>) {
  const approachesByTown = new Map<number, Map<string, Approach>>();
  for (const { name, points } of highways) {
    const path = createPath(points);
    const center = getPointAlongPath(path, path.lengthKm / 2);
    for (const { placeId } of towns.findWithin(center, path.lengthKm / 2 + MAX_GAP_KM)) {
      const approaches = approachesByTown.get(placeId) ?? new Map<string, Approach>();
      const { alongKm, gapKm } = projectOntoPath(path, towns.getPosition(placeId));
      if (gapKm >= (approaches.get(name)?.gapKm ?? MAX_GAP_KM)) continue;
      approaches.set(name, { ...getPointAlongPath(path, alongKm), highwayName: name, gapKm });
      approachesByTown.set(placeId, approaches);
    }
  }
  return approachesByTown;
}

/** A bypass should be named after its town, not after a suburb that it runs through. */
function isSuburb(towns: PlaceTable, townId: number): boolean {
  return towns
    .findWithin(towns.getPosition(townId), SUBURB_RADIUS_KM)
    .some(({ placeId }) => towns.populations[placeId]! > towns.populations[townId]!);
}

function toBoardingPoints(townLabel: string, approaches: Approach[]): ImportedPlace[] {
  const points: ImportedPlace[] = [];
  const nearestFirst = approaches.toSorted((first, second) => first.gapKm - second.gapKm);
  for (const { highwayName, gapKm, ...position } of nearestFirst) {
    const isDistinct = points.every((point) => getDistanceKm(point, position) > MIN_SPACING_KM);
    if (gapKm < MIN_GAP_KM || !isDistinct) continue;
    points.push({
      ...position,
      kind: 'stop',
      label: `${highwayName} at ${townLabel}`,
      aliases: [],
      canStop: true,
      boardingTown: townLabel,
    });
  }
  return points;
}
