import { OTP_LENGTH } from '@ekraah/core/api/auth';
import type { BankAccountDetails } from '@ekraah/core/api/wallet';
import { formatPhone } from '@ekraah/core/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CodeInput, ResendCodeButton, Sheet, Stack, Text } from '../../../design-system';
import { isTransientError, translateRequestError } from '../../../services';
import { useSetBankAccount } from '../queries';

export interface PendingAccount {
  details: BankAccountDetails;
  bankName: string;
  /** The number that the code was sent to. */
  phone: string;
}

interface ConfirmAccountSheetProps {
  account: PendingAccount;
  onResend: () => Promise<unknown>;
  onSaved: () => void;
  onClose: () => void;
}

export function ConfirmAccountSheet({
  account: { details, bankName, phone },
  onResend,
  onSaved,
  onClose,
}: ConfirmAccountSheetProps) {
  const { t } = useTranslation('wallet', { keyPrefix: 'accountCode' });
  const [code, setCode] = useState('');
  const setAccount = useSetBankAccount({
    onSuccess: onSaved,
    onError: (error) => {
      if (!isTransientError(error)) setCode('');
    },
  });

  function saveAccount(typedCode: string): void {
    setAccount.mutate({ body: { ...details, code: typedCode } });
  }

  return (
    <Sheet
      isOpen
      title={t('title')}
      onClose={onClose}
      footer={
        <Button label={t('save')} isBusy={setAccount.isPending} onPress={() => saveAccount(code)} />
      }
    >
      <Text color="muted">{t('message', { phone: formatPhone(phone), bank: bankName })}</Text>
      <Stack gap="lg" paddingY="sm">
        <CodeInput
          autoFocus
          isLabelHidden
          label={t('label')}
          length={OTP_LENGTH}
          value={code}
          error={translateRequestError(setAccount.error, 'code')}
          onChange={(typedCode) => {
            setCode(typedCode);
            if (setAccount.isError) setAccount.reset();
          }}
          onComplete={saveAccount}
        />
        <ResendCodeButton onResend={onResend} />
      </Stack>
    </Sheet>
  );
}
