import { getSosState } from '@ekraah/core/safety';
import { useLatestSos } from '../queries';
import { useSosPress } from './use-sos-press';

/** True from the hold of the button until the user is safe or support closes the incident. */
export function useHasActiveSos(): boolean {
  const { press } = useSosPress();
  const event = useLatestSos();
  return press?.status === 'queued' || (event !== null && getSosState(event) === 'active');
}
