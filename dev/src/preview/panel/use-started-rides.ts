import { trackingEndpoints } from '@ekraah/core/api/tracking';
import { tripEndpoints, type Roster } from '@ekraah/core/api/trips';
import { useQueries } from '@tanstack/react-query';
import { use } from 'react';
import { callEndpoint } from '../../api/client';
import { getStorageKey } from '../phone-storage';
import { ApiUrlContext } from './queries';

const POLL_INTERVAL_MS = 2500;

export interface StartedRide {
  phoneId: string;
  roster: Roster;
  progressKm: number;
}

/** The ride that each phone's user is driving, read with that phone's own session. */
export function useStartedRides(phoneIds: string[]): StartedRide[] {
  const apiUrl = use(ApiUrlContext);
  const queries = phoneIds.map((phoneId) => ({
    queryKey: ['started-ride', phoneId],
    queryFn: () => findStartedRide(apiUrl, phoneId),
    refetchInterval: POLL_INTERVAL_MS,
  }));
  return useQueries({ queries }).flatMap(({ data }) => data ?? []);
}

async function findStartedRide(apiUrl: string, phoneId: string): Promise<StartedRide | null> {
  const token = localStorage.getItem(getStorageKey(phoneId, 'token'));
  if (token === null) return null;
  const { items } = await callEndpoint(apiUrl, tripEndpoints.listTrips, { token });
  const trip = items.find(({ role, ride }) => role === 'driver' && ride.status === 'started');
  if (!trip) return null;

  const request = { token, params: { id: trip.ride.id } };
  const [roster, { car }] = await Promise.all([
    callEndpoint(apiUrl, tripEndpoints.getRoster, request),
    callEndpoint(apiUrl, trackingEndpoints.getLiveTrip, request),
  ]);
  return { phoneId, roster, progressKm: car?.progressKm ?? 0 };
}
