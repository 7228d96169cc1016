// Includes retired codes (DN, OR, TS, UA), since cars registered under them are still on the road.
// prettier-ignore
const STATE_CODES = new Set([
  'AN', 'AP', 'AR', 'AS', 'BR', 'CG', 'CH', 'DD', 'DL', 'DN', 'GA', 'GJ', 'HP', 'HR',
  'JH', 'JK', 'KA', 'KL', 'LA', 'LD', 'MH', 'ML', 'MN', 'MP', 'MZ', 'NL', 'OD', 'OR',
  'PB', 'PY', 'RJ', 'SK', 'TG', 'TN', 'TR', 'TS', 'UA', 'UK', 'UP', 'WB',
]);

const SEPARATOR_PATTERN = /[\s./\p{Dash_Punctuation}]+/gu;
const STATE_PLATE_PATTERN = /^([A-Z]{2}) ?(\d{1,2}) ?((?:[A-Z] ?){0,3})(\d{1,4})$/;
const BHARAT_PLATE_PATTERN = /^([2-9]\d) ?BH ?(\d{4}) ?([A-Z]{1,2})$/;
const NUMBER_LENGTH = 4;
const VISIBLE_DIGIT_COUNT = 2;
const MASK_CHARACTER = '•';

/** Returns the display form of an Indian registration plate, or null if `text` is not one. */
export function normalizePlate(text: string): string | null {
  const plate = text.toUpperCase().replace(SEPARATOR_PATTERN, ' ').trim();
  return parseStatePlate(plate) ?? parseBharatPlate(plate);
}

/** Keeps the first two groups and the last two digits of a display form: KA 01 •• ••34. */
export function maskPlate(plate: string): string {
  return plate
    .split(' ')
    .map((group, index) => (index < 2 ? group : maskGroup(group)))
    .join(' ');
}

function maskGroup(group: string): string {
  const visibleSuffix = /^\d+$/.test(group) ? group.slice(-VISIBLE_DIGIT_COUNT) : '';
  return visibleSuffix.padStart(group.length, MASK_CHARACTER);
}

function parseStatePlate(plate: string): string | null {
  const [, state = '', district = '', letters = '', digits = ''] =
    STATE_PLATE_PATTERN.exec(plate) ?? [];
  if (!STATE_CODES.has(state) || Number(district) === 0 || Number(digits) === 0) return null;

  const series = letters.replaceAll(' ', '');
  // Without a series between them, only a full-length number can be told from the district.
  if (series === '' && digits.length < NUMBER_LENGTH) return null;

  // Delhi writes a vehicle category letter against an unpadded district: DL 1C AA 1111.
  const middleGroups =
    state === 'DL' && series.length === 3
      ? [`${Number(district)}${series.charAt(0)}`, series.slice(1)]
      : [district.padStart(2, '0'), series];
  return [state, ...middleGroups, digits.padStart(NUMBER_LENGTH, '0')].filter(Boolean).join(' ');
}

function parseBharatPlate(plate: string): string | null {
  const [, year, digits, series] = BHARAT_PLATE_PATTERN.exec(plate) ?? [];
  return Number(digits) > 0 ? [year, 'BH', digits, series].join(' ') : null;
}
