import { randomUUID } from 'node:crypto';
import { startTestBackend } from '@ekraah/test/backend';
import { createOfferedRide } from '@ekraah/test/booking-scenarios';
import { requestSeatLock } from '@ekraah/test/bookings';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

it("keeps a blocked rider out of the driver's ride", async () => {
  const { driver, rider, ride } = await createOfferedRide(backend);
  await driver.put(`/me/blocks/${rider.id}`);
  expect((await requestSeatLock(rider, ride)).status).toBe(403);
});

it.each([
  ['driver', 'rider', 201],
  ['rider', 'driver', 403],
])(
  "after a driver's block, the %s unblocking the %s gives a lock %d",
  async (caller, other, expectedStatus) => {
    const scenario = await createOfferedRide(backend);
    await scenario.driver.put(`/me/blocks/${scenario.rider.id}`);
    await scenario[caller].delete(`/me/blocks/${scenario[other].id}`);
    expect((await requestSeatLock(scenario.rider, scenario.ride)).status).toBe(expectedStatus);
  },
);

it('lists each blocked person once across pages', async () => {
  const [user, ...others] = await Promise.all(
    Array.from({ length: 4 }, () => backend.createUser()),
  );
  for (const { id } of [...others, ...others]) await user.put(`/me/blocks/${id}`);

  const { body: first } = await user.get('/me/blocks', { limit: 2 });
  const { body: second } = await user.get('/me/blocks', { cursor: first.nextCursor });

  expect([...first.items, ...second.items].map(({ person }) => person.id).sort()).toEqual(
    others.map(({ id }) => id).sort(),
  );
});

it('does not show a block to the blocked person', async () => {
  const { driver, rider } = await createOfferedRide(backend);
  await driver.put(`/me/blocks/${rider.id}`);
  expect((await rider.get(`/users/${driver.id}/reputation`)).body.isBlocked).toBe(false);
});

it('refuses to block oneself', async () => {
  const user = await backend.createUser();
  expect((await user.put(`/me/blocks/${user.id.toUpperCase()}`)).status).toBe(422);
});

it('refuses to block an unknown user', async () => {
  const user = await backend.createUser();
  expect((await user.put(`/me/blocks/${randomUUID()}`)).status).toBe(404);
});
