import { MIN_TOUCH_SIZE, SPACE, type ColorRole } from '@ekraah/core/tokens';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { MAX_BAR_FONT_SCALE } from '../theme/font-scale';

export interface TextButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  color?: ColorRole;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

/** A link-like button. Its touch target overflows the line that it takes in the layout. */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  isDisabled,
  accessibilityLabel = label,
}: TextButtonProps) {
  const labelColor = isDisabled ? 'muted' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={17} color={labelColor} />}
      <Text variant="control" color={labelColor} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginVertical: -SPACE.sm,
  },
});
