import { RADIUS, type ColorRole } from '@ekraah/core/tokens';
import type { PropsWithChildren } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { memoizeStyle } from '../theme/memoize-style';
import { useTheme } from '../theme/ThemeProvider';
import { getSpacingStyle, type Spacing } from './Stack';

/** Not animated, because a list would pay for an animated component on every card that it recycles. */
const PRESSED_STYLE: ViewStyle = { transform: [{ scale: 0.98 }] };

const VARIANTS = {
  plain: { fill: 'card', border: 'border', borderWidth: 1, borderRadius: RADIUS.card },
  highlighted: { fill: 'card', border: 'route', borderWidth: 2, borderRadius: RADIUS.sheet },
  hero: { fill: 'primary', border: 'primary', borderWidth: 1, borderRadius: RADIUS.hero },
  eco: { fill: 'ecoCard', border: 'ecoBorder', borderWidth: 1, borderRadius: RADIUS.card },
} satisfies Record<string, ViewStyle & { fill: ColorRole; border: ColorRole }>;

interface CardProps extends PropsWithChildren {
  variant?: keyof typeof VARIANTS;
  gap?: Spacing;
  padding?: Spacing;
  paddingY?: Spacing;
  /** Makes the whole card one button, so a control inside it needs `nestedAction`. */
  onPress?: () => void;
  /** Offers a nested control to screen readers, which treat a pressable card as one element. */
  nestedAction?: { label: string; onPress: () => void };
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  variant = 'plain',
  gap = 'md',
  padding = 'lg',
  paddingY = padding,
  onPress,
  nestedAction,
  accessibilityLabel,
  style,
  children,
}: CardProps) {
  const { colors } = useTheme();
  const { fill, border, borderWidth, borderRadius } = VARIANTS[variant];
  const cardStyle = [
    getSurfaceStyle(colors[fill], colors[border], borderWidth, borderRadius),
    getSpacingStyle(gap, padding, paddingY),
    style,
  ];

  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityActions={nestedAction && [{ name: 'nested', label: nestedAction.label }]}
      onAccessibilityAction={nestedAction?.onPress}
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && PRESSED_STYLE]}
    >
      {children}
    </Pressable>
  ) : (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const getSurfaceStyle = memoizeStyle(
  (backgroundColor: string, borderColor: string, borderWidth: number, borderRadius: number) => ({
    backgroundColor,
    borderColor,
    borderWidth,
    borderRadius,
  }),
);
