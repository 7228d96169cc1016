import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

const MAX_BADGE_COUNT = 9;

/** The number of unread items. It draws nothing for 0. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.sos }, style]}>
      <Text variant="tab" color="onFill" allowFontScaling={false}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
