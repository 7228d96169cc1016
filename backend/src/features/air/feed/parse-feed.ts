import { INDIA_BOUNDS, isInBounds } from '@ekraah/core/geometry';
import { CommandError } from '../../../lib/command';
import type { StationReading } from '../readings';
import { readCsvRows } from './csv-rows';
import type { FeedRow } from './feed-row';
import { DATE_ORDERS, parseFeedTimestamp, type DateOrder } from './timestamps';
import { readXmlRows } from './xml-rows';

const MISSING_VALUE_PATTERN = /^(|-+|#?n\/?a|nan|none|null)$/i;
const DECIMAL_PATTERN = /^\+?\d+([.,]\d+)?(e[+-]?\d+)?$/i;

// The national scale ends at 500, though stations report beyond it in the worst smog.
const MAX_SUB_INDEX = 999;

/**
 * Reads the pollution board's feed, as XML or CSV. Its values are already sub-indices, so a
 * station's AQI is the largest of its averages. `dateOrder` settles dates such as 01/02/2027.
 */
export function parseAirFeed(text: string, dateOrder?: DateOrder): StationReading[] {
  const allRows = text.trimStart().startsWith('<') ? readXmlRows(text) : readCsvRows(text);
  const rows = allRows.filter((row) => !MISSING_VALUE_PATTERN.test(row.average));
  if (rows.length === 0) throw new CommandError('The file holds no readings.');

  const parseTimestamp = createTimestampParser(rows, dateOrder);
  const readings = new Map<string, StationReading>();
  for (const row of rows) {
    const reading = toReading(row, parseTimestamp(row));
    const key = `${reading.measuredAt.toISOString()} ${reading.station}`;
    if (reading.aqi >= (readings.get(key)?.aqi ?? 0)) readings.set(key, reading);
  }
  return [...readings.values()];
}

function createTimestampParser(rows: FeedRow[], dateOrder: DateOrder | undefined) {
  // One date such as 15/08/2026 settles the order of the whole file.
  const texts = [...new Set(rows.map((row) => row.lastUpdate))];
  const interpretations = (dateOrder ? [dateOrder] : DATE_ORDERS).map(
    (order) => new Map(texts.map((text) => [text, parseFeedTimestamp(text, order)?.getTime()])),
  );
  const complete = interpretations.filter((times) => ![...times.values()].includes(undefined));
  const candidates = complete.length > 0 ? complete : interpretations.slice(0, 1);

  return ({ location, lastUpdate }: FeedRow): Date => {
    const [time, otherTime] = new Set(candidates.map((times) => times.get(lastUpdate)));
    if (time === undefined) {
      throw new CommandError(
        `${location}: the last update "${lastUpdate}" is not a date and time such as 15-08-2026 11:00.`,
      );
    }
    if (otherTime !== undefined) {
      throw new CommandError(
        `${location}: the last update "${lastUpdate}" is ambiguous. Add --date-order day-first or --date-order month-first.`,
      );
    }
    return new Date(time);
  };
}

function toReading(row: FeedRow, measuredAt: Date): StationReading {
  if (row.station === '') throw new CommandError(`${row.location}: the station has no name.`);
  const position = { lat: parseDecimal(row, 'latitude'), lng: parseDecimal(row, 'longitude') };
  if (!isInBounds(position, INDIA_BOUNDS)) {
    throw new CommandError(
      `${row.location}: the position ${position.lat}, ${position.lng} is outside India.`,
    );
  }
  const aqi = Math.round(parseDecimal(row, 'average'));
  if (aqi > MAX_SUB_INDEX) {
    throw new CommandError(
      `${row.location}: the average "${row.average}" is above ${MAX_SUB_INDEX}.`,
    );
  }
  return { station: row.station.replace(/\s+/g, ' '), measuredAt, ...position, aqi };
}

function parseDecimal(row: FeedRow, column: 'latitude' | 'longitude' | 'average'): number {
  if (!DECIMAL_PATTERN.test(row[column])) {
    throw new CommandError(
      `${row.location}: the ${column} "${row[column]}" is not a non-negative number.`,
    );
  }
  // No valid value reaches 1,000, so a comma is always a decimal mark.
  return Number(row[column].replace(',', '.'));
}
