import type { LatLng } from '@ekraah/core/geometry';
import { MINUTE_MS, SECOND_MS } from '@ekraah/core/time';
import { getDevice } from '../../../services';

const FIX_TIMEOUT_MS = SECOND_MS;
const MAX_FIX_AGE_MS = MINUTE_MS;

/** Resolves to null without permission or a fix. It never prompts. */
export function requestFix(): Promise<LatLng | null> {
  return getDevice()
    .location.getCurrentPosition()
    .catch(() => null);
}

/** The best position that is known within a second, since an SOS must not wait for GPS. */
export async function findRecentPosition(): Promise<LatLng | null> {
  const { location } = getDevice();
  const fix = await Promise.race([
    requestFix(),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS)),
  ]);
  return fix ?? location.getLastKnownPosition(MAX_FIX_AGE_MS).catch(() => null);
}
