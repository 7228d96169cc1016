import { MIN_TOUCH_SIZE, RADIUS, SPACE, type ColorRole } from '@ekraah/core/tokens';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../primitives/CountBadge';
import { Icon, type IconName } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { DISABLED_STYLE, Touchable } from '../primitives/Touchable';
import { MAX_BAR_FONT_SCALE } from '../theme/font-scale';
import { useTheme } from '../theme/ThemeProvider';
import { usePendingPress } from './use-pending-press';

const VARIANTS = {
  primary: { fill: 'primary', text: 'onFill' },
  secondary: { fill: 'raised', text: 'text' },
  /** Leads to a destructive action. */
  danger: { fill: 'raised', text: 'danger' },
  /** Carries out a destructive or emergency action. */
  destructive: { fill: 'sos', text: 'onFill' },
  inverse: { fill: 'inverse', text: 'onInverse' },
  /** These two are for the red SOS screen. */
  onSos: { fill: 'onFill', text: 'sos' },
  onSosSecondary: { fill: 'scrim', text: 'onFill' },
} satisfies Record<string, { fill: ColorRole; text: ColorRole }>;

export interface ButtonProps {
  label: string;
  /** If this returns a promise, the button is busy until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  badgeCount?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Takes the free space of a row. */
  flex?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  badgeCount = 0,
  isBusy = false,
  isDisabled = false,
  flex,
  accessibilityLabel = label,
}: ButtonProps) {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const { fill, text } = VARIANTS[variant];
  const showsSpinner = isBusy || isPending;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={showsSpinner}
      disabled={isDisabled || showsSpinner}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill] },
        flex && styles.flex,
        isDisabled && DISABLED_STYLE,
      ]}
    >
      <Row justify="center" style={showsSpinner && styles.hidden}>
        {icon && <Icon name={icon} size={19} color={text} />}
        <Text
          variant={size === 'small' ? 'strong' : 'button'}
          color={text}
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </Text>
        <CountBadge count={badgeCount} />
      </Row>
      {showsSpinner && (
        <View style={[StyleSheet.absoluteFill, styles.spinner]}>
          <Spinner color={text} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  regular: { minHeight: 52, minWidth: 120 },
  small: { minHeight: MIN_TOUCH_SIZE, minWidth: 88 },
  flex: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
  hidden: { opacity: 0 },
  spinner: { justifyContent: 'center' },
});
