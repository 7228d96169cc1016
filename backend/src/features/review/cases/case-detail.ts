import type { CaseDetail } from '@ekraah/core/api/review-cases';
import type { DataContext } from '../../../lib/context';
import type { Row } from '../../../lib/database';
import { requireFound } from '../../../lib/errors';
import { getUnpayableEarningInr } from '../../payouts';
import { getReviewerScope } from '../../safety';
import { getCaseScope } from '../access';
import { CASE_SUMMARY_INCLUDE, toCaseSummary, USER_REFERENCE_SELECT } from '../serializers';
import { listCaseOptions } from './case-options';
import { listUserCases } from './case-queue';
import { loadCaseTrip } from './case-trip';

const MAX_STRIKE_COUNT = 20;

type Evidence = Pick<
  CaseDetail,
  'trip' | 'strikes' | 'openCases' | 'openIncidents' | 'unpayableEarningInr'
>;

const NO_EVIDENCE: Evidence = {
  trip: null,
  strikes: [],
  openCases: [],
  openIncidents: [],
  unpayableEarningInr: 0,
};

export async function getCase(
  context: DataContext,
  reviewer: Row.User,
  id: string,
): Promise<CaseDetail> {
  const reviewCase = await requireCase(context, reviewer, id);
  return {
    ...toCaseSummary(reviewCase),
    ...NO_EVIDENCE,
    ...(await loadEvidence(context, reviewer, reviewCase)),
    bookingId: reviewCase.bookingId,
    disputeReason: reviewCase.disputeReason,
    description: reviewCase.description,
    reviewer: reviewCase.reviewer,
    note: reviewCase.note,
    options: await listCaseOptions(context, reviewCase),
  };
}

export async function requireCase(context: DataContext, reviewer: Row.User, id: string) {
  const reviewCase = await context.db.reviewCase.findFirst({
    where: { ...getCaseScope(context, reviewer), id },
    include: { ...CASE_SUMMARY_INCLUDE, reviewer: { select: USER_REFERENCE_SELECT } },
  });
  return requireFound(reviewCase, `Case ${id}`);
}

async function loadEvidence(
  context: DataContext,
  reviewer: Row.User,
  reviewCase: Row.ReviewCase,
): Promise<Partial<Evidence>> {
  switch (reviewCase.kind) {
    case 'dispute':
    case 'overdue_ride':
      return { trip: await loadCaseTrip(context, reviewCase) };
    case 'three_strikes':
      return { strikes: await listStrikes(context, reviewCase.userId) };
    case 'deletion_flag':
      return loadOpenItems(context, reviewer, reviewCase);
  }
}

async function listStrikes({ db }: DataContext, driverId: string): Promise<Evidence['strikes']> {
  const strikes = await db.strike.findMany({
    where: { driverId },
    select: {
      at: true,
      ride: {
        select: {
          id: true,
          origin: true,
          destination: true,
          departAt: true,
          bookings: {
            where: { endReason: 'ride_cancelled', confirmedAt: { not: null } },
            select: { id: true },
          },
        },
      },
    },
    orderBy: { at: 'desc' },
    take: MAX_STRIKE_COUNT,
  });
  return strikes.map(({ at, ride: { bookings, ...ride } }) => ({
    at: at.toISOString(),
    ride: { ...ride, departAt: ride.departAt.toISOString() },
    riderCount: bookings.length,
  }));
}

async function loadOpenItems(
  context: DataContext,
  reviewer: Row.User,
  { id: flagId, userId }: Row.ReviewCase,
): Promise<Partial<Evidence>> {
  const cases = await listUserCases(context, reviewer, userId);
  const incidents = await context.db.sosEvent.findMany({
    where: {
      status: 'open',
      AND: getReviewerScope(context, reviewer),
      ride: { OR: [{ driverId: userId }, { bookings: { some: { riderId: userId } } }] },
    },
    select: { id: true, at: true },
    orderBy: { at: 'asc' },
  });
  return {
    openCases: cases.filter(({ id, closedAt }) => id !== flagId && closedAt === null),
    openIncidents: incidents.map(({ id, at }) => ({ id, at: at.toISOString() })),
    unpayableEarningInr: await getUnpayableEarningInr(context, userId),
  };
}
