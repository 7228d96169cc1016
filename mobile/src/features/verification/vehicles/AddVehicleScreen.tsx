import { vehicleInputSchema, type VehicleInput } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Screen,
  showFormError,
  useDiscardGuard,
  useSchemaForm,
} from '../../../design-system';
import { useScreenExit } from '../../../navigation';
import { useAddVehicle } from '../queries';
import { VehicleFields } from './VehicleFields';

const DEFAULT_VALUES: VehicleInput = {
  plate: '',
  make: '',
  model: '',
  colour: '',
  seatCount: 5,
  fuelType: 'petrol',
  kmPerLitre: 15,
};

export function AddVehicleScreen() {
  const { t } = useTranslation(['verification', 'common']);
  const { replaceScreen } = useScreenExit();
  const form = useSchemaForm(vehicleInputSchema, DEFAULT_VALUES);
  const addVehicle = useAddVehicle((error) => showFormError(form, error));
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  async function saveVehicle(body: VehicleInput): Promise<void> {
    const vehicle = await addVehicle.mutateAsync({ body });
    allowLeave();
    replaceScreen('Document', { type: 'rc', vehicleId: vehicle.id });
  }

  const footer = (
    <ActionBar>
      <Button flex label={t('common:actions.continue')} onPress={form.handleSubmit(saveVehicle)} />
    </ActionBar>
  );
  return (
    <Screen title={t('vehicle.addTitle')} footer={footer}>
      <VehicleFields form={form} />
    </Screen>
  );
}
