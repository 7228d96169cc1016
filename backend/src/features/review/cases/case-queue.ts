import type { CaseQuery, CaseSummary } from '@ekraah/core/api/review-cases';
import type { Page } from '@ekraah/core/schema';
import type { DataContext } from '../../../lib/context';
import type { Prisma, Row } from '../../../lib/database';
import { getKeysetArgs, mapPage, toKeysetPage } from '../../../lib/pagination';
import { getCaseScope } from '../access';
import { CASE_SUMMARY_INCLUDE, toCaseSummary } from '../serializers';

const MAX_CASES_PER_ROLE = 20;

export async function listCases(
  context: DataContext,
  reviewer: Row.User,
  query: CaseQuery,
): Promise<Page<CaseSummary>> {
  const scope = getCaseScope(context, reviewer);
  const { where, ...paging } =
    query.status === 'closed' ? getClosedCaseArgs(query) : getOpenCaseArgs(query);
  const cases = await context.db.reviewCase.findMany({
    where: { ...scope, ...where },
    include: CASE_SUMMARY_INCLUDE,
    ...paging,
  });
  const page = toKeysetPage(cases, query, ({ openedAt, closedAt, id }) => ({
    at: closedAt ?? openedAt,
    id,
  }));
  return mapPage(page, toCaseSummary);
}

/** The latest cases about a user, and the latest disputes of their rides, newest first. */
export async function listUserCases(
  context: DataContext,
  reviewer: Row.User,
  userId: string,
): Promise<CaseSummary[]> {
  const scope = getCaseScope(context, reviewer);
  const findLatestCases = (where: Prisma.ReviewCaseWhereInput) =>
    context.db.reviewCase.findMany({
      where: { ...scope, ...where },
      include: CASE_SUMMARY_INCLUDE,
      orderBy: { openedAt: 'desc' },
      take: MAX_CASES_PER_ROLE,
    });
  const cases = [
    ...(await findLatestCases({ userId })),
    ...(await findLatestCases({ driverId: userId })),
  ];
  return cases.sort((a, b) => b.openedAt.getTime() - a.openedAt.getTime()).map(toCaseSummary);
}

function getOpenCaseArgs(query: CaseQuery) {
  const { afterCursor, orderBy, take } = getKeysetArgs(query, 'openedAt', 'asc');
  return {
    where: { ...afterCursor, closedAt: null },
    // PostgreSQL reads an index in order only if a leading IS NULL column is also a sort key.
    orderBy: [{ closedAt: 'asc' as const }, ...orderBy],
    take,
  };
}

function getClosedCaseArgs(query: CaseQuery) {
  const { afterCursor, orderBy, take } = getKeysetArgs(query, 'closedAt', 'desc');
  return { where: { ...afterCursor, closedAt: { not: null } }, orderBy, take };
}
