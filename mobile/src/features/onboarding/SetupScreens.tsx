import { useTranslation } from 'react-i18next';
import { Stack, Text, TextButton } from '../../design-system';
import type { ScreenProps } from '../../navigation';
import { signOut, useCurrentUser } from '../../services';
import { EmergencyContactForm, PersonalDetailsForm, PhoneForm, PreferencesForm } from '../profile';
import { StepHeader } from './StepHeader';

// Each step is a route, so the system's back button and gesture return to the previous step.

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { email } = useCurrentUser();
  return (
    <PersonalDetailsForm
      title={t('title')}
      header={<StepHeader step="details" />}
      submitLabel={t('common:actions.continue')}
      onSaved={() => navigation.navigate('PhoneSetup')}
    >
      <Stack flex gap="xs" align="center" justify="flex-end">
        <Text variant="caption" color="muted" align="center">
          {email}
        </Text>
        <TextButton label={t('switchAccount')} onPress={signOut} />
      </Stack>
    </PersonalDetailsForm>
  );
}

export function PhoneSetupScreen({ navigation }: ScreenProps<'PhoneSetup'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <PhoneForm
      title={t('title')}
      header={<StepHeader step="phone" />}
      submitLabel={t('common:actions.continue')}
      onSaved={() => navigation.navigate('ContactSetup')}
    />
  );
}

export function ContactSetupScreen({ navigation }: ScreenProps<'ContactSetup'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <EmergencyContactForm
      title={t('title')}
      header={<StepHeader step="contact" />}
      submitLabel={t('common:actions.save')}
      onSaved={() => navigation.navigate('Preferences')}
    />
  );
}

export function PreferencesSetupScreen({ navigation }: ScreenProps<'Preferences'>) {
  const { t } = useTranslation('onboarding');
  return (
    <PreferencesForm
      title={t('preferencesTitle')}
      header={<StepHeader step="preferences" />}
      submitLabel={t('finish')}
      onSaved={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
    />
  );
}
