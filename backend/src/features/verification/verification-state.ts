import {
  getDocumentStatus,
  getIdentityStatus,
  isApprovedDriver,
  isReadyForReview,
} from '@ekraah/core/verification';
import { updateRows } from '../../lib/batch-update';
import type { Transaction } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';

/**
 * Derives `User.verification`, `isDriver`, `reviewQueuedAt` and each `Vehicle.verification` from
 * the user's documents. Nothing else writes these columns. The caller holds the user's lock.
 */
export async function refreshVerification(
  transaction: Transaction,
  userId: string,
): Promise<Row.User> {
  const { db } = transaction;
  const documents = await db.verificationDocument.findMany({
    where: { userId },
    orderBy: { submittedAt: 'asc' },
  });

  const vehicles = await db.vehicle.findMany({ where: { ownerId: userId } });
  const updates = vehicles.flatMap((vehicle) => {
    const verification = getDocumentStatus(documents, 'rc', vehicle.id);
    return verification === vehicle.verification
      ? []
      : [{ row: vehicle, changes: { verification } }];
  });
  await updateRows(transaction, 'vehicles', updates);

  const oldestPending = documents.find((document) => document.status === 'pending');
  return db.user.update({
    where: { id: userId },
    data: {
      verification: getIdentityStatus(documents),
      isDriver: isApprovedDriver(documents),
      reviewQueuedAt:
        oldestPending && isReadyForReview(documents) ? oldestPending.submittedAt : null,
    },
  });
}

/**
 * Sends documents back to review after a detail that they show has changed. A rejected document
 * stays rejected until its owner submits it again. The caller holds the user's lock.
 */
export async function reopenDocuments(
  transaction: Transaction,
  userId: string,
  filter: Pick<Prisma.VerificationDocumentWhereInput, 'type' | 'vehicleId'>,
): Promise<void> {
  await transaction.db.verificationDocument.updateMany({
    where: { ...filter, userId, status: { not: 'rejected' } },
    data: buildReviewReset(transaction.clock.now()),
  });
  await refreshVerification(transaction, userId);
}

/** The update that makes a document pending, and invalidates any decision being prepared on it. */
export function buildReviewReset(submittedAt: Date) {
  return {
    status: 'pending',
    reason: null,
    decidedAt: null,
    submittedAt,
    revision: { increment: 1 },
  } satisfies Prisma.VerificationDocumentUpdateInput;
}
