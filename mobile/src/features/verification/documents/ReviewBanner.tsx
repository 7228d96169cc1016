import type { VerificationDocument } from '@ekraah/core/verification';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../design-system';
import { STATUS_TONES } from '../status-tones';

export function ReviewBanner({ document: { status, reason } }: { document: VerificationDocument }) {
  const { t } = useTranslation('verification');
  return (
    <Banner
      tone={STATUS_TONES[status]}
      icon={status === 'pending' ? 'time' : undefined}
      title={t(`statuses.${status}`)}
      message={reason ?? t(status === 'approved' ? 'approvedMessage' : 'pendingMessage')}
    />
  );
}
