import { PING_INTERVAL_MS, type PositionFix } from '@ekraah/core/tracking';
import { createStore } from 'zustand';
import type { Unsubscribe } from '../../../../device/types';
import { getDevice } from '../../../../services';

interface PositionState {
  fix: PositionFix | null;
  failure: 'denied' | 'unavailable' | null;
}

/** A watch reports nothing more after an error on iOS, or with location turned off on Android. */
const MAX_CHECKS_WITHOUT_FIX = 6;

const INITIAL_STATE: PositionState = { fix: null, failure: null };

/** The driver's own position, for as long as they have a ride under way. */
export const positionStore = createStore(() => INITIAL_STATE);

/** Fills `positionStore`, and resumes by itself when location is allowed or turned on again. */
export function startPositionWatch(): Unsubscribe {
  const { location } = getDevice();
  let isStopped = false;
  let checksWithoutFix = 0;
  let stopWatch: Unsubscribe | undefined;
  let checkTimeout: ReturnType<typeof setTimeout> | undefined;

  function releaseWatch(state: PositionState): void {
    stopWatch?.();
    stopWatch = undefined;
    checksWithoutFix = 0;
    positionStore.setState(state);
  }

  function storeFix(fix: PositionFix): void {
    checksWithoutFix = 0;
    positionStore.setState({ fix, failure: null });
  }

  async function checkWatch(): Promise<void> {
    checksWithoutFix += 1;
    try {
      if ((await location.getPermission()) !== 'granted') {
        releaseWatch({ fix: null, failure: 'denied' });
      } else if (checksWithoutFix > MAX_CHECKS_WITHOUT_FIX) {
        releaseWatch({ fix: null, failure: 'unavailable' });
      } else {
        stopWatch ??= await location.watchPosition(storeFix);
      }
    } catch {
      releaseWatch({ fix: null, failure: 'unavailable' });
    }
    if (isStopped) releaseWatch(INITIAL_STATE);
    else checkTimeout = setTimeout(() => void checkWatch(), PING_INTERVAL_MS);
  }

  void checkWatch();
  return () => {
    isStopped = true;
    clearTimeout(checkTimeout);
    releaseWatch(INITIAL_STATE);
  };
}
