import { preferencesSchema, type Preferences } from '@ekraah/core/entities';
import { needsIdToBook } from '@ekraah/core/matching';
import { object } from '@ekraah/core/schema';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  FormField,
  PreferencesEditor,
  useDiscardGuard,
  useSchemaForm,
} from '../../../design-system';
import { useCurrentUser } from '../../../services';
import { useUpdateProfile } from '../queries';
import { FormScreen, type ProfileFormProps } from './FormScreen';

const formSchema = object({ preferences: preferencesSchema });

export function PreferencesForm({ onSaved, ...screen }: ProfileFormProps) {
  const { t } = useTranslation('profile', { keyPrefix: 'preferences' });
  const user = useCurrentUser();
  const form = useSchemaForm(formSchema, { preferences: user.preferences });
  const updateProfile = useUpdateProfile();
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  async function savePreferences(body: { preferences: Preferences }): Promise<void> {
    await updateProfile.mutateAsync({ body });
    allowLeave();
    onSaved();
  }

  return (
    <FormScreen {...screen} onSubmit={form.handleSubmit(savePreferences)}>
      <FormField
        control={form.control}
        name="preferences"
        render={({ value, onChange }) => (
          <PreferencesEditor
            value={value}
            onChange={onChange}
            sameGenderNotice={
              needsIdToBook({ ...user, preferences: value }) && (
                <Banner icon="shield-checkmark" message={t('sameGenderNeedsId')} />
              )
            }
          />
        )}
      />
    </FormScreen>
  );
}
