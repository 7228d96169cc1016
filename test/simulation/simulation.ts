import { ApiError } from '@ekraah/backend/lib/errors';
import { Random } from '@ekraah/bench/lib/random';
import { recoverAndListViolations } from '../support/invariants';
import { TEST_START_TIME } from '../support/start-time';
import { DRIVER_ACTIONS } from './driver-actions';
import { injectRandomFaults, moveClock } from './environment';
import { RIDER_ACTIONS } from './rider-actions';
import { SUPPORT_ACTIONS } from './support-actions';
import { createSimulationState, loadSnapshot } from './state';

// In each round, an action is performed on each of its targets with its `probability`.
const ACTIONS = [...RIDER_ACTIONS, ...DRIVER_ACTIONS, ...SUPPORT_ACTIONS];

const DUPLICATE_PROBABILITY = 0.1;
const MIN_CHECK_INTERVAL = 250;
const MAX_CHECK_COUNT = 100;

/**
 * Runs rounds of concurrent actions until `actionCount` is reached or an invariant is violated.
 * The seed fixes the random choices, but not how concurrent actions interleave.
 */
export async function runSimulation(backend, { seed, actionCount, onProgress = () => {} }) {
  await backend.standIns.clock.setTime(TEST_START_TIME);
  const state = await createSimulationState(backend, new Random(seed));
  const outcomes = Object.fromEntries(
    ACTIONS.map(({ name }) => [name, { succeeded: 0, refused: 0 }]),
  );
  const checkInterval = Math.max(MIN_CHECK_INTERVAL, actionCount / MAX_CHECK_COUNT);
  let performedCount = 0;
  let violations = [];

  while (performedCount < actionCount && violations.length === 0) {
    const nextCheckCount = Math.min(actionCount, performedCount + checkInterval);
    while (performedCount < nextCheckCount) performedCount += await runRound(state, outcomes);
    violations = [
      ...(await recoverAndListViolations(backend)),
      ...(await findPayoutViolations(backend)),
    ];
    onProgress(performedCount);
  }

  const succeededCount = Object.values(outcomes).reduce((sum, { succeeded }) => sum + succeeded, 0);
  return { violations, outcomes, performedCount, succeededCount };
}

/** Returns the number of actions performed. An error other than a refusal ends the simulation. */
async function runRound(state, outcomes) {
  await injectRandomFaults(state);
  const steps = planRound(state.random, await loadSnapshot(state.backend.context));
  const results = await Promise.allSettled([
    moveClock(state),
    ...steps.map((step) => performStep(state, step, outcomes[step.action.name])),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return steps.length;
}

/** Draws a round's steps in random order. Some are duplicated, as by a double tap. */
function planRound(random, snapshot) {
  return ACTIONS.flatMap((action) =>
    action.listTargets(snapshot).map((target) => ({ action, target })),
  )
    .filter(({ action }) => random.drawBoolean(action.probability))
    .flatMap((step) => (random.drawBoolean(DUPLICATE_PROBABILITY) ? [step, step] : [step]))
    .map((step) => ({ ...step, sortKey: random.drawNumber() }))
    .sort((a, b) => a.sortKey - b.sortKey);
}

async function performStep(state, { action, target }, outcome) {
  try {
    await action.performAction(state, target);
    outcome.succeeded++;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw new Error(`Action "${action.name}" failed`, { cause: error });
    }
    outcome.refused++;
  }
}

/** `PaymentGateway` cannot list payouts, so only the stand-in allows this comparison. */
async function findPayoutViolations({ context, standIns }) {
  const payouts = await standIns.payments.listPayouts();
  const sentInr = payouts.reduce((sum, payout) => sum + payout.amountInr, 0);
  const { _sum } = await context.db.payout.aggregate({ _sum: { amountInr: true } });
  if (sentInr === (_sum.amountInr ?? 0)) return [];
  const subject = `payouts (sent ${sentInr}, expected ${_sum.amountInr})`;
  return [{ invariant: 'the gateway sent every payout once', subject }];
}
