import type { CaseSummary } from '@ekraah/core/api/review-cases';
import type { Prisma } from '../../lib/database';

export const USER_REFERENCE_SELECT = { id: true, name: true } satisfies Prisma.UserSelect;

export const USER_CONTACT_SELECT = {
  ...USER_REFERENCE_SELECT,
  phone: true,
} satisfies Prisma.UserSelect;

export const CASE_SUMMARY_INCLUDE = {
  user: { select: USER_CONTACT_SELECT },
} satisfies Prisma.ReviewCaseInclude;

export function toCaseSummary(
  reviewCase: Prisma.ReviewCaseGetPayload<{ include: typeof CASE_SUMMARY_INCLUDE }>,
): CaseSummary {
  return {
    id: reviewCase.id,
    kind: reviewCase.kind,
    user: reviewCase.user,
    openedAt: reviewCase.openedAt.toISOString(),
    closedAt: reviewCase.closedAt?.toISOString() ?? null,
    outcome: reviewCase.outcome,
  };
}
