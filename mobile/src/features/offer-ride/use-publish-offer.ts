import { IDEMPOTENCY_KEY_HEADER } from '@ekraah/core/api/rides';
import type { ScheduledOffer } from '@ekraah/core/rides';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { getDevice } from '../../services';
import { usePublishRide } from './queries';

/** Returns a function that publishes an offer, and resolves to what the confirmation screen shows. */
export function usePublishOffer() {
  const publishMutation = usePublishRide();
  // A retry of the same body reuses its key, so a reply that was lost cannot cause a second ride.
  const keysByBody = useRef(new Map<string, string>());

  return async function publishOffer(scheduledOffer: ScheduledOffer) {
    const { offer, departAt, recurrence } = scheduledOffer;
    const body = { ...offer, departAt, recurrence };
    const serializedBody = JSON.stringify(body);
    const idempotencyKey = keysByBody.current.get(serializedBody) ?? randomUUID();
    keysByBody.current.set(serializedBody, idempotencyKey);

    const { seriesId, rides } = await publishMutation.mutateAsync({
      body,
      headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
    });
    getDevice().playHaptic('success');
    return {
      published: { ...scheduledOffer, departAt: rides[0]?.departAt ?? departAt },
      seriesId,
      rideIds: rides.map(({ id }) => id),
    };
  };
}
