import { expect, it } from 'vitest';
import { startTestBackend } from '../support/backend';
import { runSimulation } from './simulation';

const backend = await startTestBackend({ logLevel: 'silent' });

it('keeps every invariant under concurrent actions, clock jumps and gateway faults', async () => {
  const result = await runSimulation(backend, { seed: 1, actionCount: 750 });

  expect(result.violations).toEqual([]);
  expect(result.succeededCount).toBeGreaterThan(result.performedCount / 2);
}, 300_000);
