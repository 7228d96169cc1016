import type { RosterEntry } from '@ekraah/core/api/trips';
import { getSettlement } from '@ekraah/core/bookings';
import { useTranslation } from 'react-i18next';
import { Button, confirmAction } from '../../../../design-system';
import { formatRupees } from '../../../../i18n';
import { useDropRider } from '../../queries';

export function DropButton({ entry: { booking, rider } }: { entry: RosterEntry }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'drop' });
  const dropRider = useDropRider();
  const { name } = rider;

  async function confirmDrop(): Promise<void> {
    const earning = formatRupees(getSettlement(booking, 'trip_completed').earningInr);
    const isConfirmed = await confirmAction({
      title: t('title', { name }),
      message: t('message', { place: booking.drop.label, earning }),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) dropRider.mutate({ params: { id: booking.id } });
  }

  return (
    <Button
      size="small"
      variant="secondary"
      label={t('action')}
      accessibilityLabel={t('actionLabel', { name })}
      isBusy={dropRider.isPending}
      onPress={() => void confirmDrop()}
    />
  );
}
