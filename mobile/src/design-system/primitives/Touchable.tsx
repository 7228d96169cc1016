import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export const DISABLED_STYLE: ViewStyle = { opacity: 0.45 };
const PRESSED_STYLE: ViewStyle = { opacity: 0.65 };

/** The base of every control: a button that dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
