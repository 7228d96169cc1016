import { emergencyContactSchema, type EmergencyContact } from '@ekraah/core/api/users';
import { useTranslation } from 'react-i18next';
import {
  FormTextField,
  Note,
  showFormError,
  useDiscardGuard,
  useSchemaForm,
} from '../../../design-system';
import { useCurrentUser } from '../../../services';
import { useUpdateProfile } from '../queries';
import { FormScreen, type ProfileFormProps } from './FormScreen';
import { PHONE_INPUT_PROPS, toPhoneInputText } from './phone-input';

export function EmergencyContactForm({ onSaved, ...screen }: ProfileFormProps) {
  const { t } = useTranslation('profile', { keyPrefix: 'contact' });
  const user = useCurrentUser();
  const form = useSchemaForm(emergencyContactSchema, {
    emergencyName: user.emergencyName ?? '',
    emergencyPhone: toPhoneInputText(user.emergencyPhone),
  });
  const updateProfile = useUpdateProfile((error) => showFormError(form, error));
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  async function saveContact(contact: EmergencyContact): Promise<void> {
    await updateProfile.mutateAsync({ body: contact });
    allowLeave();
    onSaved();
  }

  return (
    <FormScreen {...screen} onSubmit={form.handleSubmit(saveContact)}>
      <FormTextField
        control={form.control}
        name="emergencyName"
        label={t('name')}
        errorMessages={{ required: t('nameRequired') }}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('emergencyPhone')}
      />
      <FormTextField
        {...PHONE_INPUT_PROPS}
        control={form.control}
        name="emergencyPhone"
        label={t('phone')}
        errorMessages={{ required: t('phoneRequired') }}
        autoComplete="off"
      />
      <Note icon="lock-closed-outline" message={t('privacy')} />
    </FormScreen>
  );
}
