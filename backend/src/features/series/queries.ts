import type { SeriesDate } from '@ekraah/core/api/series';
import type { Series } from '@ekraah/core/entities';
import { listOccurrences } from '@ekraah/core/recurrence';
import type { Page, PageQuery } from '@ekraah/core/schema';
import { DAY_MS, parseIndiaDateTime, toIndiaDate } from '@ekraah/core/time';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { getKeysetArgs, mapPage, toKeysetPage } from '../../lib/pagination';
import { findHeldRideIds } from '../rides';
import { getOwnSeries } from './access';
import { toSeries } from './serializers';

const LISTED_PERIOD_MS = 8 * 7 * DAY_MS;

export async function listSeries(
  { db, clock }: Context,
  driver: Row.User,
  query: PageQuery,
): Promise<Page<Series>> {
  const now = clock.now();
  const { afterCursor, orderBy, take } = getKeysetArgs(query, 'createdAt', 'asc');
  const rows = await db.rideSeries.findMany({
    where: {
      driverId: driver.id,
      endedAt: null,
      endDate: { gte: toIndiaDate(now) },
      ...afterCursor,
    },
    include: { vehicle: true },
    orderBy,
    take,
  });
  const page = toKeysetPage(rows, query, ({ createdAt, id }) => ({ at: createdAt, id }));
  return mapPage(page, (series) => toSeries(series, driver, now));
}

export async function getSeriesDetail(context: Context, driver: Row.User, seriesId: string) {
  const now = context.clock.now();
  const series = await getOwnSeries(context, driver.id, seriesId);
  const rideDates = await listRideDates(context, seriesId);
  const plannedDates = listPlannedDates(series, now).filter(
    ({ date }) => !rideDates.some((rideDate) => rideDate.date === date),
  );
  const dates = [...rideDates, ...plannedDates]
    .filter(
      ({ departAt, state }) => new Date(departAt) > now && !(series.endedAt && state === 'skipped'),
    )
    .sort((a, b) => a.departAt.localeCompare(b.departAt));
  return { series: toSeries(series, driver, now), dates };
}

async function listRideDates(context: Context, seriesId: string): Promise<SeriesDate[]> {
  const rides = await context.db.ride.findMany({
    where: { seriesId, seriesDate: { gte: toIndiaDate(context.clock.now()) } },
    select: { id: true, seriesDate: true, departAt: true, status: true },
  });
  const heldRideIds = await findHeldRideIds(
    context,
    rides.map((ride) => ride.id),
  );
  return rides.map(({ id, seriesDate, departAt, status }) => {
    const activeState = heldRideIds.has(id) ? 'booked' : 'open';
    return {
      date: seriesDate ?? toIndiaDate(departAt),
      departAt: departAt.toISOString(),
      state: status === 'cancelled' ? 'skipped' : activeState,
      rideId: id,
    };
  });
}

function listPlannedDates(series: Row.RideSeries, now: Date): SeriesDate[] {
  if (series.endedAt) return [];
  const timeUntilStartMs = Math.max(
    0,
    parseIndiaDateTime(series.startDate).getTime() - now.getTime(),
  );
  return listOccurrences(series, now, timeUntilStartMs + LISTED_PERIOD_MS).map(
    ({ date, departAt }) => ({
      date,
      departAt: departAt.toISOString(),
      state: series.skippedDates.includes(date) ? 'skipped' : 'planned',
      rideId: null,
    }),
  );
}
