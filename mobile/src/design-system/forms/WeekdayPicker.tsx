import { MIN_TOUCH_SIZE, RADIUS } from '@ekraah/core/tokens';
import { formatWeekday } from '../../i18n';
import { Row } from '../primitives/Stack';
import { ChoiceButton } from './ChoiceButton';
import { Field, type FieldProps } from './Field';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface WeekdayPickerProps extends FieldProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange, ...field }: WeekdayPickerProps) {
  function toggleWeekday(weekday: number): void {
    const others = value.filter((other) => other !== weekday);
    onChange(
      value.includes(weekday) ? others : [...others, weekday].sort((left, right) => left - right),
    );
  }

  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} gap="xxs" justify="space-between">
        {ISO_WEEKDAYS.map((weekday) => (
          <ChoiceButton
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'narrow')}
            accessibilityLabel={formatWeekday(weekday, 'long')}
            isChecked={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={{ maxWidth: MIN_TOUCH_SIZE, borderRadius: RADIUS.round }}
          />
        ))}
      </Row>
    </Field>
  );
}
