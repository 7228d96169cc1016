import { storeAirReadings } from '@ekraah/backend/features/air';
import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import { SAMPLE_PLACES as places } from '../places';
import type { Seeder } from '../seeder';

const READING_AGE_MS = 20 * MINUTE_MS;

/** Invented values that cover every band. Each of the panel's locations has a station in range. */
const SAMPLE_READINGS = [
  { place: places.wakad, aqi: 142 },
  { place: places.shivajinagar, aqi: 168 },
  { place: places.lonavala, aqi: 46 },
  { place: places.panvel, aqi: 236 },
  { place: places.mumbai, aqi: 412 },
  { place: places.hebbal, aqi: 78 },
  { place: places.silkBoard, aqi: 124 },
];

export function addAirReadings({ context, startTime }: Seeder): Promise<void> {
  const measuredAt = addMilliseconds(startTime, -READING_AGE_MS);
  return storeAirReadings(
    context,
    SAMPLE_READINGS.map(({ place: { label, lat, lng }, aqi }) => ({
      station: `${label} (sample)`,
      lat,
      lng,
      measuredAt,
      aqi,
    })),
  );
}
