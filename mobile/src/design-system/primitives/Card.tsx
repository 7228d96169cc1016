import { RADIUS, type ColorRole } from '@ekraah/core/tokens';
import type { PropsWithChildren } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeProvider';
import { getSpacing, type Spacing } from './Stack';

const PRESSED_SCALE = 0.98;
const PRESS_TIMING = { duration: 110 };

const VARIANTS = {
  plain: { fill: 'card', border: 'border', borderWidth: 1, borderRadius: RADIUS.card },
  highlighted: { fill: 'card', border: 'route', borderWidth: 2, borderRadius: RADIUS.sheet },
  hero: { fill: 'primary', border: 'primary', borderWidth: 1, borderRadius: RADIUS.hero },
  eco: { fill: 'ecoCard', border: 'ecoBorder', borderWidth: 1, borderRadius: RADIUS.card },
} satisfies Record<string, ViewStyle & { fill: ColorRole; border: ColorRole }>;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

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
  const { fill, border, ...shape } = VARIANTS[variant];
  const cardStyle = [
    shape,
    {
      gap: getSpacing(gap),
      paddingHorizontal: getSpacing(padding),
      paddingVertical: getSpacing(paddingY),
      backgroundColor: colors[fill],
      borderColor: colors[border],
    },
    style,
  ];

  return onPress ? (
    <ScalingButton
      aria-label={accessibilityLabel}
      accessibilityActions={nestedAction && [{ name: 'nested', label: nestedAction.label }]}
      onAccessibilityAction={nestedAction?.onPress}
      onPress={onPress}
      style={cardStyle}
    >
      {children}
    </ScalingButton>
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

function ScalingButton({ style, ...props }: PressableProps & { style: StyleProp<ViewStyle> }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      style={[style, scaleStyle]}
      {...props}
    />
  );
}
