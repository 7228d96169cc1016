import { MIN_TOUCH_SIZE, RADIUS, type ColorRole } from '@ekraah/core/tokens';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { getFillStyle } from '../theme/memoize-style';
import { useTheme } from '../theme/ThemeProvider';

const CHIP_HEIGHT = 30;
const TARGET_OVERFLOW = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorRole;
  onPress?: () => void;
  /** Set it, to true or false, on each chip of a single-choice group. */
  isSelected?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

/** A short fact, or with `onPress` a filter. */
export function Chip({
  label,
  icon,
  iconColor = 'muted',
  onPress,
  isSelected,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const chip = (
    <Row
      gap="xs"
      justify="center"
      style={[styles.chip, getFillStyle(isSelected ? colors.primary : colors.raised)]}
    >
      {icon && <Icon name={icon} size={14} color={isSelected ? 'onFill' : iconColor} />}
      <Text variant="captionStrong" color={isSelected ? 'onFill' : 'neutral'}>
        {label}
      </Text>
    </Row>
  );

  if (!onPress) return chip;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: RADIUS.chip,
  },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: TARGET_OVERFLOW,
    marginVertical: -TARGET_OVERFLOW,
  },
});
