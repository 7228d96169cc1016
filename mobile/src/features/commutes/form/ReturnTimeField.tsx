import { SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow, TimeField } from '../../../design-system';

const DEFAULT_RETURN_TIME = '18:00';

interface ReturnTimeFieldProps {
  value: string | null;
  error: string | undefined;
  onChange: (returnTime: string | null) => void;
}

export function ReturnTimeField({ value, error, onChange }: ReturnTimeFieldProps) {
  const { t } = useTranslation('commutes', { keyPrefix: 'form' });
  return (
    <>
      <SwitchRow
        icon="swap-horizontal"
        label={t('hasReturn')}
        value={value !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_RETURN_TIME : null)}
      />
      {value !== null && (
        <View style={{ paddingBottom: SPACE.md }}>
          <TimeField label={t('returnTime')} value={value} error={error} onChange={onChange} />
        </View>
      )}
    </>
  );
}
