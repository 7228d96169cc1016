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
let queries = [];
function recordQuery({ query }) {
  queries.push(query);
  return {};
}
backend.context.db = new PrismaClient({
  adapter: new PrismaPg(backend.context.pool),
  comments: [recordQuery],
});

beforeEach(() => {
  queries = [];
});

function listPlanKeys(isIncluded) {
  return queries.filter(isIncluded).map((query) => JSON.stringify(query));
}

const isCached = ({ modelName, action }) => modelName && !action.startsWith('createMany');
const isRideInsert = ({ modelName, action }) => modelName === 'Ride' && action.startsWith('create');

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

  const planKeys = listPlanKeys(isCached);
  expect(planKeys).not.toHaveLength(0);
  expect(planKeys.filter((key) => UNIQUE_LITERAL_PATTERN.test(key))).toEqual([]);
});

it('compiles the insert of a ride without the timing of its route', async () => {
  await createOfferedRide(backend);

  expect(listPlanKeys(isRideInsert)).toEqual([expect.not.stringMatching(UNIQUE_LITERAL_PATTERN)]);
});
