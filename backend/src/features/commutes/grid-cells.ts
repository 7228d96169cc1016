import { getPointAlongPath, offsetPoint, type LatLng, type Path } from '@ekraah/core/geometry';
import { MAX_GAP_KM } from '@ekraah/core/matching';

// Cell ids are stored, so a change to either constant needs a migration.
const CELLS_PER_DEGREE = 50;
const CELLS_PER_ROW = 10_000;

const SAMPLE_SPACING_KM = 0.5;

export function getCellId({ lat, lng }: LatLng): number {
  return toCellIndex(lat) * CELLS_PER_ROW + toCellIndex(lng);
}

/** Every cell that holds a point from which a rider could join or leave `path`. */
export function listCellIdsNearPath(path: Path): number[] {
  const radiusKm = MAX_GAP_KM + SAMPLE_SPACING_KM;
  const cellIds = new Set<number>();
  for (let alongKm = 0; alongKm < path.lengthKm + SAMPLE_SPACING_KM; alongKm += SAMPLE_SPACING_KM) {
    const sample = getPointAlongPath(path, alongKm);
    const southWest = offsetPoint(sample, -radiusKm, -radiusKm);
    const northEast = offsetPoint(sample, radiusKm, radiusKm);
    for (let row = toCellIndex(southWest.lat); row <= toCellIndex(northEast.lat); row++) {
      for (
        let column = toCellIndex(southWest.lng);
        column <= toCellIndex(northEast.lng);
        column++
      ) {
        cellIds.add(row * CELLS_PER_ROW + column);
      }
    }
  }
  return [...cellIds];
}

function toCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}
