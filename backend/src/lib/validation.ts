import { FIELD_ERROR_DESCRIPTIONS, isFieldErrorCode, type FieldErrors } from '@ekraah/core/errors';
import { ValidationError, type AnySchema, type InferType } from 'yup';
import { ApiError, createFieldError } from './errors';

const MAX_NESTING_DEPTH = 8;
const MAX_ARRAY_LENGTH = 200;
const ROOT_FIELD = 'body';

/** Validates JSON without type coercion, then normalises it and removes unknown keys. */
export function parseJson<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  assertStorable(input, []);
  validateInput(schema, input, { strict: true });
  return schema.cast(input, { stripUnknown: true });
}

/** Validates a query string, whose values are all text until the schema casts them. */
export function parseQuery<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  assertStorable(input, []);
  return validateInput(schema, input, { strict: false });
}

function validateInput(schema: AnySchema, input: unknown, options: { strict: boolean }): unknown {
  try {
    return schema.validateSync(input, {
      ...options,
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    throw ValidationError.isError(error) ? toApiError(error) : error;
  }
}

function toApiError(error: ValidationError): ApiError {
  const fields: FieldErrors = {};
  const descriptions: string[] = [];
  for (const failure of error.inner.length > 0 ? error.inner : [error]) {
    const field = failure.path || ROOT_FIELD;
    if (field in fields) continue;
    const code = isFieldErrorCode(failure.message) ? failure.message : 'invalid';
    const limit = failure.params?.min ?? failure.params?.max;
    const limitSuffix = typeof limit === 'number' ? ` (limit: ${limit})` : '';
    fields[field] = code;
    descriptions.push(`${field} ${FIELD_ERROR_DESCRIPTIONS[code]}${limitSuffix}`);
  }
  return new ApiError('invalid_input', descriptions.join('; '), fields);
}

/** Rejects values that PostgreSQL cannot store or that yup cannot traverse. */
function assertStorable(value: unknown, path: string[]): void {
  const problem = findStorageProblem(value, path.length);
  if (problem) throw createFieldError(path.join('.') || ROOT_FIELD, 'invalid', problem);
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) assertStorable(child, [...path, key]);
}

function findStorageProblem(value: unknown, depth: number): string | null {
  if (depth > MAX_NESTING_DEPTH) return `is nested deeper than ${MAX_NESTING_DEPTH} levels`;
  if (typeof value === 'number' && !Number.isFinite(value)) return 'must be a finite number';
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    return 'must not contain a NUL character or an unpaired surrogate';
  }
  if (Array.isArray(value) && value.length > MAX_ARRAY_LENGTH) {
    return `has more than ${MAX_ARRAY_LENGTH} items`;
  }
  if (typeof value === 'object' && value !== null) {
    const reservedKey = Object.keys(value).find((key) => key in Object.prototype);
    if (reservedKey) return `must not have the key "${reservedKey}"`;
  }
  return null;
}
