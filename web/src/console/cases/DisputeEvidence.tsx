import type { CaseBooking, CaseDetail, CaseTrip } from '@ekraah/core/api/review-cases';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import {
  formatDateTime,
  formatDistance,
  formatRoute,
  formatRupees,
  formatTime,
} from '../../i18n/format';
import { Card, Facts } from '../components';

const CODE_TONES = { entered: 'success', skipped: 'danger', unused: 'neutral' } as const;

interface DisputeEvidenceProps {
  dispute: CaseDetail;
  booking: CaseBooking;
  track: CaseTrip['track'];
}

/** What the rider says, beside what the app recorded. */
export function DisputeEvidence({ dispute, booking, track }: DisputeEvidenceProps) {
  const { t } = useTranslation('console');
  const { carArrivedAt, pickedUpAt, endedAt, refundedInr } = booking;
  const approach = track?.closestApproach;
  const codeState = getBoardingCodeState(booking);
  const codePill = (
    <Pill tone={CODE_TONES[codeState]}>{t(`evidence.codeStates.${codeState}`)}</Pill>
  );
  return (
    <div className="detail-columns">
      <Card title={t('evidence.claim')}>
        <h2>{t(`evidence.reasons.${dispute.disputeReason ?? 'other'}`)}</h2>
        {dispute.description && <blockquote>{dispute.description}</blockquote>}
        <Facts
          rows={[
            [t('evidence.booked'), formatRoute(booking.pickup, booking.drop)],
            [t('evidence.paid'), formatRupees(booking.paidInr)],
            [t('evidence.refunded'), refundedInr > 0 ? formatRupees(refundedInr) : null],
          ]}
        />
      </Card>
      <Card title={t('evidence.record')}>
        <Facts
          rows={[
            [t('evidence.pickupAt'), formatDateTime(booking.pickupAt)],
            [
              t('evidence.carArrivedAt'),
              carArrivedAt ? (
                formatTime(carArrivedAt)
              ) : (
                <Pill tone="danger">{t('evidence.never')}</Pill>
              ),
            ],
            [
              t('evidence.closestApproach'),
              approach && `${formatDistance(approach.gapKm)} · ${formatTime(approach.at)}`,
            ],
            [t('evidence.boardingCode'), codePill],
            [t('evidence.pickedUpAt'), pickedUpAt && formatTime(pickedUpAt)],
            [t(`ride.bookingStatuses.${booking.status}`), endedAt && formatTime(endedAt)],
          ]}
        />
      </Card>
    </div>
  );
}

function getBoardingCodeState({ pickedUpAt, pickedUpWithoutCode }: CaseBooking) {
  if (pickedUpAt === null) return 'unused';
  return pickedUpWithoutCode ? 'skipped' : 'entered';
}
