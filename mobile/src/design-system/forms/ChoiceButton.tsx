import { MIN_TOUCH_SIZE, SPACE } from '@ekraah/core/tokens';
import { StyleSheet, type ViewStyle } from 'react-native';
import { getDevice } from '../../services';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { MAX_BAR_FONT_SCALE } from '../theme/font-scale';
import { useTheme } from '../theme/ThemeProvider';

interface ChoiceButtonProps {
  role: 'radio' | 'checkbox';
  label: string;
  accessibilityLabel?: string;
  isChecked: boolean;
  onPress: () => void;
  style: ViewStyle;
}

export function ChoiceButton({
  role,
  label,
  accessibilityLabel,
  isChecked,
  onPress,
  style,
}: ChoiceButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      hitSlop={SPACE.xxs}
      onPress={() => {
        getDevice().playHaptic('selection');
        onPress();
      }}
      style={[styles.button, { backgroundColor: isChecked ? colors.primary : colors.card }, style]}
    >
      <Text
        variant="strong"
        color={isChecked ? 'onFill' : 'neutral'}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, padding: SPACE.xxs },
});
