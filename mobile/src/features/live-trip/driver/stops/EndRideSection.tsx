import type { Ride } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { Button, confirmAction, Text } from '../../../../design-system';
import { useEndRide } from '../../queries';

/** Shown while nobody is aboard or waiting. */
export function EndRideSection({ ride }: { ride: Ride }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'end' });
  const endRide = useEndRide();

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) endRide.mutate({ params: { id: ride.id } });
  }

  return (
    <>
      <Text color="muted">{t(`noRiders.${ride.mode}`)}</Text>
      <Button
        variant="secondary"
        icon="flag-outline"
        label={t('action')}
        isBusy={endRide.isPending}
        onPress={() => void confirmEnd()}
      />
    </>
  );
}
