import type { NamedPoint } from '@ekraah/core/geometry';
import { useAppNavigation } from '../../navigation';
import { getNow } from '../../services';

/** Returns a function that leaves the current screen for a search of the given trip. */
export function useFindAnotherRide() {
  const navigation = useAppNavigation();

  return (trip: { from: NamedPoint; to: NamedPoint; at: string; seats?: number }): void => {
    const at = new Date(trip.at) > getNow() ? trip.at : undefined;
    navigation.popTo('FindRide', { ...trip, at }, { merge: true });
  };
}
