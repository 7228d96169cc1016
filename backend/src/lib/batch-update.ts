import type { Transaction } from './context';
import { Prisma, type Row } from './database';

interface RowsByTable {
  bookings: Row.Booking;
  ride_series: Row.RideSeries;
  rides: Row.Ride;
  users: Row.User;
  vehicles: Row.Vehicle;
}

interface RowUpdate<TableRow> {
  row: TableRow;
  /** As in Prisma, a field that is absent or undefined keeps its value. */
  changes: Partial<TableRow>;
}

/**
 * Gives each row its own values in one statement, which Prisma's `updateMany` cannot do. Returns
 * each `row` with its `changes` applied, without reading it again.
 */
export async function updateRows<Table extends keyof RowsByTable>(
  { db }: Transaction,
  tableName: Table,
  updates: RowUpdate<RowsByTable[Table]>[],
): Promise<RowsByTable[Table][]> {
  if (updates.length === 0) return [];
  const valuesById = Object.fromEntries(
    updates.map(({ row, changes }) => [row.id, toColumnValues(changes)]),
  );
  const columnNames = new Set(Object.values(valuesById).flatMap((values) => Object.keys(values)));
  const table = Prisma.raw(tableName);
  const columns = Prisma.raw([...columnNames].map((name) => `"${name}"`).join(', '));

  // jsonb_populate_record casts each value to its column's type, and takes the rest from the row.
  await db.$executeRaw`
    UPDATE ${table} SET (${columns}) = (
      SELECT ${columns}
      FROM jsonb_populate_record(${table}, ${JSON.stringify(valuesById)}::jsonb -> ${table}.id::text)
    )
    WHERE id = ANY(${Object.keys(valuesById)}::uuid[])`;
  return updates.map(({ row, changes }) => ({
    ...row,
    ...Object.fromEntries(listDefinedFields(changes)),
  }));
}

function listDefinedFields(changes: object): [name: string, value: unknown][] {
  return Object.entries(changes).filter(([, value]) => value !== undefined);
}

/** The schema names each column by its field, in snake case. */
function toColumnValues(changes: object): Record<string, unknown> {
  return Object.fromEntries(
    listDefinedFields(changes).map(([name, value]) => [
      name.replace(/[A-Z]/g, '_$&').toLowerCase(),
      value,
    ]),
  );
}
