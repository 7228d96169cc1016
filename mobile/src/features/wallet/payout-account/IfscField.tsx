import { useTranslation } from 'react-i18next';
import { Icon, TextField } from '../../../design-system';
import { ApiError, translateFieldError } from '../../../services';
import { useBank } from '../queries';

interface IfscFieldProps {
  value: string;
  error: string | undefined;
  onChange: (ifsc: string) => void;
}

/** Shows the bank's name as soon as the IFSC is complete. */
export function IfscField({ value, error, onChange }: IfscFieldProps) {
  const { t } = useTranslation('wallet', { keyPrefix: 'accountForm' });
  const { data: bank, error: lookupError } = useBank(value);
  const lookupCode = lookupError instanceof ApiError ? lookupError.fields.ifsc : undefined;

  return (
    <TextField
      label={t('ifsc')}
      hint={bank?.bankName ?? t('ifscHint')}
      error={error ?? translateFieldError(lookupCode)}
      value={value}
      onChangeText={onChange}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      trailing={bank && <Icon name="checkmark-circle" size={22} color="success" />}
    />
  );
}
