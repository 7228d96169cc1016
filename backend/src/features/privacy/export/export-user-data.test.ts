import { createAccountHistory } from '@ekraah/test/account-history';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend, TEST_START_TIME } from '@ekraah/test/backend';
import { beforeAll, expect, it } from 'vitest';

const backend = await startTestBackend();
let history;

beforeAll(async () => {
  await backend.setClock(TEST_START_TIME);
  history = await createAccountHistory(backend);
});

async function listExportedValues(user, values) {
  const text = JSON.stringify(await requireSuccess(user.get('/me/export')));
  return values.filter((value) => text.includes(value));
}

it("holds the user's details, places, words and bank account", async () => {
  const values = [
    ...history.personalValues,
    'This is Zubeida',
    'Ask Zubeida',
    'A trip with Zubeida',
    'holderName',
  ];
  expect(await listExportedValues(history.subject, values)).toEqual(values);
});

it("holds nobody else's surname, contacts or messages", async () => {
  const values = [history.rider, history.driver, history.reviewer].flatMap(({ user }) => [
    user.name.split(' ')[1],
    user.phone,
    user.email,
    user.emergencyPhone,
  ]);
  expect(await listExportedValues(history.subject, values)).toEqual([]);
});

it("holds no rider's pickup in a driver's export", async () => {
  const { pickup } = history.riddenTrip.booking;
  expect(await listExportedValues(history.driver, [String(pickup.lat)])).toEqual([]);
});

it("holds no reviewer's note and no secret", async () => {
  const values = ['Spoke to Zubeida', 'Hash"', 'encrypted', history.subject.token];
  expect(await listExportedValues(history.subject, values)).toEqual([]);
});
