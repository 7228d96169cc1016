import './locale';
import { DateTime } from 'luxon';
import { array, number, object, string } from 'yup';
import type { FieldErrorCode } from '../errors';
import { INDIA_BOUNDS } from '../geometry';
import { normalizePhone } from '../phone';

// The server validates a body before its transforms run, and a form validates after them.
// Every test in this file therefore accepts both the raw and the transformed value.

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const TIMESTAMP_PATTERN =
  /^20\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4])(:?[0-5]\d)?)$/;
const DATE_PATTERN = /^20\d\d-\d\d-\d\d$/;
const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const DECIMAL_PATTERN = /^\s*-?\d+(\.\d+)?\s*$/;
const MAX_LABEL_LENGTH = 120;

/** A yup test that reports `code` and skips absent values. */
export function createFieldTest<Value>(code: FieldErrorCode, isValid: (value: Value) => boolean) {
  return {
    name: code,
    message: code,
    test: (value: Value | null | undefined) =>
      value === undefined || value === null || isValid(value),
  };
}

/** A number that may arrive as text. yup's own cast would read "1 2" as 12. */
export const numberSchema = number().transform((parsed: number, original: unknown) =>
  typeof original === 'string' && !DECIMAL_PATTERN.test(original) ? NaN : parsed,
);

/** Non-blank text, trimmed. */
export function createTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).test(
    createFieldTest('required', (text: string) => text.trim() !== ''),
  );
}

/** Text that may be blank, trimmed. */
export function createOptionalTextSchema(maxLength: number) {
  return string()
    .transform((text: unknown) => (typeof text === 'string' ? text.trim() : text))
    .max(maxLength);
}

export function createEnumSchema<const Value extends string>(values: readonly Value[]) {
  return string().oneOf(values);
}

export const uniqueItemsTest = createFieldTest(
  'duplicate_items',
  (items: unknown[]) => new Set(items).size === items.length,
);

export const idSchema = string()
  .transform((id: unknown) => (typeof id === 'string' ? id.toLowerCase() : id))
  .matches(UUID_PATTERN)
  .meta({ format: 'uuid' });

function normalizeTimestamp(text: string): string | null {
  // An unescaped "+" in a query string is decoded as a space.
  const timestamp = text.replace(/ (?=\d\d:?\d\d$)/, '+');
  if (!TIMESTAMP_PATTERN.test(timestamp)) return null;
  const utcTimestamp = DateTime.fromISO(timestamp, { zone: 'utc' }).toISO();
  // The offset can move the first or the last day out of the supported years.
  return utcTimestamp?.startsWith('20') ? utcTimestamp : null;
}

/** Text with a canonical form. `normalize` returns null for text that is invalid. */
export function createNormalizedSchema(
  code: FieldErrorCode,
  normalize: (text: string) => string | null,
) {
  return string()
    .transform((text: unknown) => (typeof text === 'string' ? (normalize(text) ?? text) : text))
    .test({
      ...createFieldTest(code, (text: string) => normalize(text) !== null),
      message: ({ value }: { value: string }) => (value.trim() === '' ? 'required' : code),
    });
}

export const timestampSchema = createNormalizedSchema('invalid_timestamp', normalizeTimestamp).meta(
  {
    format: 'date-time',
  },
);

export const phoneSchema = createNormalizedSchema('invalid_phone', normalizePhone);

export const dateSchema = string()
  .test(
    createFieldTest(
      'invalid_date',
      (date: string) => DATE_PATTERN.test(date) && DateTime.fromISO(date).isValid,
    ),
  )
  .meta({ format: 'date' });

export const timeOfDaySchema = string().matches(TIME_OF_DAY_PATTERN, 'invalid_time_of_day');

/** ISO weekdays: Monday is 1 and Sunday is 7. */
export const weekdaysSchema = array(number().integer().min(1).max(7).required())
  .min(1)
  .max(7)
  .test(uniqueItemsTest);

export const latitudeSchema = numberSchema
  .min(INDIA_BOUNDS.south, 'outside_india')
  .max(INDIA_BOUNDS.north, 'outside_india');

export const longitudeSchema = numberSchema
  .min(INDIA_BOUNDS.west, 'outside_india')
  .max(INDIA_BOUNDS.east, 'outside_india');

export const latLngSchema = object({
  lat: latitudeSchema.required(),
  lng: longitudeSchema.required(),
});

export const pointSchema = latLngSchema.shape({
  label: createOptionalTextSchema(MAX_LABEL_LENGTH),
});

export const namedPointSchema = latLngSchema.shape({
  label: createTextSchema(MAX_LABEL_LENGTH).required(),
});
