import {
  accountNumberSchema,
  bankAccountDetailsSchema,
  type BankAccountDetails,
} from '@ekraah/core/api/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ref } from 'yup';
import {
  ActionBar,
  Button,
  FormField,
  FormTextField,
  Note,
  Screen,
  showFormError,
  Stack,
  Text,
  useDiscardGuard,
  useSchemaForm,
} from '../../../design-system';
import { useScreenExit } from '../../../navigation';
import { showToast, useCurrentUser } from '../../../services';
import { useCheckIfsc, useSendBankAccountOtp } from '../queries';
import { ConfirmAccountSheet, type PendingAccount } from './ConfirmAccountSheet';
import { IfscField } from './IfscField';

const accountFormSchema = bankAccountDetailsSchema.shape({
  repeatedNumber: accountNumberSchema.required().oneOf([ref<string>('accountNumber')], 'invalid'),
});

export function EditPayoutAccountScreen() {
  const { t } = useTranslation('wallet', { keyPrefix: 'accountForm' });
  const { closeScreen } = useScreenExit();
  const { name } = useCurrentUser();
  const form = useSchemaForm(accountFormSchema, {
    holderName: name,
    accountNumber: '',
    repeatedNumber: '',
    ifsc: '',
  });
  const checkIfsc = useCheckIfsc((error) => showFormError(form, error));
  const sendOtp = useSendBankAccountOtp();
  const [pendingAccount, setPendingAccount] = useState<PendingAccount | null>(null);
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  async function requestCode({ holderName, accountNumber, ifsc }: BankAccountDetails) {
    const { bankName } = await checkIfsc.mutateAsync({ query: { ifsc } });
    const { phone } = await sendOtp.mutateAsync({});
    setPendingAccount({ details: { holderName, accountNumber, ifsc }, bankName, phone });
  }

  function handleSaved(): void {
    setPendingAccount(null);
    showToast(t('saved'));
    allowLeave();
    closeScreen();
  }

  const footer = (
    <ActionBar>
      <Button flex label={t('sendCode')} onPress={form.handleSubmit(requestCode)} />
    </ActionBar>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <Stack gap="xl">
        <Text color="muted">{t('intro')}</Text>
        <FormTextField
          control={form.control}
          name="holderName"
          label={t('holderName')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormTextField
          control={form.control}
          name="accountNumber"
          label={t('accountNumber')}
          inputMode="numeric"
          autoComplete="off"
        />
        <FormTextField
          control={form.control}
          name="repeatedNumber"
          label={t('repeatedNumber')}
          errorMessages={{ invalid: t('mismatch') }}
          inputMode="numeric"
          autoComplete="off"
        />
        <FormField
          control={form.control}
          name="ifsc"
          render={(binding) => <IfscField {...binding} />}
        />
        <Note icon="lock-closed-outline" message={t('privacy')} />
      </Stack>
      {pendingAccount && (
        <ConfirmAccountSheet
          account={pendingAccount}
          onResend={() => sendOtp.mutateAsync({})}
          onSaved={handleSaved}
          onClose={() => setPendingAccount(null)}
        />
      )}
    </Screen>
  );
}
