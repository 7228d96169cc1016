import type { Commute, CommuteRequest } from '@ekraah/core/api/commutes';
import { sortWeekdays } from '@ekraah/core/recurrence';
import type { Page, PageQuery } from '@ekraah/core/schema';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { requireFound } from '../../lib/errors';
import { toOffsetPage } from '../../lib/pagination';
import {
  addSavedSearch,
  listSavedSearches,
  toTripColumns,
  type SavedSearchColumns,
} from './saved-searches';

const ALL_SUPPORTED_DATES = { startDate: '2000-01-01', endDate: '2099-12-31' };

export function toCommuteColumns(request: CommuteRequest): SavedSearchColumns {
  return {
    ...toTripColumns(request),
    ...ALL_SUPPORTED_DATES,
    kind: 'commute',
    weekdays: sortWeekdays(request.weekdays),
    departTime: request.time,
    expiresAt: null,
  };
}

export function toCommute({
  id,
  from,
  to,
  departTime,
  weekdays,
  toleranceMin,
}: Row.SavedSearch): Commute {
  return { id, from, to, time: departTime, weekdays, toleranceMin };
}

export async function listCommutes(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<Commute>> {
  const rows = await listSavedSearches(context, userId, 'commute');
  return toOffsetPage(rows.map(toCommute), query);
}

export async function addCommute(
  context: Context,
  userId: string,
  request: CommuteRequest,
): Promise<Commute> {
  return toCommute(await addSavedSearch(context, userId, toCommuteColumns(request)));
}

export async function replaceCommute(
  { db }: Context,
  userId: string,
  id: string,
  request: CommuteRequest,
): Promise<Commute> {
  const [row] = await db.savedSearch.updateManyAndReturn({
    where: { id, userId, kind: 'commute' },
    data: toCommuteColumns(request),
  });
  return toCommute(requireFound(row, `Commute ${id}`));
}
