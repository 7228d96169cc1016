import { getSosState } from '@ekraah/core/safety';
import { SECOND_MS } from '@ekraah/core/time';
import { useEffect, useEffectEvent } from 'react';
import { getDevice, useCurrentUser, useIsOnline, useQueuedWrite } from '../../../services';
import { sendSos, sendSosPosition, useLatestSos } from '../queries';
import { ActiveSosBar } from './ActiveSosBar';
import { composeEmergencySms } from './emergency-actions';
import { findRecentPosition, requestFix } from './position';
import { useSosPress } from './use-sos-press';

const ANSWER_TIMEOUT_MS = 4 * SECOND_MS;
const POSITION_INTERVAL_MS = 5 * SECOND_MS;

/** Delivers an SOS and keeps it in reach, whichever screen is open and after a restart. */
export function SosSync() {
  const { press, updatePress } = useSosPress();
  const event = useLatestSos();
  const queuedPress = press?.status === 'queued' ? press : undefined;
  const activeEventId = event && getSosState(event) === 'active' ? event.id : undefined;

  useQueuedWrite(queuedPress, {
    async sendWrite({ rideId, clientId }) {
      await sendSos({ rideId, clientId, ...(await findRecentPosition()) });
      updatePress(clientId, { status: 'delivered' });
    },
    onRefusal: ({ clientId }) => updatePress(clientId, { status: 'refused' }),
  });
  useSmsFallback();
  usePositionReports(activeEventId);

  if (!queuedPress && !activeEventId) return null;
  return <ActiveSosBar isQueued={!activeEventId} />;
}

/** Opens the SMS composer once for a press: offline, on a refusal, or with no answer in time. */
function useSmsFallback(): void {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { press, updatePress } = useSosPress();
  const pendingClientId =
    press && press.status !== 'delivered' && !press.hasFallenBack ? press.clientId : undefined;
  const delayMs = isOnline && press?.status === 'queued' ? ANSWER_TIMEOUT_MS : 0;

  const openComposer = useEffectEvent((clientId: string) => {
    updatePress(clientId, { hasFallenBack: true });
    void composeEmergencySms(user, press?.vehicle);
  });

  useEffect(() => {
    if (pendingClientId === undefined) return;
    const timeout = setTimeout(() => openComposer(pendingClientId), delayMs);
    return () => clearTimeout(timeout);
  }, [pendingClientId, delayMs]);
}

function usePositionReports(eventId: string | undefined): void {
  useEffect(() => {
    if (eventId === undefined) return;
    let isActive = true;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    // The app has only foreground location, which stops when the screen locks.
    const releaseScreen = getDevice().keepScreenAwake();

    async function reportPosition(id: string): Promise<void> {
      const position = await requestFix();
      // The next report replaces one that failed.
      if (position && isActive) await Promise.allSettled([sendSosPosition(id, position)]);
      if (isActive) timeout = setTimeout(() => void reportPosition(id), POSITION_INTERVAL_MS);
    }

    void reportPosition(eventId);
    return () => {
      isActive = false;
      clearTimeout(timeout);
      releaseScreen();
    };
  }, [eventId]);
}
