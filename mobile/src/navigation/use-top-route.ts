import { useCallback, useSyncExternalStore } from 'react';
import { useAppNavigation } from './use-app-navigation';

/**
 * The top of the stack, for a component that is mounted beside the navigator.
 * Undefined until the first navigation, while the app is on its initial screen.
 */
export function useTopRoute() {
  const navigation = useAppNavigation();
  return useSyncExternalStore(
    useCallback((listener) => navigation.addListener('state', listener), [navigation]),
    () => navigation.getState()?.routes.at(-1),
  );
}
