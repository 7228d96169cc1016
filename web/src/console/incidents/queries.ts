import { placeEndpoints } from '@ekraah/core/api/places';
import { reviewEndpoints } from '@ekraah/core/api/review';
import { safetyEvents, type SosIncident } from '@ekraah/core/api/safety';
import type { LatLng } from '@ekraah/core/geometry';
import { MAX_PAGE_SIZE } from '@ekraah/core/schema';
import { SECOND_MS } from '@ekraah/core/time';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { io } from 'socket.io-client';
import { callApi } from '../../api/client';
import { getSessionToken } from '../../api/session-token';
import { useApiQuery, usePagedQuery } from '../api-hooks';

const { getIncident, listIncidents } = reviewEndpoints;

/** A reviewer who is working in another tab must still hear a new incident. */
const LIVE_POLLING = { refetchInterval: 5 * SECOND_MS, refetchIntervalInBackground: true };

export function useIncidents(status: SosIncident['status']) {
  const isOpen = status === 'open';
  const limit = isOpen ? MAX_PAGE_SIZE : undefined;
  return usePagedQuery(
    [listIncidents.path, status],
    (cursor) => callApi(listIncidents, { query: { status, cursor, limit } }),
    isOpen ? LIVE_POLLING : undefined,
  );
}

export function useIncident(id: string) {
  return useApiQuery(getIncident, { params: { id } }, LIVE_POLLING);
}

export function useNearestPlace({ lat, lng }: LatLng) {
  return useQuery({
    queryKey: [placeEndpoints.reverseGeocode.path, lat, lng],
    queryFn: () => callApi(placeEndpoints.reverseGeocode, { query: { lat, lng } }),
    placeholderData: keepPreviousData,
    refetchInterval: false,
  }).data;
}

/** Refreshes incidents as soon as the server announces a change, ahead of the next poll. */
export function useIncidentSocket(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const socket = io({ transports: ['websocket'], auth: { token: getSessionToken() } });
    socket.on(safetyEvents.sosChanged.name, () => {
      for (const { path } of [listIncidents, getIncident]) {
        void queryClient.invalidateQueries({ queryKey: [path] });
      }
    });
    return () => void socket.disconnect();
  }, [queryClient]);
}
