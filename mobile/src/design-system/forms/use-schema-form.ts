import { yupResolver } from '@hookform/resolvers/yup';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { ApiError, showErrorToast } from '../../services';

/** A form validated by one of core's schemas. `handleSubmit` passes on the cast values. */
export function useSchemaForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<InferType<Schema>>,
) {
  return useForm<InferType<Schema>, unknown>({
    resolver: yupResolver(schema) as Resolver<InferType<Schema>>,
    defaultValues,
  });
}

/** Puts a failed save's field errors under their fields. Any other failure becomes a toast. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([path]) => get(form.getValues(), path) !== undefined,
  );
  for (const [path, code] of fieldErrors) {
    form.setError(
      path as FieldPath<Values>,
      { type: 'server', message: code },
      { shouldFocus: true },
    );
  }
  if (fieldErrors.length === 0) showErrorToast(error);
}
