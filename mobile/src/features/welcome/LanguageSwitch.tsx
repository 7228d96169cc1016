import { LANGUAGES } from '@ekraah/core/i18n';
import { MIN_TOUCH_SIZE, SPACE } from '@ekraah/core/tokens';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../design-system';
import { LANGUAGE_NAMES } from '../../i18n';
import { setLanguage, useSettings } from '../../services';

export function LanguageSwitch() {
  const { t } = useTranslation('welcome');
  const settings = useSettings();

  return (
    <Row role="radiogroup" aria-label={t('language')} gap="none" justify="center">
      {LANGUAGES.map((language, index) => (
        <Fragment key={language}>
          {index > 0 && (
            <Text aria-hidden color="muted">
              ·
            </Text>
          )}
          <Touchable
            role="radio"
            aria-checked={language === settings.language}
            onPress={() => setLanguage(language)}
            style={styles.option}
          >
            <Text variant="control" color={language === settings.language ? 'text' : 'muted'}>
              {LANGUAGE_NAMES[language]}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.md },
});
