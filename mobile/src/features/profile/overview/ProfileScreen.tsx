import { useTranslation } from 'react-i18next';
import { Button, Columns, confirmAction, TabScreen } from '../../../design-system';
import { useAppNavigation, useRefetchOnFocus } from '../../../navigation';
import { signOut, useCurrentUserQuery } from '../../../services';
import { EcoCard } from '../eco/EcoCard';
import { AccountWarnings } from './AccountWarnings';
import { ProfileHeader } from './ProfileHeader';
import { ProfileMenu } from './ProfileMenu';

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'privacy']);
  const navigation = useAppNavigation();
  const { refetch } = useCurrentUserQuery();
  useRefetchOnFocus(refetch);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <TabScreen onRefresh={refetch}>
      <ProfileHeader />
      <AccountWarnings />
      <EcoCard onPress={() => navigation.navigate('EcoImpact')} />
      <ProfileMenu />
      <Columns>
        <Button flex variant="secondary" label={t('signOut.action')} onPress={confirmSignOut} />
        <Button
          flex
          variant="danger"
          label={t('privacy:deletion.title')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </Columns>
    </TabScreen>
  );
}
