import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { translateFieldError, type FieldErrorMessages } from '../../services';

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  errorMessages?: FieldErrorMessages;
  render: (binding: FieldBinding<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds any control that takes `value`, `onChange` and `error` to a form. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  errorMessages,
  render,
}: FormFieldProps<Values, Name, Output>) {
  const { field, fieldState } = useController({ control, name });
  const error = translateFieldError(fieldState.error?.message, errorMessages);
  return render({ value: field.value, onChange: field.onChange, error });
}
