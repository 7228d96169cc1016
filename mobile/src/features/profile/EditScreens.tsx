import { formatPhone } from '@ekraah/core/phone';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Text } from '../../design-system';
import { useScreenExit, type ScreenProps } from '../../navigation';
import { showToast, useCurrentUser } from '../../services';
import { EmergencyContactForm } from './forms/EmergencyContactForm';
import type { ProfileFormProps } from './forms/FormScreen';
import { PersonalDetailsForm } from './forms/PersonalDetailsForm';
import { PhoneForm } from './forms/PhoneForm';
import { PreferencesForm } from './forms/PreferencesForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation('profile');
  const { phone, email } = useCurrentUser();
  return (
    <PersonalDetailsForm {...useEditFormProps('details')}>
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          title={t('phone.label')}
          subtitle={formatPhone(phone ?? '')}
          onPress={() => navigation.navigate('EditPhone')}
        />
        {email !== null && (
          <ListRow icon="logo-google" title={t('details.googleAccount')} subtitle={email} />
        )}
      </ListGroup>
    </PersonalDetailsForm>
  );
}

export function EditPhoneScreen() {
  return <PhoneForm {...useEditFormProps('phone')} />;
}

export function EditEmergencyContactScreen() {
  return <EmergencyContactForm {...useEditFormProps('contact')} />;
}

export function EditPreferencesScreen() {
  return <PreferencesForm {...useEditFormProps('preferences')} />;
}

function useEditFormProps(
  section: 'details' | 'phone' | 'contact' | 'preferences',
): ProfileFormProps {
  const { t } = useTranslation(['profile', 'common']);
  const { closeScreen } = useScreenExit();
  return {
    title: t(`${section}.title`),
    header: <Text color="muted">{t(`${section}.intro`)}</Text>,
    submitLabel: t('common:actions.save'),
    onSaved: () => {
      showToast(t(`${section}.saved`));
      closeScreen();
    },
  };
}
