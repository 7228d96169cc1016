import { createTestDatabase, TEST_START_TIME } from '@ekraah/test/backend';
import { startBackendProcess } from '@ekraah/test/backend-process';
import { requestSeatLock } from '@ekraah/test/bookings';
import { publishRide } from '@ekraah/test/rides';
import { afterAll, expect, it } from 'vitest';

const RIDER_COUNT = 50;

const databaseUrl = await createTestDatabase();
const backends = await Promise.all([
  startBackendProcess(databaseUrl),
  startBackendProcess(databaseUrl),
]);

afterAll(() => Promise.all(backends.map((backend) => backend.stop())));

it('gives one seat to exactly one of 50 riders who race through two processes', async () => {
  await backends[0].setClock(TEST_START_TIME);
  const ride = await publishRide(await backends[0].createDriver());
  const riders = await Promise.all(
    Array.from({ length: RIDER_COUNT }, (_value, index) => backends[index % 2].createUser()),
  );

  const responses = await Promise.all(riders.map((rider) => requestSeatLock(rider, ride)));

  expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
  expect(responses.filter(({ body }) => body.error?.code === 'seat_taken')).toHaveLength(
    RIDER_COUNT - 1,
  );
});
