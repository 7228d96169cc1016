import type { VerificationStatus } from '@ekraah/core/entities';
import type { Tone } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';

const STATUS_TONES: Record<VerificationStatus, Tone> = {
  none: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
};

export function VerificationPill({ status }: { status: VerificationStatus }) {
  const { t } = useTranslation('console');
  return <Pill tone={STATUS_TONES[status]}>{t(`documents.statuses.${status}`)}</Pill>;
}
