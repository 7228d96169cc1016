import type { LatLng } from '@ekraah/core/geometry';
import { MINUTE_MS, SECOND_MS } from '@ekraah/core/time';
import { getDevice } from '../../../services';

const FIX_TIMEOUT_MS = SECOND_MS;
const MAX_FIX_AGE_MS = MINUTE_MS;

let lastFix: { position: LatLng; timestamp: number } | undefined;

/** Resolves to null without permission or a fix. It never prompts. */
export async function requestFix(): Promise<LatLng | null> {
  try {
    lastFix = { position: await getDevice().location.getCurrentPosition(), timestamp: Date.now() };
    return lastFix.position;
  } catch {
    return null;
  }
}

/** The best position that is known within a second, since an SOS must not wait for GPS. */
export async function findRecentPosition(): Promise<LatLng | null> {
  await Promise.race([
    requestFix(),
    new Promise<void>((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS)),
  ]);
  return lastFix && Date.now() - lastFix.timestamp <= MAX_FIX_AGE_MS ? lastFix.position : null;
}
