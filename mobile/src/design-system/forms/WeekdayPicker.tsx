import { GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@ekraah/core/tokens';
import { useWindowDimensions } from 'react-native';
import { formatWeekday } from '../../i18n';
import { Row } from '../primitives/Stack';
import { ChoiceButton } from './ChoiceButton';
import { Field, type FieldProps } from './Field';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MIN_ROW_WIDTH = ISO_WEEKDAYS.length * MIN_TOUCH_SIZE;

interface WeekdayPickerProps extends FieldProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange, ...field }: WeekdayPickerProps) {
  // On a narrow phone the row extends into the gutters, so that each day is a full touch target.
  const spareWidth = useWindowDimensions().width - 2 * GUTTER - MIN_ROW_WIDTH;
  const marginHorizontal = Math.min(0, spareWidth / 2);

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
        gap="xxs"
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
            style={{ flexBasis: 0, maxWidth: MIN_TOUCH_SIZE, borderRadius: RADIUS.round }}
          />
        ))}
      </Row>
    </Field>
  );
}
