import { SECOND_MS } from '@ekraah/core/time';
import { ApiError } from '../lib/errors';

/** By then the app has stopped waiting for the acknowledgement, and a ping has been superseded. */
const MAX_WAIT_MS = 10 * SECOND_MS;

/** Runs events one at a time. It refuses those that waited too long, so overload leaves no backlog. */
export function createEventQueue() {
  let previousEvent: Promise<unknown> = Promise.resolve();

  return function enqueueEvent<Result>(handleEvent: () => Promise<Result>): Promise<Result> {
    const deadlineMs = performance.now() + MAX_WAIT_MS;
    const result = previousEvent.then(() => {
      if (performance.now() > deadlineMs) {
        throw new ApiError('unavailable', `The event was queued for more than ${MAX_WAIT_MS} ms`);
      }
      return handleEvent();
    });
    previousEvent = result.catch(() => undefined);
    return result;
  };
}
