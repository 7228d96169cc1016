import type { SeatLock } from '@ekraah/core/api/bookings';
import type { RideDetail } from '@ekraah/core/api/ride-detail';
import type { LatLng } from '@ekraah/core/geometry';
import { useTranslation } from 'react-i18next';
import { ActionBar, Banner, Button, Screen } from '../../../design-system';
import { formatDayTime, formatPersonName, formatRupees } from '../../../i18n';
import { FareCard, getQuoteStops } from '../../ride-detail';
import { CancellationTerms } from '../CancellationTerms';
import { SeatHoldCard } from '../SeatHoldCard';
import { TripSummaryCard } from '../TripSummaryCard';

interface PaymentReviewProps {
  detail: RideDetail;
  lock: SeatLock;
  from?: LatLng;
  to?: LatLng;
  onPay: () => Promise<unknown>;
}

export function PaymentReview({ detail, lock, from, to, onPay }: PaymentReviewProps) {
  const { t } = useTranslation('booking', { keyPrefix: 'payment' });
  const { ride, driver } = detail;
  const { pickup, drop } = getQuoteStops(lock.quote, { from, to });
  const amount = formatRupees(lock.amountInr);
  const needsApproval = ride.mode === 'approval';

  const footer = (
    <ActionBar title={amount} caption={t(needsApproval ? 'heldCaption' : 'noFees')}>
      <Button
        flex
        label={needsApproval ? t('sendRequest') : t('pay', { amount })}
        onPress={onPay}
      />
    </ActionBar>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <SeatHoldCard seatNos={lock.seatNos} expiresAt={lock.expiresAt} />
      <TripSummaryCard
        title={formatDayTime(lock.quote.pickupAt)}
        stops={[pickup, drop]}
        car={detail}
      />
      {needsApproval && (
        <Banner message={t('onlyHeld', { amount, name: formatPersonName(driver) })} />
      )}
      <FareCard ride={ride} segment={lock.quote} seatCount={lock.seatNos.length} />
      <CancellationTerms
        amountInr={lock.amountInr}
        departAt={ride.departAt}
        needsApproval={needsApproval}
      />
    </Screen>
  );
}
