import type { Transaction } from '@ekraah/backend/lib/context';
import { encryptBytes } from '@ekraah/backend/lib/crypto';
import { DOCUMENT_SIDES, DOCUMENT_TYPES, type DocumentType } from '@ekraah/core/verification';
import sharp from 'sharp';

const IDENTITY_TYPES: DocumentType[] = ['id', 'selfie'];

// About a kilobyte as a JPEG, because benchmarks create thousands of verified users.
const SPECIMEN_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="256" height="160">
    <rect width="256" height="160" fill="#dfe5ee"/>
    <g fill="#8d9bb3">
      <circle cx="64" cy="64" r="22"/>
      <path d="M24 128a40 36 0 0 1 80 0zM128 48h104v8H128zM128 80h80v8h-80zM128 112h96v8h-96z"/>
    </g>
  </svg>`;

let specimenJpeg: Promise<Buffer> | undefined;

/** Creates an approved ID and selfie, and with `vehicleId` also a licence and a registration. */
export async function createApprovedDocuments(
  { db, config, clock }: Transaction,
  userId: string,
  vehicleId: string | undefined,
): Promise<void> {
  specimenJpeg ??= sharp(Buffer.from(SPECIMEN_SVG)).jpeg({ quality: 60 }).toBuffer();
  const encryptedJpeg = encryptBytes(config, 'document', await specimenJpeg);
  const now = clock.now();

  const documents = await db.verificationDocument.createManyAndReturn({
    data: (vehicleId ? DOCUMENT_TYPES : IDENTITY_TYPES).map((type) => ({
      userId,
      type,
      vehicleId: type === 'rc' ? vehicleId : null,
      status: 'approved' as const,
      submittedAt: now,
      decidedAt: now,
    })),
  });
  await db.documentImage.createMany({
    data: documents.flatMap((document) =>
      DOCUMENT_SIDES[document.type].map((_side, sideIndex) => ({
        userId,
        documentId: document.id,
        sideIndex,
        encryptedJpeg,
        uploadedAt: now,
      })),
    ),
  });
}
