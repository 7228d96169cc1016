import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { translateFieldError, type FieldErrorMessages } from '../../services';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Sentences that suit this field better than a code's general one. */
  errorMessages?: FieldErrorMessages;
}

/** A `TextField` bound to a form. A number stays text until the schema casts it on submit. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessages,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={String((value as string | number | null | undefined) ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={translateFieldError(fieldState.error?.message, errorMessages)}
      {...props}
    />
  );
}
