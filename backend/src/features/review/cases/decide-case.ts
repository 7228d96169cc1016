import type { CaseDecision, CaseSummary } from '@ekraah/core/api/review-cases';
import { runTransaction, type Context, type Transaction } from '../../../lib/context';
import type { Row } from '../../../lib/database';
import { ApiError } from '../../../lib/errors';
import { toDriverNotice, toRiderNotice } from '../../bookings';
import { createNotices } from '../../notices';
import { payOutAndDeleteBankAccounts } from '../../payouts';
import {
  cancelRideAsSupport,
  completeRideAsSupport,
  refundDisputedBooking,
} from '../../ride-lifecycle';
import { lockUser } from '../../users';
import { recordAuditEntry } from '../audit-log';
import { CASE_SUMMARY_INCLUDE, toCaseSummary } from '../serializers';
import { suspendUser } from '../suspension';
import { requireCase } from './case-detail';
import { listCaseOptions } from './case-options';
import { requireBookingId, requireRideId } from './case-references';

export function decideCase(
  context: Context,
  reviewer: Row.User,
  id: string,
  decision: CaseDecision,
): Promise<CaseSummary> {
  return runTransaction(context, async (transaction) => {
    const reviewCase = await requireCase(transaction, reviewer, id);
    if (reviewCase.closedAt) throw createAlreadyDecidedError(id);
    const options = await listCaseOptions(transaction, reviewCase);
    if (!options.some(({ outcome }) => outcome === decision.outcome)) {
      throw new ApiError(
        'case_outcome_unavailable',
        `Case ${id} does not allow the outcome ${decision.outcome}`,
      );
    }

    return reviewCase.kind === 'dispute'
      ? closeDispute(transaction, reviewer, reviewCase, decision)
      : closeCase(transaction, reviewer, reviewCase, decision);
  });
}

async function closeDispute(
  transaction: Transaction,
  reviewer: Row.User,
  dispute: Row.ReviewCase,
  decision: CaseDecision,
): Promise<CaseSummary> {
  const booking = await transaction.db.booking.findUniqueOrThrow({
    where: { id: requireBookingId(dispute) },
  });
  const driver = await lockUser(transaction, booking.driverId);
  const summary = await closeCase(transaction, reviewer, dispute, decision);

  const kind = decision.outcome === 'booking_refunded' ? 'dispute_refunded' : 'dispute_dismissed';
  await createNotices(transaction, [toRiderNotice(booking, kind), toDriverNotice(booking, kind)]);
  if (driver.purgedAt) await payOutAndDeleteBankAccounts(transaction, [driver.id]);
  return summary;
}

async function closeCase(
  transaction: Transaction,
  reviewer: Row.User,
  reviewCase: Row.ReviewCase,
  decision: CaseDecision,
): Promise<CaseSummary> {
  await applyDecision(transaction, reviewer, reviewCase, decision);

  // Users and rides are locked before the case, so the later of two decisions rolls back here.
  const [closedCase] = await transaction.db.reviewCase.updateManyAndReturn({
    where: { id: reviewCase.id, closedAt: null },
    data: { ...decision, reviewerId: reviewer.id, closedAt: transaction.clock.now() },
    include: CASE_SUMMARY_INCLUDE,
  });
  if (!closedCase) throw createAlreadyDecidedError(reviewCase.id);
  return toCaseSummary(closedCase);
}

function createAlreadyDecidedError(id: string): ApiError {
  return new ApiError('case_already_decided', `Case ${id} is already closed`);
}

async function applyDecision(
  transaction: Transaction,
  reviewer: Row.User,
  reviewCase: Row.ReviewCase,
  { outcome, note }: CaseDecision,
): Promise<void> {
  const { id: caseId, userId } = reviewCase;
  const recordAction = (action: Row.AuditAction) =>
    recordAuditEntry(transaction, reviewer, { action, userId, caseId });

  switch (outcome) {
    case 'booking_refunded':
      await refundDisputedBooking(transaction, {
        id: requireBookingId(reviewCase),
        rideId: requireRideId(reviewCase),
      });
      return recordAction(outcome);
    case 'ride_completed':
      await completeRideAsSupport(transaction, requireRideId(reviewCase));
      return recordAction(outcome);
    case 'ride_cancelled':
      await cancelRideAsSupport(transaction, requireRideId(reviewCase));
      return recordAction(outcome);
    case 'dismissed':
      return recordAction('case_dismissed');
    case 'driver_suspended':
      return suspendUser(transaction, reviewer, userId, { note, caseId });
  }
}
