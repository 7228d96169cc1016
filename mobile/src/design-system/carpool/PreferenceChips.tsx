import type { Preferences } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { Chip } from '../controls/Chip';
import { Row } from '../primitives/Stack';

export function PreferenceChips({ preferences }: { preferences: Preferences }) {
  const { t } = useTranslation('common', { keyPrefix: 'preferences' });
  return (
    <Row wrap style={{ gap: 6 }}>
      {preferences.sameGenderOnly && (
        <Chip icon="people" iconColor="violet" label={t('sameGenderOnly')} />
      )}
      <Chip label={t(preferences.ac ? 'ac' : 'noAc')} />
      <Chip label={t(preferences.smoking ? 'smokingAllowed' : 'noSmoking')} />
      <Chip label={t(`chatLevels.${preferences.chatty}`)} />
      <Chip label={t(`luggageSizes.${preferences.luggage}`)} />
      <Chip label={t(preferences.music ? 'music' : 'noMusic')} />
      {preferences.pets && <Chip label={t('petsAllowed')} />}
    </Row>
  );
}
