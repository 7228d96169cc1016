import { RADIUS, SPACE } from '@ekraah/core/tokens';
import type { SingleChoiceProps } from '../controls/options';
import { Row } from '../primitives/Stack';
import { useIsSingleColumn } from '../theme/font-scale';
import { ChoiceButton } from './ChoiceButton';
import { Field, type FieldProps } from './Field';

/** A row of equal buttons of which one is chosen, such as a seat count. */
export function ChoiceGroup<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & SingleChoiceProps<Value>) {
  const isSingleColumn = useIsSingleColumn();
  // Large labels set their own widths, and wrap onto more lines.
  const sizeStyle = isSingleColumn ? { paddingHorizontal: SPACE.lg } : { flexBasis: 0 };

  return (
    <Field {...field}>
      <Row wrap={isSingleColumn} role="radiogroup" aria-label={field.label} align="stretch">
        {options.map((option) => (
          <ChoiceButton
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
            style={{ ...sizeStyle, borderRadius: RADIUS.control }}
          />
        ))}
      </Row>
    </Field>
  );
}
