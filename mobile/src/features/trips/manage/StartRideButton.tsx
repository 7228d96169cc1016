import type { Ride } from '@ekraah/core/entities';
import { getStartWindowState } from '@ekraah/core/lifecycle';
import { useTranslation } from 'react-i18next';
import { Button, confirmAction } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { getDevice, showToast, useNow } from '../../../services';
import { requestPosition, type LocationFailure } from '../../places';
import { useStartRide } from '../queries';

/** Takes the free space of a row. */
export function StartRideButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation(['liveTrip', 'common']);
  const navigation = useAppNavigation();
  const startRide = useStartRide(() => navigation.navigate('LiveTrip', { rideId: ride.id }));
  const windowState = getStartWindowState(new Date(ride.departAt), useNow());

  async function explainFailure(failure: LocationFailure): Promise<void> {
    if (failure === 'noFix' || failure === 'outsideIndia') {
      showToast(t(`start.${failure}`), { kind: 'error' });
      return;
    }
    const opensSettings = await confirmAction({
      title: t('start.deniedTitle'),
      message: t('start.deniedMessage'),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (opensSettings) await getDevice().openSettings();
  }

  async function confirmStart(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('start.title'),
      message: t('start.message'),
      confirmLabel: t('start.confirm'),
    });
    if (!isConfirmed) return;
    const position = await requestPosition();
    if (typeof position === 'string') await explainFailure(position);
    else startRide.mutate({ params: { id: ride.id }, body: position });
  }

  return (
    <Button
      flex
      icon="navigate"
      label={t('start.action')}
      isDisabled={windowState !== 'open'}
      isBusy={startRide.isPending}
      onPress={confirmStart}
    />
  );
}
