import { DAY_MS, HOUR_MS } from '@ekraah/core/time';
import { createApiClient } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { buildRideRequest } from '@ekraah/test/rides';
import { expect, it } from 'vitest';

const backend = await startTestBackend();
const secondBackend = await startTestBackend({ databaseUrl: backend.databaseUrl });

function postWithKey(driver, overrides = {}, client = driver) {
  return client.post('/rides', buildRideRequest(driver, overrides), { 'Idempotency-Key': 'key-1' });
}

it('makes one ride from concurrent duplicates through two servers', async () => {
  const driver = await backend.createDriver();
  const secondClient = createApiClient(secondBackend.url, driver.token);

  const responses = await Promise.all(
    [driver, secondClient, driver, secondClient].map((client) => postWithKey(driver, {}, client)),
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
  expect(new Set(responses.map(({ body }) => body.rides[0].id)).size).toBe(1);
});

it('returns the same series for a repeated key', async () => {
  const driver = await backend.createDriver();
  const recurrence = { weekdays: [1, 3], endDate: '2027-02-28' };
  const first = await postWithKey(driver, { recurrence });

  const second = await postWithKey(driver, { recurrence });

  expect(second.body).toEqual(first.body);
});

it('answers a retry after the departure has passed', async () => {
  const driver = await backend.createDriver();
  const first = await postWithKey(driver);
  await backend.advanceClock(7 * HOUR_MS);

  const second = await postWithKey(driver);

  expect(second.body.rides[0].id).toBe(first.body.rides[0].id);
});

it('refuses the same key with another body', async () => {
  const driver = await backend.createDriver();
  await postWithKey(driver);

  const { status, body } = await postWithKey(driver, { pricePerSeatInr: 90 });

  expect([status, body.error.code]).toEqual([409, 'idempotency_key_reused']);
});

it('does not spend a key on a refused request', async () => {
  const driver = await backend.createDriver();
  await postWithKey(driver, { pricePerSeatInr: 121 });

  expect((await postWithKey(driver)).status).toBe(201);
});

it('scopes a key to its driver', async () => {
  await postWithKey(await backend.createDriver());
  const driver = await backend.createDriver();

  const { body } = await postWithKey(driver);

  expect(body.rides[0].driverId).toBe(driver.id);
});

it('deletes a receipt after a day', async () => {
  const driver = await backend.createDriver();
  await postWithKey(driver);

  await backend.advanceClock(DAY_MS);

  expect(await backend.db.publishReceipt.count({ where: { driverId: driver.id } })).toBe(0);
});
