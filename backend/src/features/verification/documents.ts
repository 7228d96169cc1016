import type { VerificationDocument } from '@ekraah/core/verification';
import type { DataContext } from '../../lib/context';
import type { Prisma } from '../../lib/database';

export const DOCUMENT_INCLUDE = {
  images: { select: { id: true }, orderBy: { sideIndex: 'asc' } },
} satisfies Prisma.VerificationDocumentInclude;

export function toDocument(
  document: Prisma.VerificationDocumentGetPayload<{ include: typeof DOCUMENT_INCLUDE }>,
): VerificationDocument {
  return {
    id: document.id,
    type: document.type,
    vehicleId: document.vehicleId,
    status: document.status,
    reason: document.reason,
    revision: document.revision,
    imageIds: document.images.map((image) => image.id),
    submittedAt: document.submittedAt.toISOString(),
    decidedAt: document.decidedAt?.toISOString() ?? null,
  };
}

export async function listDocuments(
  { db }: DataContext,
  userId: string,
): Promise<VerificationDocument[]> {
  const documents = await db.verificationDocument.findMany({
    where: { userId },
    include: DOCUMENT_INCLUDE,
    orderBy: [{ type: 'asc' }, { id: 'asc' }],
  });
  return documents.map(toDocument);
}
