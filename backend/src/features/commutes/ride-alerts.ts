import type { RideAlert, RideAlertRequest } from '@ekraah/core/api/commutes';
import { createSchedule } from '@ekraah/core/recurrence';
import type { Page, PageQuery } from '@ekraah/core/schema';
import {
  addMilliseconds,
  MINUTE_MS,
  parseIndiaDateTime,
  toIndiaDate,
  toIndiaTime,
} from '@ekraah/core/time';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { createFieldError } from '../../lib/errors';
import { toOffsetPage } from '../../lib/pagination';
import { addSavedSearch, listSavedSearches, toTripColumns } from './saved-searches';

function toRideAlert({
  id,
  from,
  to,
  endDate,
  departTime,
  toleranceMin,
  seatCount,
}: Row.SavedSearch): RideAlert {
  return {
    id,
    from,
    to,
    at: parseIndiaDateTime(endDate, departTime).toISOString(),
    toleranceMin,
    seats: seatCount,
  };
}

export async function listRideAlerts(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<RideAlert>> {
  const rows = await listSavedSearches(context, userId, 'alert');
  return toOffsetPage(rows.map(toRideAlert), query);
}

export async function addRideAlert(
  context: Context,
  userId: string,
  request: RideAlertRequest,
): Promise<RideAlert> {
  const tripColumns = toTripColumns(request);
  const at = new Date(request.at);
  const expiresAt = addMilliseconds(at, tripColumns.toleranceMin * MINUTE_MS);
  if (expiresAt <= context.clock.now()) throw createFieldError('at', 'alert_in_past');

  const schedule = createSchedule(at, {
    weekdays: [toIndiaTime(at).weekday],
    endDate: toIndiaDate(at),
  });
  return toRideAlert(
    await addSavedSearch(context, userId, {
      ...tripColumns,
      ...schedule,
      kind: 'alert',
      expiresAt,
    }),
  );
}

export async function deleteExpiredAlerts({ db, clock }: Context): Promise<number> {
  const { count } = await db.savedSearch.deleteMany({ where: { expiresAt: { lte: clock.now() } } });
  return count;
}
