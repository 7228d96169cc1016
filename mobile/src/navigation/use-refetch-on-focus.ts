import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Refetches when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus(refetch: () => Promise<unknown>): void {
  const hasBeenFocused = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) void refetch();
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
