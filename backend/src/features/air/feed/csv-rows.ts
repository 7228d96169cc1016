import { CsvError, parse } from 'csv-parse/sync';
import { CommandError } from '../../../lib/command';
import type { FeedRow } from './feed-row';

const DELIMITERS = ['\t', ';', '|', ','];

// data.gov.in has published the average under both names.
const HEADINGS = {
  station: ['station'],
  lastUpdate: ['last_update'],
  latitude: ['latitude'],
  longitude: ['longitude'],
  average: ['pollutant_avg', 'avg_value'],
};

interface CsvRecord {
  cells: string[];
  lineNumber: number;
}

export function readCsvRows(text: string): FeedRow[] {
  const lines = text.split(/\r\n|\r|\n/);
  const { lineIndex, delimiter, headings } = findHeader(lines);
  const getCell = (cells: string[], column: keyof typeof HEADINGS) =>
    cells[findColumnIndex(headings, HEADINGS[column])] ?? '';

  const rows: FeedRow[] = [];
  for (const { cells, lineNumber } of parseRecords(lines, lineIndex + 1, delimiter)) {
    const isBlankOrNote = cells.filter((cell) => cell !== '').length <= 1;
    if (isBlankOrNote || listMissingHeadings(cells).length === 0) continue;
    // An unquoted comma or a truncated line would shift the values into the wrong columns.
    if (
      cells.length < headings.length ||
      cells.slice(headings.length).some((cell) => cell !== '')
    ) {
      throw new CommandError(
        `Line ${lineNumber} has ${cells.length} cells, but the header has ${headings.length}.`,
      );
    }
    rows.push({
      location: `Line ${lineNumber}`,
      station: getCell(cells, 'station'),
      lastUpdate: getCell(cells, 'lastUpdate'),
      latitude: getCell(cells, 'latitude'),
      longitude: getCell(cells, 'longitude'),
      average: getCell(cells, 'average'),
    });
  }
  return rows;
}

/** Finds the header below any title rows, and the delimiter that it uses. */
function findHeader(lines: string[]) {
  let fewestMissing = listMissingHeadings([]);
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = line.split(delimiter);
      const missingHeadings = listMissingHeadings(cells);
      if (missingHeadings.length === 0) {
        const columnCount = cells.findLastIndex((cell) => normalizeHeading(cell) !== '') + 1;
        return { lineIndex, delimiter, headings: cells.slice(0, columnCount) };
      }
      if (missingHeadings.length < fewestMissing.length) fewestMissing = missingHeadings;
    }
  }
  throw new CommandError(
    `No header row has the columns ${fewestMissing.join(', ')}. Use the feed's XML, or its CSV saved as UTF-8.`,
  );
}

function listMissingHeadings(cells: string[]): string[] {
  return Object.values(HEADINGS)
    .filter((names) => findColumnIndex(cells, names) === -1)
    .map((names) => names.join(' or '));
}

function findColumnIndex(cells: string[], names: string[]): number {
  return cells.findIndex((cell) =>
    names.some((name) => normalizeHeading(name) === normalizeHeading(cell)),
  );
}

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z]/g, '');
}

function parseRecords(lines: string[], firstLineIndex: number, delimiter: string): CsvRecord[] {
  // Lines above the data are blanked and not removed, so that line numbers stay true.
  const text = '\n'.repeat(firstLineIndex) + lines.slice(firstLineIndex).join('\n');
  const records: CsvRecord[] = [];
  try {
    parse(text, {
      delimiter,
      trim: true,
      relax_column_count: true,
      on_record(cells, { lines: lineNumber }) {
        records.push({ cells: cells.map((cell) => cell.trim()), lineNumber });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new CommandError(`The CSV is malformed. ${error.message}`)
      : error;
  }
  return records;
}
