import { parseIndiaDateTime, toIndiaDate } from '@ekraah/core/time';
import type { DateTimeInputProps } from '../../device/types';
import { formatDay, formatTime } from '../../i18n';
import { getDevice, getNow } from '../../services';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';
import { Field, FieldBox, type FieldProps } from './Field';

type TimeFieldProps = FieldProps & Pick<DateTimeInputProps, 'value' | 'onChange'>;
type DateFieldProps = TimeFieldProps & Pick<DateTimeInputProps, 'minDate' | 'maxDate'>;

/** `value` is an Indian date, as YYYY-MM-DD. */
export function DateField(props: DateFieldProps) {
  return <PickerField mode="date" text={formatDay(props.value)} {...props} />;
}

/** `value` is an Indian time of day, as HH:mm. */
export function TimeField(props: TimeFieldProps) {
  const instant = parseIndiaDateTime(toIndiaDate(getNow()), props.value);
  return <PickerField mode="time" text={formatTime(instant)} {...props} />;
}

function PickerField({
  mode,
  text,
  value,
  onChange,
  minDate,
  maxDate,
  ...field
}: DateFieldProps & { mode: DateTimeInputProps['mode']; text: string }) {
  const { colorScheme } = useTheme();
  const { DateTimeInput } = getDevice();

  return (
    <Field {...field}>
      <DateTimeInput
        mode={mode}
        value={value}
        minDate={minDate}
        maxDate={maxDate}
        onChange={onChange}
        accessibilityLabel={field.label}
        colorScheme={colorScheme}
      >
        <FieldBox
          icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          hasError={Boolean(field.error)}
        >
          <Text variant="strong">{text}</Text>
        </FieldBox>
      </DateTimeInput>
    </Field>
  );
}
