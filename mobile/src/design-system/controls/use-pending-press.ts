import { useRef, useState } from 'react';
import { ApiError } from '../../services';

/** Ignores presses while the promise that `onPress` returned is pending. */
export function usePendingPress(onPress: () => unknown) {
  // State alone would admit a second tap that lands before the next render.
  const isLocked = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function handlePress(): void {
    if (isLocked.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isLocked.current = true;
    setIsPending(true);
    void result.catch(ignoreApiError).finally(() => {
      isLocked.current = false;
      setIsPending(false);
    });
  }

  return { isPending, handlePress };
}

/** `mutateAsync` rejects after its mutation has already shown the error. */
function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}
