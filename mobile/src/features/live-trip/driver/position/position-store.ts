import { PING_INTERVAL_MS, type PositionFix } from '@ekraah/core/tracking';
import { createStore } from 'zustand';
import type { Unsubscribe } from '../../../../device/types';
import { getDevice } from '../../../../services';

interface PositionState {
  fix: PositionFix | null;
  failure: 'denied' | 'unavailable' | null;
}

const INITIAL_STATE: PositionState = { fix: null, failure: null };

/** The driver's own position, for as long as they have a ride under way. */
export const positionStore = createStore(() => INITIAL_STATE);

/** Fills `positionStore`, and resumes by itself when location is allowed or turned on again. */
export function startPositionWatch(): Unsubscribe {
  const { location } = getDevice();
  let isStopped = false;
  let stopWatch: Unsubscribe | undefined;
  let checkTimeout: ReturnType<typeof setTimeout> | undefined;

  function releaseWatch(state: PositionState): void {
    stopWatch?.();
    stopWatch = undefined;
    positionStore.setState(state);
  }

  async function checkWatch(): Promise<void> {
    try {
      if ((await location.getPermission()) === 'granted') {
        stopWatch ??= await location.watchPosition((fix) =>
          positionStore.setState({ fix, failure: null }),
        );
      } else {
        releaseWatch({ fix: null, failure: 'denied' });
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
