import type { Tone } from '@ekraah/core/tokens';
import type { VerificationDocument } from '@ekraah/core/verification';

export const STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
} as const satisfies Record<VerificationDocument['status'], Tone>;
