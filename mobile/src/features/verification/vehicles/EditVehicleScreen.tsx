import { vehicleInputSchema, type VehicleInput } from '@ekraah/core/entities';
import { isRegistrationOutdated } from '@ekraah/core/verification';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  confirmAction,
  Screen,
  showFormError,
  useDiscardGuard,
  useSchemaForm,
} from '../../../design-system';
import { useScreenExit, type ScreenProps } from '../../../navigation';
import { showToast } from '../../../services';
import { useRemoveVehicle, useUpdateVehicle } from '../queries';
import { VehicleFields } from './VehicleFields';

export function EditVehicleScreen({ route }: ScreenProps<'EditVehicle'>) {
  const { id, verification, ...savedValues } = route.params.vehicle;
  const { t } = useTranslation(['verification', 'common']);
  const { closeScreen } = useScreenExit();
  const form = useSchemaForm(vehicleInputSchema, savedValues);
  const updateVehicle = useUpdateVehicle((error) => showFormError(form, error));
  const removeVehicle = useRemoveVehicle();
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  function leaveWithToast(message: string): void {
    showToast(message);
    allowLeave();
    closeScreen();
  }

  function confirmNewReview(): Promise<boolean> {
    return confirmAction({
      title: t('vehicle.review.title'),
      message: t('vehicle.review.message'),
      confirmLabel: t('vehicle.review.confirm'),
    });
  }

  async function saveVehicle(body: VehicleInput): Promise<void> {
    const losesApproval = verification === 'approved' && isRegistrationOutdated(savedValues, body);
    if (losesApproval && !(await confirmNewReview())) return;
    await updateVehicle.mutateAsync({ params: { id }, body });
    leaveWithToast(t('vehicle.saved'));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('vehicle.removeTitle', { plate: savedValues.plate }),
      message: t('vehicle.removeMessage'),
      confirmLabel: t('vehicle.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeVehicle.mutateAsync({ params: { id } });
    leaveWithToast(t('vehicle.removed'));
  }

  const footer = (
    <ActionBar>
      <Button flex variant="danger" label={t('common:actions.remove')} onPress={confirmRemoval} />
      <Button flex label={t('common:actions.save')} onPress={form.handleSubmit(saveVehicle)} />
    </ActionBar>
  );
  return (
    <Screen title={t('vehicle.editTitle')} footer={footer}>
      <VehicleFields form={form} />
    </Screen>
  );
}
