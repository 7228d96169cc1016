import { startTestBackend } from '@ekraah/test/backend';
import { TEST_START_TIME } from '@ekraah/test/start-time';
import { beforeEach, expect, it } from 'vitest';
import { recoverInterruptedSeeding } from '.';

const PAST_TIME = '2027-01-03T09:00:00+05:30';

const backend = await startTestBackend();
const runRecovery = () => recoverInterruptedSeeding(backend.context, backend.standIns);

beforeEach(async () => {
  await backend.setClock(TEST_START_TIME);
  await backend.standIns.snapshot.saveSettings();
  await backend.setClock(PAST_TIME);
});

it('restores a clock that an interrupted seeder left in the past', async () => {
  await runRecovery();

  expect(await backend.getTime()).toEqual(new Date(TEST_START_TIME));
});

it('keeps a time that was set after the recovery', async () => {
  await runRecovery();
  await backend.setClock(PAST_TIME);

  await runRecovery();

  expect(await backend.getTime()).toEqual(new Date(PAST_TIME));
});
