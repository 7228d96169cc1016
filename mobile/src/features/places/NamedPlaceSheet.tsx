import {
  MAX_PLACE_NAME_LENGTH,
  savedPlaceRequestSchema,
  type SavedPlace,
} from '@ekraah/core/api/saved-places';
import { useTranslation } from 'react-i18next';
import {
  Button,
  confirmDiscard,
  FormField,
  FormTextField,
  Sheet,
  showFormError,
  useSchemaForm,
} from '../../design-system';
import { PlaceField } from './PlaceField';
import { useAddSavedPlace, useUpdateSavedPlace } from './queries';

/** Edits `place`, or adds a named place if there is none. */
export function NamedPlaceSheet({ place, onClose }: { place?: SavedPlace; onClose: () => void }) {
  const { t } = useTranslation(['places', 'common']);
  const form = useSchemaForm(savedPlaceRequestSchema, {
    kind: 'other',
    name: place?.name ?? '',
    point: place?.point,
  });
  const { isDirty } = form.formState;
  const showError = (error: Error) => showFormError(form, error);
  const addPlace = useAddSavedPlace(showError);
  const updatePlace = useUpdateSavedPlace(showError);

  const savePlace = form.handleSubmit(async ({ kind, ...body }) => {
    if (place) await updatePlace.mutateAsync({ params: { id: place.id }, body });
    else await addPlace.mutateAsync({ body: { kind, ...body } });
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      title={t(place ? 'saved.edit' : 'saved.add.other')}
      onClose={() => void requestClose()}
      footer={<Button label={t('common:actions.save')} onPress={savePlace} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('saved.name')}
        placeholder={t('saved.namePlaceholder')}
        maxLength={MAX_PLACE_NAME_LENGTH}
        errorMessages={{ required: t('saved.nameRequired') }}
      />
      <FormField
        control={form.control}
        name="point"
        errorMessages={{ required: t('saved.locationRequired') }}
        render={(binding) => <PlaceField label={t('saved.location')} {...binding} />}
      />
    </Sheet>
  );
}
