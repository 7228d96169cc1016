import type { SavedPlace } from '@ekraah/core/api/saved-places';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  FormField,
  ListGroup,
  Note,
  QueryFallback,
  Screen,
  showFormError,
  Stack,
  SwitchRow,
  useDiscardGuard,
} from '../../../design-system';
import { useScreenExit } from '../../../navigation';
import { showToast } from '../../../services';
import { useAddSavedPlace, useSavedPlaces } from '../../places';
import { useAddCommute } from '../queries';
import { CommuteFields } from './CommuteFields';
import { ReturnTimeField } from './ReturnTimeField';
import { useCommuteForm, type CommuteFormValues } from './use-commute-form';

export function AddCommuteScreen() {
  const { t } = useTranslation('commutes');
  const placesQuery = useSavedPlaces();
  if (placesQuery.data) return <AddCommuteForm savedPlaces={placesQuery.data.items} />;

  return (
    <Screen title={t('form.addTitle')}>
      <QueryFallback query={placesQuery} />
    </Screen>
  );
}

function AddCommuteForm({ savedPlaces }: { savedPlaces: SavedPlace[] }) {
  const { t } = useTranslation('commutes', { keyPrefix: 'form' });
  const { closeScreen } = useScreenExit();
  const home = savedPlaces.find(({ kind }) => kind === 'home')?.point;
  const work = savedPlaces.find(({ kind }) => kind === 'work')?.point;
  const canSavePlaces = !home && !work;
  const form = useCommuteForm({ from: home, to: work, savesPlaces: canSavePlaces });
  const addCommute = useAddCommute((error) => showFormError(form, error));
  const addPlace = useAddSavedPlace();
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  // Each write is idempotent, so saving again after a partial failure adds no duplicate.
  async function saveCommute({ returnTime, savesPlaces, ...commute }: CommuteFormValues) {
    const { from, to } = commute;
    await addCommute.mutateAsync({ body: commute });
    if (returnTime !== null) {
      await addCommute.mutateAsync({ body: { ...commute, from: to, to: from, time: returnTime } });
    }
    if (savesPlaces && canSavePlaces) {
      await addPlace.mutateAsync({ body: { kind: 'home', point: from } });
      await addPlace.mutateAsync({ body: { kind: 'work', point: to } });
    }
    showToast(t('saved'));
    allowLeave();
    closeScreen();
  }

  return (
    <Screen
      title={t('addTitle')}
      footer={
        <ActionBar>
          <Button flex label={t('save')} onPress={form.handleSubmit(saveCommute)} />
        </ActionBar>
      }
    >
      <Stack gap="lg">
        <CommuteFields control={form.control} />
        <ListGroup>
          <FormField
            control={form.control}
            name="returnTime"
            errorMessages={{ invalid: t('sameTime') }}
            render={(binding) => <ReturnTimeField {...binding} />}
          />
          {canSavePlaces && (
            <FormField
              control={form.control}
              name="savesPlaces"
              render={(binding) => (
                <SwitchRow icon="bookmark-outline" label={t('savePlaces')} {...binding} />
              )}
            />
          )}
        </ListGroup>
        <Note message={t('neverCharges')} />
      </Stack>
    </Screen>
  );
}
