import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * The top of the stack, for a component that is mounted beside the navigator.
 * Undefined until the first navigation, while the app is on its initial screen.
 */
export function useTopRoute() {
  const navigation = useNavigation();
  return useSyncExternalStore(
    useCallback((listener) => navigation.addListener('state', listener), [navigation]),
    () => navigation.getState()?.routes.at(-1),
  );
}
