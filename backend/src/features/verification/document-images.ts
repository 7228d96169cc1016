import { addMilliseconds, DAY_MS } from '@ekraah/core/time';
import { runTransaction, type Context, type DataContext } from '../../lib/context';
import { decryptBytes, encryptBytes } from '../../lib/crypto';
import type { Row } from '../../lib/database';
import { ApiError, requireFound } from '../../lib/errors';
import { reencodeImage } from '../uploads';
import { assertAccountActive, assertReviewer, lockUser } from '../users';

const IMAGE_BOUNDS = { maxEdgePixels: 2000, fit: 'inside' } as const;

// An image is uploaded before its document is submitted. These bound the ones that never are.
const MAX_UNSUBMITTED_COUNT = 10;
const UNSUBMITTED_LIFETIME_MS = DAY_MS;

export async function uploadImage(
  context: Context,
  user: Row.User,
  file: Buffer,
): Promise<{ id: string }> {
  assertAccountActive(user);
  const jpeg = await reencodeImage(file, IMAGE_BOUNDS);
  const encryptedJpeg = encryptBytes(context.config, 'document', jpeg);

  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    await lockUser(transaction, user.id);
    const excessImages = await db.documentImage.findMany({
      where: { userId: user.id, documentId: null },
      select: { id: true },
      orderBy: { uploadedAt: 'desc' },
      skip: MAX_UNSUBMITTED_COUNT - 1,
    });
    await db.documentImage.deleteMany({ where: { id: { in: excessImages.map(({ id }) => id) } } });
    return db.documentImage.create({
      data: { userId: user.id, encryptedJpeg, uploadedAt: clock.now() },
      select: { id: true },
    });
  });
}

export async function readOwnImage(
  context: DataContext,
  userId: string,
  imageId: string,
): Promise<Buffer> {
  const image = await getImage(context, imageId);
  if (image.userId !== userId) {
    throw new ApiError('forbidden', `The caller does not own document image ${imageId}`);
  }
  return decryptBytes(context.config, 'document', image.encryptedJpeg);
}

/** Also returns the image's document, for the audit log. An unsubmitted image is not found. */
export async function readImageForReview(
  context: DataContext,
  reviewer: Row.User,
  imageId: string,
): Promise<{ jpeg: Buffer; document: Row.VerificationDocument; sideIndex: number }> {
  assertReviewer(context.config, reviewer);
  const image = await getImage(context, imageId);
  return {
    document: requireFound(image.document, `Document image ${imageId}`),
    sideIndex: image.sideIndex,
    jpeg: decryptBytes(context.config, 'document', image.encryptedJpeg),
  };
}

export async function deleteAbandonedImages({ db, clock }: Context): Promise<number> {
  const cutoff = addMilliseconds(clock.now(), -UNSUBMITTED_LIFETIME_MS);
  const { count } = await db.documentImage.deleteMany({
    where: { documentId: null, uploadedAt: { lte: cutoff } },
  });
  return count;
}

async function getImage({ db }: DataContext, id: string) {
  const image = await db.documentImage.findUnique({ where: { id }, include: { document: true } });
  return requireFound(image, `Document image ${id}`);
}
