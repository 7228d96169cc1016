import { MAX_READING_AGE_MS } from '@ekraah/core/air';
import { airEndpoints, type AirQuality } from '@ekraah/core/api/air';
import type { LatLng } from '@ekraah/core/geometry';
import { MINUTE_MS, SECOND_MS } from '@ekraah/core/time';
import { useApiQuery, useNow } from '../../services';
import { useKnownPosition } from '../places';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const POLL_INTERVAL_MS = 15 * MINUTE_MS;

/** The reading at the phone's position, unless it is missing, stale or slow to load. */
export function useAirQuality(): AirQuality | undefined {
  const position = useKnownPosition();
  const now = useNow(MINUTE_MS);
  const { data: reading, isError } = useApiQuery(
    airEndpoints.getAirQuality,
    position ? { query: roundPosition(position), timeoutMs: REQUEST_TIMEOUT_MS } : null,
    { retry: false, staleTime: POLL_INTERVAL_MS, refetchInterval: POLL_INTERVAL_MS },
  );
  if (!reading || isError) return undefined;
  return now.getTime() - Date.parse(reading.measuredAt) < MAX_READING_AGE_MS ? reading : undefined;
}

/** A precision of about 1 km finds the nearest station without revealing the user's address. */
function roundPosition({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}
