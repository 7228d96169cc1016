import { trackingEvents } from '@ekraah/core/api/tracking';
import { PING_INTERVAL_MS, type PositionFix } from '@ekraah/core/tracking';
import type { Unsubscribe } from '../../../../device/types';
import { emitSocketEvent, getDevice, getErrorCode } from '../../../../services';
import { positionStore, startPositionWatch } from './position-store';

/** Keeps the screen awake, since location is watched only in the foreground. */
export function startPings(rideIds: string[], onRideEnded: () => void): Unsubscribe {
  const stopWatch = startPositionWatch();
  const allowScreenSleep = getDevice().keepScreenAwake();

  const interval = setInterval(() => {
    const { fix } = positionStore.getState();
    if (!fix) return;
    for (const rideId of rideIds) {
      // A lost ping is not sent again, because the next one supersedes it.
      sendPing(rideId, fix).catch((error: unknown) => {
        if (getErrorCode(error) === 'ride_not_started') onRideEnded();
      });
    }
  }, PING_INTERVAL_MS);

  return () => {
    clearInterval(interval);
    allowScreenSleep();
    stopWatch();
  };
}

function sendPing(rideId: string, { timeMs, ...fix }: PositionFix): Promise<void> {
  const measuredAt = timeMs === undefined ? undefined : new Date(timeMs).toISOString();
  return emitSocketEvent(trackingEvents.sendPing, { rideId, ...fix, measuredAt });
}
