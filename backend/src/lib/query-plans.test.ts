import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { createBookedRide, createOfferedRide } from '@ekraah/test/booking-scenarios';
import { buildRideRequest } from '@ekraah/test/rides';
import { PrismaPg } from '@prisma/adapter-pg';
import { beforeEach, expect, it } from 'vitest';
import { PrismaClient } from './database';

/** A timestamp, an id or a route's timing. Each differs in every call, and so adds a cached plan. */
const UNIQUE_LITERAL_PATTERN =
  /"\d{4}-\d\d-\d\dT|"[\da-f]{8}-[\da-f]{4}-|"vertexSeconds":(\{"set":)?\[/;

const backend = await startTestBackend();

// A comment plugin receives each query in the form that keys its plan.
let planKeys = [];
function recordPlanKey({ query }) {
  const isCached = query.modelName && !query.action.startsWith('createMany');
  if (isCached) planKeys.push(JSON.stringify(query));
  return {};
}
backend.context.db = new PrismaClient({
  adapter: new PrismaPg(backend.context.pool),
  comments: [recordPlanKey],
});

beforeEach(() => {
  planKeys = [];
});

async function publishWithReceipt() {
  const driver = await backend.createDriver();
  await requireSuccess(
    driver.post('/rides', buildRideRequest(driver), { 'Idempotency-Key': 'key-1' }),
  );
}

async function editRide() {
  const { driver, ride } = await createOfferedRide(backend);
  await requireSuccess(driver.patch(`/rides/${ride.id}`, { pricePerSeatInr: 95 }));
}

it.each([
  ['a booking', () => createBookedRide(backend)],
  ['publishing with an idempotency key', publishWithReceipt],
  ['editing a ride', editRide],
])('caches only reusable query plans for %s', async (_name, runOperation) => {
  await runOperation();

  expect(planKeys).not.toHaveLength(0);
  expect(planKeys.filter((key) => UNIQUE_LITERAL_PATTERN.test(key))).toEqual([]);
});
