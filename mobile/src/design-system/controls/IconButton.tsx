import { MIN_TOUCH_SIZE, RADIUS, SPACE, type ColorRole } from '@ekraah/core/tokens';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../primitives/CountBadge';
import { Icon, type IconName } from '../primitives/Icon';
import { DISABLED_STYLE, Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/ThemeProvider';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  /** `overlay` is for a button on a map. */
  variant?: 'plain' | 'raised' | 'accent' | 'primary' | 'overlay';
  /** The circle's diameter. The touch target is never under 44. */
  size?: number;
  color?: ColorRole;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  color = variant === 'accent' ? 'accent' : 'text',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  const { colors, tints } = useTheme();
  const fills = {
    plain: undefined,
    raised: tints.neutral,
    accent: tints.accent,
    primary: colors.primary,
    overlay: colors.page,
  };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && DISABLED_STYLE]}
    >
      <View style={[styles.circle, { width: size, height: size, backgroundColor: fills[variant] }]}>
        <Icon
          name={icon}
          size={Math.round(size * (variant === 'plain' ? 0.55 : 0.5))}
          color={color}
        />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  badge: { position: 'absolute', top: -SPACE.xxs, right: -SPACE.xxs },
});
