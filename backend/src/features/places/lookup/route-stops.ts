import {
  getPointAlongPath,
  projectOntoPath,
  type LatLng,
  type NamedPoint,
  type Path,
} from '@ekraah/core/geometry';
import type { Context } from '../../../lib/context';
import { getPlaceIndex } from '../place-index';
import { findLowestCostNeighbor, getNamingCostKm, isWithinExtent } from './nearby-places';
import type { PlaceTable } from './place-table';

const SECTION_KM = 2;
const MAX_GAP_KM = 2;
const MIN_SPACING_KM = 0.6;
const MAX_STOP_COUNT = 60;
const COST_PRECISION_KM = 0.02;

export interface RouteStop extends NamedPoint {
  /** Distance along the path. */
  alongKm: number;
}

interface StopCandidate {
  placeId: number;
  alongKm: number;
  costRank: number;
}

/**
 * Named points that lie exactly on `path`, in driving order. `canStopAt` tells whether the road
 * itself allows a stop, since a path may pass a place on a flyover.
 */
export function findStopsAlongRoute(
  context: Context,
  path: Path,
  canStopAt: (point: LatLng) => boolean,
): RouteStop[] {
  const { table } = getPlaceIndex(context);
  const spacingKm = Math.max(MIN_SPACING_KM, path.lengthKm / MAX_STOP_COUNT);
  // The data files list a town's main boarding point first, so the lower id wins a tie.
  const candidates = findCandidates(table, path).sort(
    (first, second) => first.costRank - second.costRank || first.placeId - second.placeId,
  );

  const stops: RouteStop[] = [];
  for (const { placeId, alongKm } of candidates) {
    if (stops.some((stop) => Math.abs(stop.alongKm - alongKm) < spacingKm)) continue;
    const label = table.getLabel(placeId);
    if (stops.some((stop) => stop.label === label)) continue;
    const point = getPointAlongPath(path, alongKm);
    if (isTownOutranked(table, placeId, point)) continue;
    if (canStopAt(point)) stops.push({ ...point, label, alongKm });
  }
  return stops.sort((first, second) => first.alongKm - second.alongKm);
}

/** A town gives no stop at a point that a quote would name after another place. */
function isTownOutranked(table: PlaceTable, placeId: number, point: LatLng): boolean {
  return (
    table.getKind(placeId) === 'town' &&
    findLowestCostNeighbor(table, point, getNamingCostKm).placeId !== placeId
  );
}

function findCandidates(table: PlaceTable, path: Path): StopCandidate[] {
  const candidates = [];
  for (let fromKm = 0; fromKm < path.lengthKm; fromKm += SECTION_KM) {
    const toKm = Math.min(fromKm + SECTION_KM, path.lengthKm);
    const center = getPointAlongPath(path, (fromKm + toKm) / 2);
    for (const { placeId } of table.findWithin(center, SECTION_KM / 2 + MAX_GAP_KM)) {
      if (!table.canStopAt(placeId)) continue;
      const { alongKm, gapKm } = projectOntoPath(path, table.getPosition(placeId), fromKm, toKm);
      if (!isWithinExtent(table.getKind(placeId), gapKm)) continue;
      const costKm = getNamingCostKm(table, { placeId, distanceKm: gapKm });
      candidates.push({ placeId, alongKm, costRank: Math.round(costKm / COST_PRECISION_KM) });
    }
  }
  return candidates;
}
