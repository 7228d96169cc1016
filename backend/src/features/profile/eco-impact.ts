import type { EcoMonth } from '@ekraah/core/api/users';
import type { Page, PageQuery } from '@ekraah/core/schema';
import { toIndiaTime } from '@ekraah/core/time';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { mapPage, toOffsetPage } from '../../lib/pagination';

// A new account still gets enough months to draw a chart.
const MIN_MONTH_COUNT = 6;

const NO_IMPACT = { tripCount: 0, co2SavedKg: 0, fuelSavedLitres: 0 };

/** Lists every month from the current one back to the account's first, including empty months. */
export async function listEcoMonths(
  { db, clock }: Context,
  user: Row.User,
  query: PageQuery,
): Promise<Page<EcoMonth>> {
  const page = toOffsetPage(listMonths(user.createdAt, clock.now()), query);
  const totals = await db.ecoMonth.findMany({
    where: { userId: user.id, month: { in: page.items } },
    omit: { userId: true },
  });
  return mapPage(
    page,
    (month) => totals.find((total) => total.month === month) ?? { month, ...NO_IMPACT },
  );
}

function listMonths(createdAt: Date, now: Date): string[] {
  const currentMonth = toIndiaTime(now).startOf('month');
  const { months } = currentMonth.diff(toIndiaTime(createdAt).startOf('month'), 'months');
  return Array.from({ length: Math.max(MIN_MONTH_COUNT, months + 1) }, (_, index) =>
    currentMonth.minus({ months: index }).toISODate({ precision: 'month' }),
  );
}
