import type { DocumentDecision, VerificationCase } from '@ekraah/core/api/verification';
import type { VerificationDocument } from '@ekraah/core/verification';
import { runTransaction, type Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { assertCanReviewUser } from '../users';
import { decideDocument, loadVerificationCase, readImageForReview } from '../verification';
import { recordAuditEntry } from './audit-log';

export function getVerification(
  context: Context,
  reviewer: Row.User,
  userId: string,
): Promise<VerificationCase> {
  assertCanReviewUser(context, reviewer, userId);
  return loadVerificationCase(context, reviewer, userId);
}

export async function viewDocumentImage(
  context: Context,
  reviewer: Row.User,
  imageId: string,
): Promise<Buffer> {
  const { jpeg, document, sideIndex } = await readImageForReview(context, reviewer, imageId);
  assertCanReviewUser(context, reviewer, document.userId);
  await recordAuditEntry(context, reviewer, {
    action: 'document_viewed',
    userId: document.userId,
    documentId: document.id,
    documentType: document.type,
    sideIndex,
  });
  return jpeg;
}

export function reviewDocument(
  context: Context,
  reviewer: Row.User,
  documentId: string,
  decision: DocumentDecision,
): Promise<VerificationDocument> {
  return runTransaction(context, async (transaction) => {
    const { userId, document } = await decideDocument(transaction, reviewer, documentId, decision);
    await recordAuditEntry(transaction, reviewer, {
      action: `document_${decision.status}`,
      userId,
      documentId,
      documentType: document.type,
    });
    return document;
  });
}
