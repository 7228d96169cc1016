import type { DocumentDecision } from '@ekraah/core/api/verification';
import type { VerificationDocument } from '@ekraah/core/verification';
import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, createFieldError, requireFound } from '../../lib/errors';
import { createNotices } from '../notices';
import { assertCanReviewUser, assertReviewer, lockUser } from '../users';
import { DOCUMENT_INCLUDE, toDocument } from './documents';
import { refreshVerification } from './verification-state';

/** Runs in the caller's transaction, so that an audit entry can commit with the decision. */
export async function decideDocument(
  transaction: Transaction,
  reviewer: Row.User,
  documentId: string,
  decision: DocumentDecision,
): Promise<{ userId: string; document: VerificationDocument }> {
  assertReviewer(transaction.config, reviewer);
  const reason = getRejectionReason(decision);

  const { userId } = await getDocument(transaction, documentId);
  assertCanReviewUser(transaction, reviewer, userId);
  const previousUser = await lockUser(transaction, userId);
  assertDecidable(await getDocument(transaction, documentId), decision.revision);

  const document = await transaction.db.verificationDocument.update({
    where: { id: documentId },
    data: { status: decision.status, reason, decidedAt: transaction.clock.now() },
    include: DOCUMENT_INCLUDE,
  });
  const user = await refreshVerification(transaction, userId);

  if (reason !== null) {
    await createNotices(transaction, [
      { userId, kind: 'verification_rejected', details: { reason } },
    ]);
  } else if (isStageCompleted(previousUser, user)) {
    await createNotices(transaction, [{ userId, kind: 'verification_approved' }]);
  }
  return { userId, document: toDocument(document) };
}

function getRejectionReason({ status, reason }: DocumentDecision): string | null {
  if (status === 'approved') return null;
  if (!reason) throw createFieldError('reason', 'required');
  return reason;
}

async function getDocument({ db }: Transaction, id: string): Promise<Row.VerificationDocument> {
  return requireFound(
    await db.verificationDocument.findUnique({ where: { id } }),
    `Document ${id}`,
  );
}

function assertDecidable(
  { id, status, revision }: Row.VerificationDocument,
  reviewedRevision: number,
): void {
  if (revision !== reviewedRevision) {
    throw new ApiError(
      'document_changed',
      `Document ${id} is at revision ${revision}, but revision ${reviewedRevision} was reviewed`,
    );
  }
  if (status !== 'pending') {
    throw new ApiError('document_already_decided', `Document ${id} is already ${status}`);
  }
}

/** Whether an approval completed the identity, the driver's documents, or a further vehicle. */
function isStageCompleted(previousUser: Row.User, user: Row.User): boolean {
  return (
    user.isDriver || (user.verification === 'approved' && previousUser.verification !== 'approved')
  );
}
