import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createEventQueue } from './socket-event-queue';

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

/** Returns a queue whose first event takes `durationMs`. */
function createBusyQueue(durationMs) {
  const enqueueEvent = createEventQueue();
  void enqueueEvent(() => vi.advanceTimersByTimeAsync(durationMs));
  return enqueueEvent;
}

it('starts an event only after the previous one has finished', async () => {
  const startMs = performance.now();
  const enqueueEvent = createBusyQueue(500);

  expect(await enqueueEvent(async () => performance.now() - startMs)).toBe(500);
});

it('runs an event that waited 10 seconds', async () => {
  const enqueueEvent = createBusyQueue(10_000);

  expect(await enqueueEvent(async () => 'handled')).toBe('handled');
});

it('refuses an event that waited longer, without running it', async () => {
  const enqueueEvent = createBusyQueue(10_001);
  const handleEvent = vi.fn();

  await expect(enqueueEvent(handleEvent)).rejects.toMatchObject({ code: 'unavailable' });
  expect(handleEvent).not.toHaveBeenCalled();
});

it('runs a new event after a refusal', async () => {
  const enqueueEvent = createBusyQueue(10_001);
  await Promise.allSettled([enqueueEvent(vi.fn())]);

  expect(await enqueueEvent(async () => 'handled')).toBe('handled');
});
