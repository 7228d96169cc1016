import type { RideDetail } from '@ekraah/core/api/ride-detail';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '../../../design-system';
import { formatRupees, formatSeatNos, formatSeatPosition } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { getDevice, getErrorCode, showErrorToast } from '../../../services';
import { useLockSeats, useReleaseSeatLock } from '../queries';

interface BookBarProps {
  detail: RideDetail;
  params: ScreenProps<'RideDetail'>['route']['params'];
  seatNos: number[];
  isDisabled: boolean;
}

export function BookBar({ detail: { ride, quote }, params, seatNos, isDisabled }: BookBarProps) {
  const { t } = useTranslation('rideDetail', { keyPrefix: 'actions' });
  const navigation = useAppNavigation();
  const lockMutation = useLockSeats(reportLockError);
  const { mutate: releaseSeatLock } = useReleaseSeatLock();
  const { from, to, pickup = from, drop = to } = params;
  if (!quote || !pickup || !drop) return null;

  const lockRequest = { rideId: ride.id, seatNos, from: pickup, to: drop };
  const seatPositions = seatNos.length === 1 ? seatNos.map(formatSeatPosition) : [];

  async function lockSeats(): Promise<void> {
    const lock = await lockMutation.mutateAsync({ body: lockRequest });
    if (navigation.isFocused()) navigation.navigate('Payment', { lock, lockRequest, from, to });
    else releaseSeatLock({ params: { id: lock.lockId } });
  }

  return (
    <ActionBar
      title={formatRupees(seatNos.length * quote.farePerSeatInr)}
      caption={[formatSeatNos(seatNos), ...seatPositions].join(' · ')}
    >
      <Button
        flex
        label={t(ride.mode === 'instant' ? 'book' : 'request')}
        isDisabled={isDisabled}
        onPress={lockSeats}
      />
    </ActionBar>
  );
}

/** A taken seat needs no toast, because the refreshed seat map shows `SeatTakenBanner`. */
function reportLockError(error: Error): void {
  if (getErrorCode(error) === 'seat_taken') getDevice().playHaptic('warning');
  else showErrorToast(error);
}
