import type { DocumentSubmission } from '@ekraah/core/api/verification';
import { DOCUMENT_SIDES, type VerificationDocument } from '@ekraah/core/verification';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, createFieldError, requireFound } from '../../lib/errors';
import { assertAccountActive, lockUser } from '../users';
import { toDocument } from './documents';
import { buildReviewReset, refreshVerification } from './verification-state';

type DocumentKey = Pick<Row.VerificationDocument, 'userId' | 'type' | 'vehicleId'>;

export async function submitDocument(
  context: Context,
  userId: string,
  { type, vehicleId, imageIds }: DocumentSubmission,
): Promise<VerificationDocument> {
  if (imageIds.length !== DOCUMENT_SIDES[type].length) {
    throw createFieldError('imageIds', 'wrong_image_count');
  }
  return runTransaction(context, async (transaction) => {
    assertAccountActive(await lockUser(transaction, userId));
    const document = await savePendingDocument(transaction, {
      userId,
      type,
      vehicleId: type === 'rc' ? await requireOwnVehicleId(transaction, userId, vehicleId) : null,
    });
    await replaceImages(transaction, document, imageIds);
    await refreshVerification(transaction, userId);
    return toDocument({ ...document, images: imageIds.map((id) => ({ id })) });
  });
}

async function requireOwnVehicleId(
  { db }: Transaction,
  ownerId: string,
  id: string | undefined,
): Promise<string> {
  if (!id) throw createFieldError('vehicleId', 'required');
  const vehicle = await db.vehicle.findUnique({ where: { id, ownerId, removedAt: null } });
  return requireFound(vehicle, `Vehicle ${id} of the caller`).id;
}

async function savePendingDocument(
  { db, clock }: Transaction,
  key: DocumentKey,
): Promise<Row.VerificationDocument> {
  const existing = await db.verificationDocument.findFirst({ where: key });
  if (!existing) {
    return db.verificationDocument.create({
      data: { ...key, status: 'pending', submittedAt: clock.now() },
    });
  }
  if (existing.status === 'approved') {
    throw new ApiError('document_already_approved', `The ${key.type} document is already approved`);
  }
  return db.verificationDocument.update({
    where: { id: existing.id },
    data: buildReviewReset(clock.now()),
  });
}

/** `imageIds` may keep an image that the document already has, so one side can be retaken alone. */
async function replaceImages(
  { db }: Transaction,
  { id: documentId, userId }: Row.VerificationDocument,
  imageIds: string[],
): Promise<void> {
  await db.documentImage.deleteMany({ where: { documentId, id: { notIn: imageIds } } });
  const attachedCount = await db.$executeRaw`
    UPDATE document_images
    SET document_id = ${documentId}::uuid, side_index = array_position(${imageIds}::uuid[], id) - 1
    WHERE id = ANY(${imageIds}::uuid[]) AND user_id = ${userId}::uuid
      AND (document_id IS NULL OR document_id = ${documentId}::uuid)`;
  if (attachedCount < imageIds.length) throw createFieldError('imageIds', 'unknown_image');
}
