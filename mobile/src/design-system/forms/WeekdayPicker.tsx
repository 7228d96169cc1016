import { GUTTER, MIN_TOUCH_SIZE, RADIUS, SPACE } from '@ekraah/core/tokens';
import { useWindowDimensions } from 'react-native';
import { formatWeekday } from '../../i18n';
import { Row } from '../primitives/Stack';
import { useTheme } from '../theme/ThemeProvider';
import { ChoiceButton } from './ChoiceButton';
import { Field, type FieldProps } from './Field';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MIN_ROW_WIDTH = ISO_WEEKDAYS.length * MIN_TOUCH_SIZE;

interface WeekdayPickerProps extends FieldProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange, ...field }: WeekdayPickerProps) {
  const { colors } = useTheme();
  // On a narrow phone the row extends into the gutters, so that each day is a full touch target.
  const spareWidth = useWindowDimensions().width - 2 * GUTTER - MIN_ROW_WIDTH;
  const marginHorizontal = Math.min(0, spareWidth / 2);
  const dayStyle = {
    flexBasis: 0,
    maxWidth: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    borderColor: colors.page,
    borderWidth: spareWidth < 0 ? SPACE.xxs : 0,
  };

  function toggleWeekday(weekday: number): void {
    const others = value.filter((other) => other !== weekday);
    onChange(
      value.includes(weekday) ? others : [...others, weekday].sort((left, right) => left - right),
    );
  }

  return (
    <Field {...field}>
      <Row
        role="group"
        aria-label={field.label}
        gap="none"
        justify="space-between"
        style={{ marginHorizontal }}
      >
        {ISO_WEEKDAYS.map((weekday) => (
          <ChoiceButton
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'narrow')}
            accessibilityLabel={formatWeekday(weekday, 'long')}
            isChecked={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={dayStyle}
          />
        ))}
      </Row>
    </Field>
  );
}
