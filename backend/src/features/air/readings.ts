import { getAirBand, MAX_READING_AGE_MS } from '@ekraah/core/air';
import type { AirQuality } from '@ekraah/core/api/air';
import { getDistanceKm, offsetPoint, type LatLng } from '@ekraah/core/geometry';
import { addMilliseconds, DAY_MS } from '@ekraah/core/time';
import type { DataContext } from '../../lib/context';
import { requireFound } from '../../lib/errors';

const MAX_STATION_DISTANCE_KM = 50;

// Counted from the import and not from the measurement, so that an old feed is still stored.
const RETENTION_MS = 7 * DAY_MS;

export interface StationReading extends LatLng {
  station: string;
  measuredAt: Date;
  aqi: number;
}

export async function getAirQuality(
  { db, clock }: DataContext,
  point: LatLng,
): Promise<AirQuality> {
  const now = clock.now();
  const southWest = offsetPoint(point, -MAX_STATION_DISTANCE_KM, -MAX_STATION_DISTANCE_KM);
  const northEast = offsetPoint(point, MAX_STATION_DISTANCE_KM, MAX_STATION_DISTANCE_KM);
  const newestFirst = await db.airReading.findMany({
    where: {
      measuredAt: { gt: addMilliseconds(now, -MAX_READING_AGE_MS), lte: now },
      lat: { gte: southWest.lat, lte: northEast.lat },
      lng: { gte: southWest.lng, lte: northEast.lng },
    },
    orderBy: { measuredAt: 'desc' },
  });

  const [nearest] = newestFirst
    .map((reading) => ({ ...reading, distanceKm: getDistanceKm(point, reading) }))
    .filter((reading) => reading.distanceKm <= MAX_STATION_DISTANCE_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm);
  const { aqi, station, measuredAt } = requireFound(
    nearest,
    `A fresh reading within ${MAX_STATION_DISTANCE_KM} km`,
  );
  return { aqi, band: getAirBand(aqi), station, measuredAt: measuredAt.toISOString() };
}

/** Stores `readings`, replacing any for the same station and time, and deletes old imports. */
export async function storeAirReadings(
  { db, clock }: Pick<DataContext, 'db' | 'clock'>,
  readings: StationReading[],
): Promise<void> {
  const now = clock.now();
  await db.$executeRaw`
    INSERT INTO air_readings (station, measured_at, lat, lng, aqi, imported_at)
    SELECT station, "measuredAt", lat, lng, aqi, ${now}
    FROM json_to_recordset(${JSON.stringify(readings)}::json)
      AS reading(station text, "measuredAt" timestamptz, lat float8, lng float8, aqi integer)
    ON CONFLICT (measured_at, station) DO UPDATE
      SET lat = excluded.lat, lng = excluded.lng, aqi = excluded.aqi,
        imported_at = excluded.imported_at`;
  await db.airReading.deleteMany({
    where: { importedAt: { lt: addMilliseconds(now, -RETENTION_MS) } },
  });
}
