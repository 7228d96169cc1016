import { GENDERS, type Gender } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../../design-system';

interface GenderFieldProps {
  value: Gender | null;
  onChange: (gender: Gender | null) => void;
  error?: string;
}

export function GenderField({ value, onChange, error }: GenderFieldProps) {
  const { t } = useTranslation('profile', { keyPrefix: 'details' });
  return (
    <ChoiceGroup
      label={t('gender')}
      hint={t(value === null ? 'genderHint' : 'genderClearHint')}
      error={error}
      options={GENDERS.map((gender) => ({ value: gender, label: t(`genders.${gender}`) }))}
      value={value}
      onChange={(gender) => onChange(gender === value ? null : gender)}
    />
  );
}
