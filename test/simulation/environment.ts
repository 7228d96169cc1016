import { setTimeout as sleep } from 'node:timers/promises';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@ekraah/core/time';

const MAX_CLOCK_CHANGE_DELAY_MS = 100;

/** Sets how riders pay and how the gateway and the SMS vendor fail during one round. */
export async function injectRandomFaults({ backend, random }) {
  const { faults, payments } = backend.standIns;
  await payments.setBehaviour({
    outcome: random.drawBoolean(0.88) ? 'pay' : random.pickItem(['fail', 'hang']),
    delayMs: random.drawBoolean(0.85) ? 0 : random.drawInteger(1, 1000),
  });
  await faults.setFaults(drawFaults(random));
}

/** Moves the clock while a round's actions are in flight. Some rounds leave deadlines unswept. */
export async function moveClock({ backend, random }) {
  const nextTime = addMilliseconds(backend.context.clock.now(), drawClockStepMs(random));
  const shouldSweep = random.drawBoolean(0.5);
  await sleep(random.drawInteger(0, MAX_CLOCK_CHANGE_DELAY_MS));
  await backend.standIns.clock.setTime(nextTime.toISOString());
  if (shouldSweep) await backend.runSweep();
}

function drawFaults(random) {
  // Each timeout takes 5 s of real time, so they are rare.
  if (random.drawBoolean(0.005)) return { gateway: 'timeout', probability: 0.2 };
  if (random.drawBoolean(0.75)) return {};
  return {
    ...random.pickItem([
      { gateway: 'fail' },
      { gateway: 'lose_response' },
      { refuseCapture: true },
      { sms: 'fail' },
    ]),
    probability: 0.4,
  };
}

function drawClockStepMs(random) {
  if (random.drawBoolean(0.008)) return random.drawInteger(DAY_MS, 7 * DAY_MS);
  if (random.drawBoolean(0.02)) return random.drawInteger(-HOUR_MS / 2, 3 * HOUR_MS);
  return random.drawInteger(0, 3 * MINUTE_MS);
}
