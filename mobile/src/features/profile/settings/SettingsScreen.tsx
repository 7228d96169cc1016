import { LANGUAGES } from '@ekraah/core/i18n';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, ListGroup, ListRow, Logo, Screen, Stack, Text } from '../../../design-system';
import { LANGUAGE_NAMES } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { getDevice, setLanguage, setTheme, THEME_SETTINGS, useSettings } from '../../../services';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('profile');
  const { language, theme } = useSettings();

  return (
    <Screen title={t('settings.title')}>
      <Stack gap="xl">
        <ChoiceGroup
          label={t('settings.theme')}
          options={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
        <ChoiceGroup
          label={t('settings.language')}
          hint={t('settings.languageHint')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={setLanguage}
        />
        <ListGroup>
          <ListRow
            icon="lock-closed-outline"
            title={t('settings.permissions')}
            subtitle={t('settings.permissionsHint')}
            onPress={getDevice().openSettings}
          />
          <ListRow
            icon="map-outline"
            title={t('credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </ListGroup>
      </Stack>
      <Stack gap="sm" align="center" paddingY="xxl">
        <Logo />
        <Text variant="caption" color="muted">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Stack>
    </Screen>
  );
}
