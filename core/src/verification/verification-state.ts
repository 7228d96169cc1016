import type { VerificationStatus } from '../entities';
import type { DocumentType, VerificationDocument } from './document';

type DocumentState = Pick<VerificationDocument, 'type' | 'vehicleId' | 'status'>;

/** `vehicleId` selects among registrations, and is null for every other type. */
export function findDocument<Document extends DocumentState>(
  documents: Document[],
  type: DocumentType,
  vehicleId: string | null = null,
): Document | undefined {
  return documents.find((document) => document.type === type && document.vehicleId === vehicleId);
}

export function getDocumentStatus(
  documents: DocumentState[],
  type: DocumentType,
  vehicleId: string | null = null,
): VerificationStatus {
  return findDocument(documents, type, vehicleId)?.status ?? 'none';
}

/** The review state of the ID and the selfie together. */
export function getIdentityStatus(documents: DocumentState[]): VerificationStatus {
  const statuses = [getDocumentStatus(documents, 'id'), getDocumentStatus(documents, 'selfie')];
  if (statuses.includes('rejected')) return 'rejected';
  if (statuses.includes('none')) return 'none';
  return statuses.includes('pending') ? 'pending' : 'approved';
}

export function isApprovedDriver(documents: DocumentState[]): boolean {
  return (
    getIdentityStatus(documents) === 'approved' &&
    getDocumentStatus(documents, 'licence') === 'approved' &&
    documents.some(({ type, status }) => type === 'rc' && status === 'approved')
  );
}

/** A reviewer compares every document with the ID and the selfie, so a review needs both. */
export function isReadyForReview(documents: DocumentState[]): boolean {
  return Boolean(findDocument(documents, 'id') && findDocument(documents, 'selfie'));
}
