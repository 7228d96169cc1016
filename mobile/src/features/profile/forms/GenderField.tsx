import { GENDERS, type Gender } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../../design-system';

const CHOICES = [...GENDERS, 'unstated'] as const;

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
      hint={t('genderHint')}
      error={error}
      options={CHOICES.map((choice) => ({ value: choice, label: t(`genders.${choice}`) }))}
      value={value ?? 'unstated'}
      onChange={(choice) => onChange(choice === 'unstated' ? null : choice)}
    />
  );
}
