import type { EcoMonth } from '@ekraah/core/api/users';
import type { Page, PageQuery } from '@ekraah/core/schema';
import { INDIA_TIME_ZONE_NAME, toIndiaTime } from '@ekraah/core/time';
import type { DateTime } from 'luxon';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { mapPage, toOffsetPage } from '../../lib/pagination';

// A new account still gets enough months to draw a chart.
const MIN_MONTH_COUNT = 6;

const NO_IMPACT = { tripCount: 0, co2SavedKg: 0, fuelSavedLitres: 0 };

/** Lists every month from the current one back to the account's first, including empty months. */
export async function listEcoMonths(
  context: Context,
  user: Row.User,
  query: PageQuery,
): Promise<Page<EcoMonth>> {
  const page = toOffsetPage(listMonthStarts(user.createdAt, context.clock.now()), query);
  const latestMonth = page.items.at(0);
  const earliestMonth = page.items.at(-1);
  if (!latestMonth || !earliestMonth) return { items: [], nextCursor: null };

  const totals = await sumImpactByMonth(context, user.id, {
    from: earliestMonth.toJSDate(),
    until: latestMonth.plus({ months: 1 }).toJSDate(),
  });
  return mapPage(page, (monthStart) => {
    const month = monthStart.toISODate({ precision: 'month' });
    return totals.find((total) => total.month === month) ?? { month, ...NO_IMPACT };
  });
}

function listMonthStarts(createdAt: Date, now: Date): DateTime<true>[] {
  const currentMonth = toIndiaTime(now).startOf('month');
  const { months } = currentMonth.diff(toIndiaTime(createdAt).startOf('month'), 'months');
  return Array.from({ length: Math.max(MIN_MONTH_COUNT, months + 1) }, (_, index) =>
    currentMonth.minus({ months: index }),
  );
}

/** A booking counts for its rider and its driver, in the month of its pickup. */
function sumImpactByMonth(
  { db }: Context,
  userId: string,
  { from, until }: { from: Date; until: Date },
): Promise<EcoMonth[]> {
  return db.$queryRaw<EcoMonth[]>`
    SELECT
      to_char(pickup_at AT TIME ZONE ${INDIA_TIME_ZONE_NAME}, 'YYYY-MM') AS month,
      count(DISTINCT ride_id)::int AS "tripCount",
      sum(co2_saved_kg) AS "co2SavedKg",
      sum(fuel_saved_litres) AS "fuelSavedLitres"
    FROM bookings
    WHERE (rider_id = ${userId}::uuid OR driver_id = ${userId}::uuid)
      AND status = 'dropped' AND pickup_at >= ${from} AND pickup_at < ${until}
    GROUP BY month`;
}
