import { useEffect, type ReactNode } from 'react';
import { useScreenExit } from '../../navigation';
import { useCurrentUser } from '../../services';
import { useVehicles } from '../verification';
import { FormFallback } from './FormFallback';
import type { Vehicles } from './form/use-offer-form';

interface DriverGateProps {
  title: string;
  children: (vehicles: Vehicles) => ReactNode;
}

/** Renders `children` with a verified driver's approved vehicles, and sends anyone else to Verification. */
export function DriverGate({ title, children }: DriverGateProps) {
  const { replaceScreen } = useScreenExit();
  const { isDriver } = useCurrentUser();
  const vehiclesQuery = useVehicles();
  const [firstVehicle, ...otherVehicles] =
    vehiclesQuery.data?.filter(({ verification }) => verification === 'approved') ?? [];
  const hasNoVehicle = vehiclesQuery.isSuccess && !vehiclesQuery.isFetching && !firstVehicle;
  const needsVerification = !isDriver || hasNoVehicle;

  useEffect(() => {
    if (needsVerification) replaceScreen('Verification', undefined);
  }, [needsVerification, replaceScreen]);

  if (needsVerification || !firstVehicle)
    return <FormFallback title={title} query={vehiclesQuery} />;
  return children([firstVehicle, ...otherVehicles]);
}
