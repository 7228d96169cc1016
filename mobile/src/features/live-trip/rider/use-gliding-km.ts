import { PING_INTERVAL_MS } from '@ekraah/core/tracking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_COUNT = 5;

/** A longer move is a correction after lost pings, and is drawn at once. */
const MAX_GLIDE_KM = 0.6;

/**
 * Approaches `targetKm` in steps until the next ping is due. The map animates its marker in a
 * straight line, so the steps keep it on the road through bends.
 */
export function useGlidingKm(targetKm: number): number {
  const [drawnKm, setDrawnKm] = useState(targetKm);
  const canGlide = !useReducedMotion() && Math.abs(targetKm - drawnKm) <= MAX_GLIDE_KM;
  const getStartKm = useEffectEvent(() => (canGlide ? drawnKm : targetKm));

  useEffect(() => {
    const startKm = getStartKm();
    let stepNumber = 0;
    const interval = setInterval(() => {
      stepNumber += 1;
      setDrawnKm(startKm + ((targetKm - startKm) * stepNumber) / STEP_COUNT);
      if (stepNumber === STEP_COUNT) clearInterval(interval);
    }, PING_INTERVAL_MS / STEP_COUNT);
    return () => clearInterval(interval);
  }, [targetKm]);

  return canGlide ? drawnKm : targetKm;
}
