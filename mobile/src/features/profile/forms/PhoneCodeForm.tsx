import { OTP_LENGTH } from '@ekraah/core/api/auth';
import { formatPhone } from '@ekraah/core/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CodeInput,
  ListGroup,
  ListRow,
  ResendCodeButton,
  TextButton,
} from '../../../design-system';
import { getDevice, isTransientError, translateRequestError } from '../../../services';
import { useVerifyPhoneOtp } from '../queries';
import { FormScreen, type ProfileFormProps } from './FormScreen';

interface PhoneCodeFormProps extends Omit<ProfileFormProps, 'submitLabel'> {
  phone: string;
  onResend: () => Promise<unknown>;
  onChangePhone: () => void;
}

export function PhoneCodeForm({
  phone,
  onResend,
  onChangePhone,
  onSaved,
  ...screen
}: PhoneCodeFormProps) {
  const { t } = useTranslation('profile', { keyPrefix: 'phone' });
  const [code, setCode] = useState('');
  const verifyOtp = useVerifyPhoneOtp({
    onVerified: () => {
      getDevice().playHaptic('success');
      onSaved();
    },
    onError: (error) => {
      getDevice().playHaptic('error');
      // A code that never reached the server stays, so that Verify can send it again.
      if (!isTransientError(error)) setCode('');
    },
  });

  function submitCode(typedCode: string): void {
    verifyOtp.mutate({ body: { phone, code: typedCode } });
  }

  function handleCodeChange(typedCode: string): void {
    setCode(typedCode);
    if (verifyOtp.isError) verifyOtp.reset();
  }

  async function resendCode(): Promise<void> {
    await onResend();
    handleCodeChange('');
  }

  return (
    <FormScreen
      {...screen}
      submitLabel={t('verify')}
      isBusy={verifyOtp.isPending}
      onSubmit={() => submitCode(code)}
    >
      <ListGroup>
        <ListRow
          icon="chatbox-ellipses-outline"
          title={formatPhone(phone)}
          subtitle={t('codeSent')}
          action={
            <TextButton
              label={t('change')}
              accessibilityLabel={t('changeNumber')}
              onPress={onChangePhone}
            />
          }
        />
      </ListGroup>
      <CodeInput
        autoFocus
        label={t('code')}
        length={OTP_LENGTH}
        value={code}
        error={translateRequestError(verifyOtp.error, 'code')}
        onChange={handleCodeChange}
        onComplete={submitCode}
      />
      <ResendCodeButton onResend={resendCode} />
    </FormScreen>
  );
}
