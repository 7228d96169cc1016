import { personalDetailsSchema, type PersonalDetails } from '@ekraah/core/api/users';
import { listOutdatedDocumentTypes } from '@ekraah/core/verification';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  confirmAction,
  FormField,
  FormTextField,
  showFormError,
  useDiscardGuard,
  useSchemaForm,
} from '../../../design-system';
import { useCurrentUser } from '../../../services';
import { useUpdateProfile } from '../queries';
import { FormScreen, type ProfileFormProps } from './FormScreen';
import { GenderField } from './GenderField';
import { PhotoPicker } from './PhotoPicker';

export function PersonalDetailsForm({
  onSaved,
  children,
  ...screen
}: PropsWithChildren<ProfileFormProps>) {
  const { t } = useTranslation('profile', { keyPrefix: 'details' });
  const user = useCurrentUser();
  const form = useSchemaForm(personalDetailsSchema, { name: user.name, gender: user.gender });
  const updateProfile = useUpdateProfile((error) => showFormError(form, error));
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  function confirmNewReview(): Promise<boolean> {
    return confirmAction({
      title: t('review.title'),
      message: t(user.isDriver ? 'review.driverMessage' : 'review.riderMessage'),
      confirmLabel: t('review.confirm'),
    });
  }

  async function saveDetails(details: PersonalDetails): Promise<void> {
    const losesApproval =
      user.verification === 'approved' && listOutdatedDocumentTypes(user, details).length > 0;
    if (losesApproval && !(await confirmNewReview())) return;
    await updateProfile.mutateAsync({ body: details });
    allowLeave();
    onSaved();
  }

  return (
    <FormScreen {...screen} onSubmit={form.handleSubmit(saveDetails)}>
      <PhotoPicker />
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        errorMessages={{ required: t('nameRequired') }}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormField
        control={form.control}
        name="gender"
        render={(field) => <GenderField {...field} />}
      />
      {children}
    </FormScreen>
  );
}
