import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { useCurrentUser } from '../../../services';

export function ProfileMenu() {
  const { t } = useTranslation(['profile', 'commutes', 'privacy', 'ratings']);
  const navigation = useAppNavigation();
  const { verification } = useCurrentUser();

  return (
    <ListGroup>
      <ListRow
        icon="star-outline"
        title={t('ratings:received.title')}
        onPress={() => navigation.navigate('Ratings')}
      />
      <ListRow
        icon="options-outline"
        title={t('preferences.title')}
        onPress={() => navigation.navigate('EditPreferences')}
      />
      <ListRow
        icon="repeat-outline"
        title={t('commutes:title')}
        onPress={() => navigation.navigate('Commutes')}
      />
      <ListRow
        icon="car-outline"
        tone={verification === 'rejected' ? 'danger' : 'accent'}
        title={t('documents.title')}
        subtitle={verification === 'approved' ? undefined : t(`documents.${verification}`)}
        onPress={() => navigation.navigate('Verification')}
      />
      <ListRow
        icon="call-outline"
        title={t('contact.title')}
        onPress={() => navigation.navigate('EditEmergencyContact')}
      />
      <ListRow
        icon="lock-closed-outline"
        title={t('privacy:title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="help-circle-outline"
        title={t('help.title')}
        onPress={() => navigation.navigate('Help')}
      />
      <ListRow
        icon="settings-outline"
        title={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </ListGroup>
  );
}
