import { INDIA_ZONE, MINUTES_PER_DAY } from '@ekraah/core/time';
import { DateTime } from 'luxon';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// luxon's "yy" reads two or four digits. The feed's own format, with hyphens, is day first.
const UNAMBIGUOUS_DATE_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'd-M-yy',
  'd.M.yy',
  'd-MMM-yy',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yy',
  'MMMM d yy',
];
const SLASHED_DATE_FORMATS = { 'day-first': 'd/M/yy', 'month-first': 'M/d/yy' };
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'H.mm', 'H.mm.ss', 'h:mm a', 'h:mm:ss a'];
const PARSE_OPTIONS = { zone: INDIA_ZONE, locale: 'en-US' };

const ISO_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+(Z|[+-][\d:]+)?$/;
const SPREADSHEET_SERIAL_PATTERN = /^\d{5}[.,]\d+$/;
const SPREADSHEET_EPOCH = DateTime.fromISO('1899-12-30', PARSE_OPTIONS);

/** Reads an Indian date and time as the feed or a spreadsheet spells it. Returns null otherwise. */
export function parseFeedTimestamp(text: string, dateOrder: DateOrder): Date | null {
  const dateTime = listInterpretations(text, dateOrder).find((candidate) => candidate.isValid);
  return dateTime?.toJSDate() ?? null;
}

function listInterpretations(text: string, dateOrder: DateOrder): DateTime[] {
  if (ISO_PATTERN.test(text)) return [DateTime.fromISO(text.replace(' ', 'T'), PARSE_OPTIONS)];
  if (SPREADSHEET_SERIAL_PATTERN.test(text)) {
    const days = Number(text.replace(',', '.'));
    return [SPREADSHEET_EPOCH.plus({ minutes: Math.round(days * MINUTES_PER_DAY) })];
  }
  const spacedText = text.replace(/[\s,]+/g, ' ');
  return [...UNAMBIGUOUS_DATE_FORMATS, SLASHED_DATE_FORMATS[dateOrder]].flatMap((dateFormat) =>
    TIME_FORMATS.map((timeFormat) =>
      DateTime.fromFormat(spacedText, `${dateFormat} ${timeFormat}`, PARSE_OPTIONS),
    ),
  );
}
