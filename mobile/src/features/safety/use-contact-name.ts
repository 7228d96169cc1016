import type { ContactSms } from '@ekraah/core/api/trip-sharing';
import { formatPhone } from '@ekraah/core/phone';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../services';

/** The emergency contact's name, or the number of `sms` if the contact has changed since. */
export function useContactName(sms: ContactSms | null | undefined): string {
  const { t } = useTranslation('safety');
  const { emergencyName, emergencyPhone } = useCurrentUser();
  if (sms && sms.phone !== emergencyPhone) return formatPhone(sms.phone);
  return emergencyName ?? t('emergencyContact');
}
