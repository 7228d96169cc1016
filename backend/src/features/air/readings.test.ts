import { offsetPoint } from '@ekraah/core/geometry';
import { addMilliseconds, HOUR_MS } from '@ekraah/core/time';
import { startTestBackend, TEST_START_TIME } from '@ekraah/test/backend';
import { beforeEach, expect, it } from 'vitest';
import { storeAirReadings } from './readings';

const PUNE = { lat: 18.52, lng: 73.85 };

const backend = await startTestBackend();

beforeEach(() => backend.db.airReading.deleteMany());

function storeReading({ aqi, distanceKm = 0, ageHours = 1 }) {
  const measuredAt = addMilliseconds(new Date(TEST_START_TIME), -ageHours * HOUR_MS);
  const position = offsetPoint(PUNE, distanceKm * Math.SQRT1_2, distanceKm * Math.SQRT1_2);
  return storeAirReadings(backend.context, [
    { station: `Station ${distanceKm}`, aqi, measuredAt, ...position },
  ]);
}

async function getAirQuality() {
  return (await backend.createUser()).get('/air', PUNE);
}

it('returns the reading of the nearest station', async () => {
  await storeReading({ aqi: 142, distanceKm: 5 });
  await storeReading({ aqi: 300, distanceKm: 10 });

  expect((await getAirQuality()).body).toMatchObject({ aqi: 142, band: 'moderate' });
});

it("returns a station's newest reading, whatever the order of the imports", async () => {
  await storeReading({ aqi: 90, ageHours: 1 });
  await storeReading({ aqi: 200, ageHours: 2 });

  expect((await getAirQuality()).body.aqi).toBe(90);
});

it('replaces a reading that is imported again', async () => {
  await storeReading({ aqi: 90 });
  await storeReading({ aqi: 95 });

  expect((await getAirQuality()).body.aqi).toBe(95);
});

it('skips a nearer station whose reading is 6 hours old', async () => {
  await storeReading({ aqi: 142, distanceKm: 5, ageHours: 6 });
  await storeReading({ aqi: 300, distanceKm: 49, ageHours: 5.9 });

  expect((await getAirQuality()).body.aqi).toBe(300);
});

it('returns 404 when the nearest station is beyond 50 km', async () => {
  await storeReading({ aqi: 142, distanceKm: 51 });

  expect((await getAirQuality()).status).toBe(404);
});
