import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend, TEST_START_TIME } from '@ekraah/test/backend';
import { addVehicle } from '@ekraah/test/verification';
import { expect, it } from 'vitest';

const backend = await startTestBackend();
await backend.setClock(TEST_START_TIME);
const reviewer = await backend.createReviewer();
const otherUser = await backend.createUser({ name: 'Kabir Shah' });
const user = await backend.createUser({ name: "Kavya D'Souza", email: 'kavya@example.com' });
await backend.db.user.update({ where: { id: user.id }, data: { phone: '+919876543210' } });
await addVehicle(user, { plate: 'KA 01 AB 1234' });

async function searchUserIds(q) {
  const { items } = await requireSuccess(reviewer.get('/review/users', { q }));
  return items.map(({ id }) => id);
}

it.each([
  'kav',
  'ka d',
  " d'souza   KAVYA ",
  '098765-43210',
  '+91 98765 43210',
  ' Kavya@Example.com',
  'ka01ab1234',
  'KA-01 AB 1234',
])('finds a user by %j', async (text) => {
  expect(await searchUserIds(text)).toEqual([user.id]);
});

it.each(['%', 'k_vya', '\\'])('treats %j as text rather than a pattern', async (text) => {
  expect(await searchUserIds(text)).toEqual([]);
});

it('matches two letters only at the start of a word', async () => {
  expect(await searchUserIds('vy')).toEqual([]);
});

it("lists the newest accounts for a blank query, without the reviewer's own", async () => {
  expect(await searchUserIds(' ')).toEqual([user.id, otherUser.id]);
});

it("leaves the emergency contact out of a user's record", async () => {
  const record = await requireSuccess(reviewer.get(`/review/users/${user.id}`));

  expect(record.vehicles).toMatchObject([{ plate: 'KA 01 AB 1234' }]);
  expect(JSON.stringify(record)).not.toContain(user.user.emergencyPhone);
});
