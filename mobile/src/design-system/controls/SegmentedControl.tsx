import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@ekraah/core/tokens';
import { StyleSheet, View } from 'react-native';
import { getDevice } from '../../services';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { MAX_BAR_FONT_SCALE, useIsSingleColumn } from '../theme/font-scale';
import { useTheme } from '../theme/ThemeProvider';
import type { SingleChoiceProps } from './options';

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  /** `tab` switches the content below, and `radio` sets a value. */
  role?: 'radio' | 'tab';
  /** What the control sits on. */
  surface?: 'page' | 'card';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  surface = 'page',
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  // Large labels share the track by their lengths.
  const flexBasis = useIsSingleColumn() ? 'auto' : 0;

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: surface === 'page' ? colors.card : colors.page }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => {
              getDevice().playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.target, { flexBasis }]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.selected }]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'muted'}
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: SPACE.xs, borderRadius: RADIUS.control },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACE.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xxs, borderRadius: RADIUS.chip },
});
