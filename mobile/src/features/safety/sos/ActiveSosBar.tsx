import { MIN_TOUCH_SIZE, SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Row, Text, Touchable, useTheme } from '../../../design-system';
import { useAppNavigation, useTopRoute } from '../../../navigation';

/** Leads back to the SOS screen from any other. It sits below the navigator, clear of its content. */
export function ActiveSosBar({ isQueued }: { isQueued: boolean }) {
  const { t } = useTranslation('safety', { keyPrefix: 'bar' });
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isSosScreenOpen = useTopRoute()?.name === 'Sos';
  if (isSosScreenOpen) return null;

  const barStyle = {
    // Each screen pads itself for the home indicator, so the bar overlaps that empty padding.
    marginTop: -Math.max(0, insets.bottom - SPACE.xs),
    paddingBottom: insets.bottom,
    backgroundColor: colors.sos,
  };
  return (
    <Touchable onPress={() => navigation.navigate('Sos')} style={barStyle}>
      <Row paddingX="lg" paddingY="sm" style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Icon name="radio" color="onFill" />
        <Text flex variant="strong" color="onFill">
          {t(isQueued ? 'queued' : 'active')}
        </Text>
        <Icon name="chevron-forward" size={18} color="onFill" />
      </Row>
    </Touchable>
  );
}
