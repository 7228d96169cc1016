import { safetyEndpoints, type SosEvent, type SosRequest } from '@ekraah/core/api/safety';
import { tripSharingEndpoints, type TripShare } from '@ekraah/core/api/trip-sharing';
import type { LatLng } from '@ekraah/core/geometry';
import { getSosState } from '@ekraah/core/safety';
import { SECOND_MS } from '@ekraah/core/time';
import { callApi, getQueryKey, queryClient, useApiMutation, useApiQuery } from '../../services';

const SMS_POLL_INTERVAL_MS = 2 * SECOND_MS;

const SOS_POLL_INTERVALS_MS = {
  active: 2 * SECOND_MS,
  safe: 30 * SECOND_MS,
  closed: false,
} as const;

/** The user's latest SOS. It is polled while open, and saved so that it survives a restart. */
export function useLatestSos(): SosEvent | null {
  const { data } = useApiQuery(
    safetyEndpoints.getLatestSos,
    {},
    {
      isPersistent: true,
      refetchInterval: ({ state }) =>
        state.data?.event ? SOS_POLL_INTERVALS_MS[getSosState(state.data.event)] : false,
    },
  );
  return data?.event ?? null;
}

async function setLatestSos(event: SosEvent): Promise<void> {
  const queryKey = getQueryKey(safetyEndpoints.getLatestSos);
  // A poll that is in flight may hold an older state.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, { event });
}

export async function sendSos(body: SosRequest): Promise<void> {
  await setLatestSos(await callApi(safetyEndpoints.raiseSos, { body }));
}

export async function sendSosPosition(id: string, position: LatLng): Promise<void> {
  await callApi(safetyEndpoints.updateSosPosition, { params: { id }, body: position });
}

export function useMarkSafe() {
  return useApiMutation(safetyEndpoints.markSafe, { onSuccess: setLatestSos });
}

export function useTripShare(rideId: string): TripShare | null {
  const { data } = useApiQuery(
    tripSharingEndpoints.getShare,
    { params: { id: rideId } },
    {
      refetchInterval: ({ state }) =>
        state.data?.share?.contactSms?.status === 'sending' && SMS_POLL_INTERVAL_MS,
    },
  );
  return data?.share ?? null;
}

function setTripShare(response: { share: TripShare | null }, { params }: { params: object }) {
  queryClient.setQueryData(getQueryKey(tripSharingEndpoints.getShare, { params }), response);
}

export function useStartShare() {
  return useApiMutation(tripSharingEndpoints.startShare, { onSuccess: setTripShare });
}

export function useStopShare() {
  return useApiMutation(tripSharingEndpoints.stopShare, { onSuccess: setTripShare });
}
