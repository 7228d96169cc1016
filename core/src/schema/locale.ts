import { setLocale } from 'yup';
import type { FieldErrorCode } from '../errors';

// Messages are field error codes, so one schema serves the API and the forms in any language.
// yup reads the locale when a schema is built, so schemas import their builders from ./index.
setLocale({
  mixed: {
    default: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'required',
    oneOf: 'invalid',
    notType: 'invalid',
  },
  string: {
    min: 'too_short',
    max: 'too_long',
    length: 'invalid',
    matches: 'invalid',
    email: 'invalid',
  },
  number: {
    min: 'too_small',
    max: 'too_big',
    moreThan: 'too_small',
    positive: 'too_small',
    integer: 'not_integer',
  },
  array: { min: 'too_short', max: 'too_long' },
} satisfies Record<string, Record<string, FieldErrorCode>>);
