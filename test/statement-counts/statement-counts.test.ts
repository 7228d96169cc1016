import { getSweepTask } from '@ekraah/bench/lib/sweep-tasks';
import { expect, it } from 'vitest';
import { startTestBackend } from '../support/backend';
import { CALL_SCENARIOS } from './call-scenarios';
import { countStatements } from './count-statements';
import { SWEEP_SCENARIOS } from './sweep-scenarios';

const backend = await startTestBackend();

/** Only the task sees the time `dueAt`, so the backend's own sweep leaves its rows alone. */
async function countSweepStatements({ taskName, dueAt, createRow }, rowCount) {
  const task = getSweepTask(taskName);
  const runTask = (context) => task({ ...context, clock: { now: () => new Date(dueAt) } });
  // This processes the rows that earlier tests left.
  await expect.poll(() => runTask(backend.context)).toBe(0);
  await Promise.all(Array.from({ length: rowCount }, () => createRow(backend)));

  return countStatements(backend, async (context) => {
    expect(await runTask(context)).toBe(rowCount);
  });
}

it.each(Object.entries(CALL_SCENARIOS))(
  '%s takes as many statements for 3 rows as for 2',
  async (_name, prepareOperation) => {
    const expectedCount = await countStatements(backend, await prepareOperation(backend, 2));

    expect(expectedCount).toBeGreaterThan(0);
    expect(await countStatements(backend, await prepareOperation(backend, 3))).toBe(expectedCount);
  },
);

it.each(SWEEP_SCENARIOS)(
  '$taskName takes as many statements for 4 rows as for 2',
  async (scenario) => {
    const expectedCount = await countSweepStatements(scenario, 2);

    expect(expectedCount).toBeGreaterThan(0);
    expect(await countSweepStatements(scenario, 4)).toBe(expectedCount);
  },
);
