import type { RideCancellationPreview } from '@ekraah/core/api/ride-lifecycle';
import type { Roster } from '@ekraah/core/api/trips';
import { getRideCancellationRefundInr, STRIKES_FOR_REVIEW } from '@ekraah/core/lifecycle';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  Divider,
  Note,
  QueryState,
  Sheet,
  SkeletonList,
  Text,
} from '../../../design-system';
import { formatPersonName, formatRupees } from '../../../i18n';
import { showToast } from '../../../services';
import { useCancellationPreview, useCancelRide } from '../queries';

interface CancelRideSheetProps {
  roster: Roster;
  isOpen: boolean;
  onClose: () => void;
}

export function CancelRideSheet({ roster, isOpen, onClose }: CancelRideSheetProps) {
  const { t } = useTranslation('trips', { keyPrefix: 'cancel' });
  const rideId = roster.ride.id;
  const previewQuery = useCancellationPreview(isOpen ? rideId : null);
  const cancelMutation = useCancelRide();

  async function cancelRide(): Promise<void> {
    // The server refuses if the refund differs from the one shown, and the sheet then shows the new one.
    await cancelMutation.mutateAsync(
      { params: { id: rideId }, body: { expectedRefundInr: previewQuery.data?.refundInr } },
      { onError: () => void previewQuery.refetch() },
    );
    onClose();
    showToast(t('done'), { kind: 'info' });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('title')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="destructive"
            label={t('confirm')}
            isDisabled={!previewQuery.data}
            onPress={cancelRide}
          />
          <Button variant="secondary" label={t('keep')} onPress={onClose} />
        </>
      }
    >
      <QueryState query={previewQuery} skeleton={<SkeletonList shape="row" count={1} />}>
        {(preview) => <CancellationCost roster={roster} preview={preview} />}
      </QueryState>
    </Sheet>
  );
}

function CancellationCost({
  roster,
  preview,
}: {
  roster: Roster;
  preview: RideCancellationPreview;
}) {
  const { t } = useTranslation('trips', { keyPrefix: 'cancel' });
  const { refundInr, reversedEarningInr, requestCount, givesStrike } = preview;
  const strikeCount = preview.recentStrikeCount + 1;
  const refunds = roster.entries
    .map(({ booking, rider }) => ({
      id: booking.id,
      rider,
      amountInr: getRideCancellationRefundInr(booking),
    }))
    .filter(({ amountInr }) => amountInr > 0);

  return (
    <>
      <Text color="muted">{t(refundInr > 0 ? 'withRefunds' : 'withoutRefunds')}</Text>
      {refundInr > 0 && (
        <Card>
          {refunds.map(({ id, rider, amountInr }) => (
            <DetailRow key={id} label={formatPersonName(rider)} value={formatRupees(amountInr)} />
          ))}
          <Divider />
          <DetailRow isTotal label={t('totalRefund')} value={formatRupees(refundInr)} />
        </Card>
      )}
      {givesStrike && (
        <Banner
          tone="warning"
          title={t('strikeTitle')}
          message={t(strikeCount < STRIKES_FOR_REVIEW ? 'strike' : 'strikeWithReview', {
            strikeCount,
            limit: STRIKES_FOR_REVIEW,
          })}
        />
      )}
      {reversedEarningInr > 0 && (
        <Note message={t('reversedEarning', { amount: formatRupees(reversedEarningInr) })} />
      )}
      {requestCount > 0 && <Note message={t('requests', { count: requestCount })} />}
      {roster.ride.seriesId !== null && <Note icon="repeat" message={t('seriesNote')} />}
    </>
  );
}
