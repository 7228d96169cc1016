import { isDeepStrictEqual } from 'node:util';
import { getDistanceKm, type NamedPoint } from '@ekraah/core/geometry';
import { DEFAULT_TOLERANCE_MIN, MIN_SEGMENT_KM, type Trip } from '@ekraah/core/matching';
import { findNextOccurrence } from '@ekraah/core/recurrence';
import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import { runTransaction, type Context, type DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, createFieldError } from '../../lib/errors';
import { lockUser } from '../users';
import { getCellId } from './grid-cells';

const MAX_SEARCHES_PER_KIND = 10;

export type SavedSearchColumns = Omit<Row.SavedSearch, 'id' | 'userId'>;

/** The columns that commutes and alerts share. */
export function toTripColumns(request: {
  from: NamedPoint;
  to: NamedPoint;
  toleranceMin?: number;
  seats?: number;
}) {
  const { from, to, toleranceMin = DEFAULT_TOLERANCE_MIN, seats = 1 } = request;
  if (getDistanceKm(from, to) < MIN_SEGMENT_KM) throw createFieldError('to', 'trip_too_short');
  return {
    from,
    to,
    fromCell: getCellId(from),
    toCell: getCellId(to),
    toleranceMin,
    seatCount: seats,
  };
}

/** The first occurrence of `search` that a pickup at `earliestPickupAt` or later could match. */
export function findNextTrip(search: SavedSearchColumns, earliestPickupAt: Date): Trip | undefined {
  const { from, to, seatCount } = search;
  const toleranceMs = search.toleranceMin * MINUTE_MS;
  // The extra millisecond includes an occurrence at the very edge of the tolerance.
  const occurrence = findNextOccurrence(
    search,
    addMilliseconds(earliestPickupAt, -toleranceMs - 1),
  );
  return occurrence && { from, to, at: occurrence.departAt, toleranceMs, seatCount };
}

export function listSavedSearches(
  { db }: DataContext,
  userId: string,
  kind: Row.SavedSearchKind,
): Promise<Row.SavedSearch[]> {
  return db.savedSearch.findMany({
    where: { userId, kind },
    orderBy: [{ endDate: 'asc' }, { departTime: 'asc' }, { id: 'asc' }],
  });
}

/** Saving the same search again returns the existing row. */
export function addSavedSearch(
  context: Context,
  userId: string,
  columns: SavedSearchColumns,
): Promise<Row.SavedSearch> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    const rows = await listSavedSearches(transaction, userId, columns.kind);
    const duplicate = rows.find((row) => isDeepStrictEqual(row, { ...row, ...columns }));
    if (duplicate) return duplicate;
    if (rows.length >= MAX_SEARCHES_PER_KIND) {
      throw new ApiError(
        'too_many_saved_searches',
        `A user can save at most ${MAX_SEARCHES_PER_KIND} of the kind ${columns.kind}`,
      );
    }
    return transaction.db.savedSearch.create({ data: { ...columns, userId } });
  });
}

export async function removeSavedSearch(
  { db }: Context,
  where: Pick<Row.SavedSearch, 'id' | 'userId' | 'kind'>,
): Promise<void> {
  const { count } = await db.savedSearch.deleteMany({ where });
  if (count === 0) throw new ApiError('not_found', `The caller has no ${where.kind} ${where.id}`);
}
