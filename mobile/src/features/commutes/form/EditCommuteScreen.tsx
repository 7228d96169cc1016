import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  confirmAction,
  Screen,
  showFormError,
  Stack,
  useDiscardGuard,
} from '../../../design-system';
import { useScreenExit, type ScreenProps } from '../../../navigation';
import { showToast } from '../../../services';
import { useRemoveCommute, useReplaceCommute } from '../queries';
import { CommuteFields } from './CommuteFields';
import { useCommuteForm, type CommuteFormValues } from './use-commute-form';

export function EditCommuteScreen({ route }: ScreenProps<'EditCommute'>) {
  const { t } = useTranslation(['commutes', 'common']);
  const { closeScreen } = useScreenExit();
  const { id, ...commute } = route.params.commute;
  const form = useCommuteForm(commute);
  const replaceCommute = useReplaceCommute((error) => showFormError(form, error));
  const removeCommute = useRemoveCommute();
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  function finishEditing(message: string): void {
    showToast(message);
    allowLeave();
    closeScreen();
  }

  async function saveCommute({ returnTime, savesPlaces, ...body }: CommuteFormValues) {
    await replaceCommute.mutateAsync({ params: { id }, body });
    finishEditing(t('form.saved'));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('removal.title'),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeCommute.mutateAsync({ params: { id } });
    finishEditing(t('removal.done'));
  }

  const footer = (
    <ActionBar>
      <Button flex variant="danger" label={t('common:actions.remove')} onPress={confirmRemoval} />
      <Button flex label={t('common:actions.save')} onPress={form.handleSubmit(saveCommute)} />
    </ActionBar>
  );

  return (
    <Screen title={t('form.editTitle')} footer={footer}>
      <Stack gap="lg">
        <CommuteFields control={form.control} />
      </Stack>
    </Screen>
  );
}
