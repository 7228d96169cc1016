import { authEndpoints } from '@ekraah/core/api/auth';
import { normalizePhone } from '@ekraah/core/phone';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormTextField,
  Pill,
  showFormError,
  useDiscardGuard,
  useSchemaForm,
} from '../../../design-system';
import { useCurrentUser } from '../../../services';
import { useSendPhoneOtp } from '../queries';
import { FormScreen, type ProfileFormProps } from './FormScreen';
import { PHONE_INPUT_PROPS, toPhoneInputText } from './phone-input';
import { PhoneCodeForm } from './PhoneCodeForm';

/** Takes a number, then its code. The number that is already verified needs no code. */
export function PhoneForm({ onSaved, submitLabel, ...screen }: ProfileFormProps) {
  const { t } = useTranslation(['profile', 'common']);
  const user = useCurrentUser();
  const form = useSchemaForm(authEndpoints.sendPhoneOtp.body, {
    phone: toPhoneInputText(user.phone),
  });
  const sendOtp = useSendPhoneOtp((error) => showFormError(form, error));
  const [pendingPhone, setPendingPhone] = useState<string | null>(null);

  const typedPhone = useWatch({ control: form.control, name: 'phone' });
  const isVerified = user.phoneVerified && normalizePhone(typedPhone) === user.phone;
  const { allowLeave } = useDiscardGuard(form.formState.isDirty && !isVerified);

  async function requestCode({ phone }: { phone: string }): Promise<void> {
    await sendOtp.mutateAsync({ body: { phone } });
    setPendingPhone(phone);
  }

  function handleVerified(): void {
    setPendingPhone(null);
    allowLeave();
    onSaved();
  }

  if (pendingPhone !== null && !isVerified) {
    return (
      <PhoneCodeForm
        {...screen}
        phone={pendingPhone}
        onResend={() => requestCode({ phone: pendingPhone })}
        onChangePhone={() => setPendingPhone(null)}
        onSaved={handleVerified}
      />
    );
  }
  return (
    <FormScreen
      {...screen}
      submitLabel={isVerified ? submitLabel : t('phone.sendCode')}
      onSubmit={isVerified ? handleVerified : form.handleSubmit(requestCode)}
    >
      <FormTextField
        {...PHONE_INPUT_PROPS}
        control={form.control}
        name="phone"
        label={t('phone.label')}
        hint={t(isVerified ? 'phone.changeHint' : 'phone.hint')}
        errorMessages={{ required: t('phone.required') }}
        autoComplete="tel"
        autoFocus={!isVerified}
        trailing={isVerified && <Pill tone="success" label={t('common:people.verified')} />}
      />
    </FormScreen>
  );
}
