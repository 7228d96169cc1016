import { MIN_TOUCH_SIZE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Row, Text, Touchable, useTheme } from '../../../design-system';
import { useAppNavigation, useTopRoute } from '../../../navigation';

/** Leads back to the SOS screen from any other. It sits below the navigator, so it covers nothing. */
export function ActiveSosBar({ isQueued }: { isQueued: boolean }) {
  const { t } = useTranslation('safety', { keyPrefix: 'bar' });
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isSosScreenOpen = useTopRoute()?.name === 'Sos';
  if (isSosScreenOpen) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('Sos')}
      style={{ paddingBottom: insets.bottom, backgroundColor: colors.sos }}
    >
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
