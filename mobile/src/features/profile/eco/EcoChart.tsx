import type { EcoMonth } from '@ekraah/core/api/users';
import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack, Text, useTheme } from '../../../design-system';
import { formatNumber } from '../../../i18n';
import { formatMonthName } from './format-eco';

const MONTH_COUNT = 6;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 104;

/** The CO₂ saved in recent months. `months` is latest first. */
export function EcoChart({ months }: { months: EcoMonth[] }) {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const recentMonths = months.slice(0, MONTH_COUNT).reverse();
  const maxKg = Math.max(0, ...recentMonths.map((month) => month.co2SavedKg));
  if (maxKg === 0) return null;

  return (
    <Row
      accessible
      role="img"
      aria-label={t('eco.chart')}
      gap="none"
      align="flex-end"
      style={{ marginTop: SPACE.md }}
    >
      {recentMonths.map(({ month, co2SavedKg }) => (
        <Stack key={month} flex gap="xs" align="center">
          {co2SavedKg > 0 && (
            <Text variant="smallStrong" allowFontScaling={false}>
              {formatNumber(co2SavedKg)}
            </Text>
          )}
          <View
            style={{
              width: SPACE.xxl,
              height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * co2SavedKg) / maxKg),
              borderRadius: RADIUS.chip,
              backgroundColor: co2SavedKg > 0 ? colors.success : colors.ecoBorder,
            }}
          />
          <Text variant="small" color="muted" numberOfLines={1} allowFontScaling={false}>
            {formatMonthName(month)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
