import { formatPhone } from '@ekraah/core/phone';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../design-system';
import { getDevice, showErrorToast, useCurrentUser } from '../../services';

export function EmergencyContactRow() {
  const { t } = useTranslation('safety', { keyPrefix: 'contact' });
  const { emergencyName, emergencyPhone } = useCurrentUser();
  if (emergencyName === null || emergencyPhone === null) return null;

  return (
    <ListRow
      icon="call-outline"
      tone="success"
      title={t('call', { name: emergencyName })}
      subtitle={t('detail', { phone: formatPhone(emergencyPhone) })}
      onPress={() => getDevice().dialPhone(emergencyPhone).catch(showErrorToast)}
    />
  );
}
