import {
  findLocallyNearestSegment,
  findNearestSegment,
  getPointAlongPath,
  type Path,
} from '../geometry';

export const OVERLAP_RADIUS_KM = 1;

const MIN_SAMPLE_COUNT = 200;
const MAX_SAMPLE_SPACING_KM = 0.1;

// Planar distances lose accuracy beyond this, so larger gaps are not used to skip samples.
const MAX_MEASURED_GAP_KM = 10;

export function getOverlapSampleCount(riderPath: Path): number {
  return Math.max(MIN_SAMPLE_COUNT, Math.ceil(riderPath.lengthKm / MAX_SAMPLE_SPACING_KM));
}

/**
 * The share of `riderPath`, by length, within `radiusKm` of `ridePath`. It is sampled at the
 * middle of equal parts, so each crossing of the radius is off by at most 0.25 percentage points.
 */
export function getOverlapShare(
  riderPath: Path,
  ridePath: Path,
  radiusKm = OVERLAP_RADIUS_KM,
): number {
  const sampleCount = getOverlapSampleCount(riderPath);
  const spacingKm = riderPath.lengthKm / sampleCount;
  let insideCount = 0;
  let segmentIndex = 0;
  let maxGapKm = radiusKm + MAX_MEASURED_GAP_KM;

  for (let index = 0; index < sampleCount;) {
    const sample = getPointAlongPath(riderPath, (index + 0.5) * spacingKm);
    // Along a shared road, a segment just past the previous one proves that the sample is inside.
    let nearest = findLocallyNearestSegment(ridePath, sample, segmentIndex);
    if (nearest.gapKm > radiusKm) nearest = findNearestSegment(ridePath, sample, maxGapKm);
    const { gapKm } = nearest;
    segmentIndex = nearest.segmentIndex;

    // The gap changes by at most `spacingKm` per sample, so these samples are on the same side.
    const skippedCount = spacingKm > 0 ? Math.abs(gapKm - radiusKm) / spacingKm : sampleCount;
    const runLength = Math.min(1 + Math.floor(skippedCount), sampleCount - index);
    if (gapKm <= radiusKm) insideCount += runLength;
    index += runLength;
    maxGapKm = Math.min(gapKm + runLength * spacingKm, radiusKm + MAX_MEASURED_GAP_KM);
  }
  return insideCount / sampleCount;
}
