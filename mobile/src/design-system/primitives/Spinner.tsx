import type { ColorRole } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

export function Spinner({
  color = 'accent',
  size,
}: {
  color?: ColorRole;
  size?: 'small' | 'large';
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('states.loading')} color={colors[color]} size={size} />;
}
