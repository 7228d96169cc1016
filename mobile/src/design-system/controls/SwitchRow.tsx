import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { getDevice } from '../../services';
import { ListRow } from '../layout/ListRow';
import type { IconName } from '../primitives/Icon';
import { DISABLED_STYLE, Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/ThemeProvider';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const trackColor = value ? colors.primary : colors.track;

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => {
        getDevice().playHaptic('selection');
        onChange(!value);
      }}
    >
      <ListRow
        icon={icon}
        title={label}
        subtitle={description}
        trailing={
          <View
            style={[styles.track, { backgroundColor: trackColor }, isDisabled && DISABLED_STYLE]}
          >
            <Animated.View style={[styles.thumb, { backgroundColor: colors.onFill }, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACE.xxs,
    padding: SPACE.xxs,
    borderRadius: RADIUS.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.round },
});
