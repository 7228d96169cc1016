import type { VerificationStatus } from '@ekraah/core/entities';
import {
  DOCUMENT_TYPES,
  getDocumentStatus,
  getIdentityStatus,
  isApprovedDriver,
  type DocumentType,
  type VerificationDocument,
} from '@ekraah/core/verification';

/** From the nearest to approval to the furthest. */
const STATUS_ORDER: VerificationStatus[] = ['approved', 'pending', 'rejected', 'none'];

export interface ChecklistStep {
  type: DocumentType;
  /** Set for a registration, unless the user has no vehicle. */
  vehicleId?: string;
  status: VerificationStatus;
}

export interface Checklist {
  stage: 'start' | 'identityInReview' | 'identityApproved' | 'inReview' | 'rejected' | 'driver';
  /** The four documents that a driver needs. */
  steps: ChecklistStep[];
  /** Undefined when every step is approved or in review. */
  nextStep: ChecklistStep | undefined;
}

export function buildChecklist(
  documents: VerificationDocument[],
  vehicles: { id: string }[],
): Checklist {
  const steps = DOCUMENT_TYPES.map((type) =>
    type === 'rc'
      ? getRegistrationStep(documents, vehicles)
      : { type, status: getDocumentStatus(documents, type) },
  );
  const nextStep =
    steps.find(({ status }) => status === 'rejected') ??
    steps.find(({ status }) => status === 'none');
  return { stage: getStage(documents, nextStep), steps, nextStep };
}

/** One approved vehicle is enough, so the step follows the one that is nearest to approval. */
function getRegistrationStep(
  documents: VerificationDocument[],
  vehicles: { id: string }[],
): ChecklistStep {
  const [nearest] = vehicles
    .map(({ id }) => ({ vehicleId: id, status: getDocumentStatus(documents, 'rc', id) }))
    .sort((left, right) => STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status));
  return { type: 'rc', status: 'none', ...nearest };
}

function getStage(
  documents: VerificationDocument[],
  nextStep: ChecklistStep | undefined,
): Checklist['stage'] {
  if (isApprovedDriver(documents)) return 'driver';
  if (!nextStep) return 'inReview';
  if (nextStep.status === 'rejected') return 'rejected';

  const identityStatus = getIdentityStatus(documents);
  if (identityStatus === 'approved') return 'identityApproved';
  return identityStatus === 'pending' ? 'identityInReview' : 'start';
}
