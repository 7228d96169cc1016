import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

export const OVERSIZED_TEXT = 'a'.repeat(70_000);

export function createNestedArray(depth) {
  return JSON.parse('['.repeat(depth) + ']'.repeat(depth));
}

const encodeCursor = (text) => Buffer.from(text).toString('base64url');

const WRONG_TYPES = [undefined, null, true, 7, '7', 'NaN', 'Infinity', [], [null], {}];
const UNSTORABLE_VALUES = [
  'a\0b',
  '\ud800',
  { constructor: 1 },
  { $gt: '' },
  createNestedArray(50),
];
const NUMBERS = [0, -1, 0.5, 1e-7, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e21, 1e308];
const TEXTS = ['', ' ', '\n', '\u200b', '\u202e', '\\', '%_', '&|!:*(', `'"`, '{{a}}', '-', '9'];

const TIMESTAMPS = [
  '2000-01-01T00:00+14:00',
  '2099-12-31T23:59:59.999999999-14:59',
  '2027-01-10T12:00+05:30',
  '2027-01-10T24:00Z',
  '2027-04-10T11:59+05:30',
  '2027-02-30T10:00Z',
  '2027-13-01T10:00Z',
  '2027-01-11T10:00',
  '+275760-09-13T00:00:00Z',
];

const DATES = ['2000-01-01', '2027-01-10', '2099-12-31', '2027-02-29', '0000-00-00', '2027-W02-1'];

const CURSORS = [
  ...['0', '-1', '999999', '2147483648', '9'.repeat(30), '1e3', '2027-01', '0000-00', '9999-99'],
  ...[
    `2000-01-01T00:00Z ${UNKNOWN_ID}`,
    `2099-12-31T24:00:00.000000001Z ${UNKNOWN_ID}`,
    `2027-02-30T00:00:00.000Z ${UNKNOWN_ID}`,
    '2027-01-10T00:00:00.000Z \0',
    `1e999 NaN -1 ${UNKNOWN_ID}`,
    `[1e999,0,0,"${UNKNOWN_ID}"]`,
    'null',
  ].map(encodeCursor),
];

export function listIdValues(knownIds) {
  return [UNKNOWN_ID, knownIds[0].toUpperCase(), `${UNKNOWN_ID}0`, ...knownIds];
}

export const PATH_PARAMETERS = [
  '-1',
  '0',
  '31',
  '1e3',
  '0.5',
  '9'.repeat(30),
  'NaN',
  '\0',
  '%',
  '🚗',
];

/** Values of the field's own type, at or just past its limits, so that many reach the service. */
export function listBoundaryValues(fieldName, { type, tests, oneOf, meta }, validValue, knownIds) {
  const limits = tests.flatMap(({ params }) => params?.min ?? params?.max ?? []);
  if (fieldName === 'cursor') return CURSORS;
  if (oneOf.length > 0) return [...oneOf, 'constructor', null];
  if (meta?.format === 'uuid') return listIdValues(knownIds);
  if (meta?.format === 'date-time') return TIMESTAMPS;
  if (meta?.format === 'date') return DATES;

  switch (type) {
    case 'boolean':
      return [true, false];
    case 'string':
      return [...TEXTS, ...limits.flatMap(listLongTexts)];
    case 'array':
      return [0, 2, ...limits, 201].map((length) => Array(length).fill(validValue?.[0] ?? 1));
    case 'object':
      return [{}, { ...validValue, id: UNKNOWN_ID }];
    default:
      return [...NUMBERS, ...limits.flatMap((limit) => [limit - 1, limit, limit + 1])];
  }
}

function listLongTexts(maxLength) {
  return ['a'.repeat(maxLength), 'a'.repeat(maxLength + 1), '🚗'.repeat(maxLength / 2)];
}

/** Values that no field should accept, and arbitrary JSON. */
export const malformedValueArbitrary = fc.oneof(
  fc.constantFrom(...WRONG_TYPES),
  fc.constantFrom(...UNSTORABLE_VALUES),
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }),
);
