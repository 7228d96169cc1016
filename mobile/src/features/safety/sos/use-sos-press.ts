import type { Vehicle } from '@ekraah/core/entities';
import { usePersistentState } from '../../../services';

export interface SosTrip {
  rideId: string;
  /** Absent if the trip has not loaded. */
  vehicle?: Pick<Vehicle, 'colour' | 'make' | 'model' | 'plate'>;
}

export interface SosPress extends SosTrip {
  clientId: string;
  status: 'queued' | 'delivered' | 'refused';
  /** The server did not accept the press in time, so the SMS composer was offered. */
  hasFallenBack: boolean;
}

/** The latest hold of the SOS button on this device, saved so that it survives a restart. */
export function useSosPress() {
  const [press, updateValue] = usePersistentState<SosPress | null>('sos-press', null);

  return {
    press,
    setPress: (nextPress: SosPress | null) => updateValue(() => nextPress),
    /** Does nothing if the press has since been cancelled or replaced. */
    updatePress: (clientId: string, changes: Partial<SosPress>) =>
      updateValue((current) =>
        current?.clientId === clientId ? { ...current, ...changes } : current,
      ),
  };
}
