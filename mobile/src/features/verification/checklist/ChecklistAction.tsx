import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { useCurrentUser } from '../../../services';
import { refreshVerification } from '../queries';
import type { Checklist } from './checklist';

/** The one thing to do next, as the screen's main action. */
export function ChecklistAction({ stage, nextStep }: Checklist) {
  const { t } = useTranslation(['verification', 'common']);
  const navigation = useAppNavigation();
  const { isDriver } = useCurrentUser();

  async function openOfferRide(): Promise<void> {
    // The documents can be newer than the cached user, which Offer ride checks.
    if (!isDriver) await refreshVerification();
    navigation.popTo('OfferRide');
  }

  function getAction() {
    if (stage === 'driver') return { label: t('offerRide'), onPress: openOfferRide };
    if (!nextStep) return { label: t('common:actions.done'), onPress: () => navigation.goBack() };

    const { type, vehicleId, status } = nextStep;
    if (type === 'rc' && !vehicleId) {
      return { label: t('vehicle.addFirst'), onPress: () => navigation.navigate('AddVehicle') };
    }
    return {
      label: t(status === 'rejected' ? 'tryAgain' : `documents.${type}.add`),
      onPress: () => navigation.navigate('Document', { type, vehicleId }),
    };
  }

  return (
    <ActionBar>
      <Button flex {...getAction()} />
    </ActionBar>
  );
}
