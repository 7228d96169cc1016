import {
  DEFAULT_PAGE_SIZE,
  idSchema,
  timestampSchema,
  type Page,
  type PageQuery,
} from '@ekraah/core/schema';
import { createFieldError } from './errors';

/** The position of a row in a list ordered by a timestamp, then by id. */
export interface SortKey {
  at: Date;
  id: string;
}

export function getPageSize(query: PageQuery): number {
  return query.limit ?? DEFAULT_PAGE_SIZE;
}

export function decodeCursor(cursor: string): SortKey {
  const [at = '', id = ''] = Buffer.from(cursor, 'base64url').toString().split(' ');
  if (!at.endsWith('Z') || !timestampSchema.isValidSync(at) || !idSchema.isValidSync(id)) {
    throw createInvalidCursorError();
  }
  return { at: new Date(at), id };
}

/** Prisma arguments for one page ordered by `field` and `idField`, plus one row to detect a next page. */
export function getKeysetArgs(
  query: PageQuery,
  field: string,
  direction: 'asc' | 'desc',
  idField = 'id',
) {
  const orderBy = [{ [field]: direction }, { [idField]: direction }];
  const take = getPageSize(query) + 1;
  if (!query.cursor) return { afterCursor: {}, orderBy, take };

  const { at, id } = decodeCursor(query.cursor);
  const [exclusive, inclusive] =
    direction === 'asc' ? (['gt', 'gte'] as const) : (['lt', 'lte'] as const);
  const afterCursor = {
    // The first condition is implied by the second, but only it can bound an index scan.
    AND: [
      { [field]: { [inclusive]: at } },
      { OR: [{ [field]: { [exclusive]: at } }, { [idField]: { [exclusive]: id } }] },
    ],
  };
  return { afterCursor, orderBy, take };
}

/** Builds a page from rows that were fetched with `getKeysetArgs`. */
export function toKeysetPage<Item>(
  rows: Item[],
  query: PageQuery,
  getSortKey: (row: Item) => SortKey,
): Page<Item> {
  const items = rows.slice(0, getPageSize(query));
  const lastRow = items.at(-1);
  if (lastRow === undefined || rows.length === items.length) return { items, nextCursor: null };
  const { at, id } = getSortKey(lastRow);
  return { items, nextCursor: Buffer.from(`${at.toISOString()} ${id}`).toString('base64url') };
}

function getPageOffset({ cursor }: PageQuery): number {
  if (!cursor) return 0;
  if (!/^\d{1,6}$/.test(cursor)) throw createInvalidCursorError();
  return Number(cursor);
}

/** Builds a page from a list that is ranked in memory. */
export function toOffsetPage<Item>(rankedItems: Item[], query: PageQuery): Page<Item> {
  const start = getPageOffset(query);
  const end = start + getPageSize(query);
  return {
    items: rankedItems.slice(start, end),
    nextCursor: end < rankedItems.length ? String(end) : null,
  };
}

export function mapPage<Source, Item>(
  page: Page<Source>,
  mapItem: (source: Source) => Item,
): Page<Item> {
  return { items: page.items.map(mapItem), nextCursor: page.nextCursor };
}

export function createInvalidCursorError() {
  return createFieldError('cursor', 'invalid', 'must be the nextCursor of an earlier page');
}
