import { SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { MAX_BAR_FONT_SCALE } from '../theme/font-scale';
import { useTheme } from '../theme/ThemeProvider';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { tints } = useTheme();
  if (useIsOnline()) return null;

  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      paddingX="lg"
      paddingY="sm"
      style={{ marginBottom: SPACE.sm, backgroundColor: tints.warning }}
    >
      <Icon name="cloud-offline-outline" size={15} color="warning" />
      <Text variant="smallStrong" color="warning" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('states.offlineBanner')}
      </Text>
    </Row>
  );
}
