import { SECOND_MS } from '@ekraah/core/time';
import { useEffect, useEffectEvent, useRef } from 'react';
import { isTransientError } from './api-error';
import { useSocketConnect } from './socket';

const MAX_RETRY_DELAY_MS = 8 * SECOND_MS;

interface QueuedWriteHandlers<Write> {
  sendWrite: (write: Write) => Promise<void>;
  /** Called for an error that a retry cannot fix. */
  onRefusal: (write: Write, error: unknown) => void;
}

/**
 * Sends `write` until the server accepts or refuses it: with backoff, and at once after a
 * reconnection. The server must store a repeated `clientId` only once.
 */
export function useQueuedWrite<Write extends { clientId: string }>(
  write: Write | undefined,
  { sendWrite, onRefusal }: QueuedWriteHandlers<Write>,
): void {
  const pendingRetry = useRef<() => void>(null);
  useSocketConnect(() => pendingRetry.current?.());

  const attemptWrite = useEffectEvent(async () => {
    if (!write) return { shouldRetry: false };
    try {
      await sendWrite(write);
    } catch (error) {
      if (isTransientError(error)) return { shouldRetry: true };
      onRefusal(write, error);
    }
    return { shouldRetry: false };
  });

  const clientId = write?.clientId;
  useEffect(() => {
    let isActive = true;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;

    function cancelRetry(): void {
      clearTimeout(retryTimeout);
      pendingRetry.current = null;
    }

    async function sendWithBackoff(delayMs: number): Promise<void> {
      cancelRetry();
      const { shouldRetry } = await attemptWrite();
      if (!shouldRetry || !isActive) return;
      pendingRetry.current = () => void sendWithBackoff(Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
      retryTimeout = setTimeout(pendingRetry.current, delayMs);
    }

    if (clientId !== undefined) void sendWithBackoff(SECOND_MS);
    return () => {
      isActive = false;
      cancelRetry();
    };
  }, [clientId]);
}
