import { LANGUAGES, type Language } from '@ekraah/core/i18n';
import { useTranslation } from 'react-i18next';
import { getLanguage, setLanguage } from '../i18n/instance';
import { Segments } from './Segments';

const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

export function LanguageSwitch() {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('language')}
      values={LANGUAGES}
      selectedValue={getLanguage()}
      getLabel={(language) => LANGUAGE_NAMES[language]}
      onChange={setLanguage}
    />
  );
}
