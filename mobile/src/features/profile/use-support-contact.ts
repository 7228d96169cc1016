import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../../services';
import { useSupportContactQuery } from './queries';

/** Support's address and the action that writes to it. Undefined until the address has loaded. */
export function useSupportContact() {
  const { t } = useTranslation('profile', { keyPrefix: 'support' });
  const email = useSupportContactQuery().data?.email;
  if (email === undefined) return undefined;

  // `openURL` rejects on a phone that has no email app.
  const composeEmail = () =>
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast(t('noEmailApp', { email }), { kind: 'info' }),
    );
  return { email, action: { label: t('action'), onPress: composeEmail } };
}
