import type { Ride } from '@ekraah/core/entities';
import { getEarliestStartTime } from '@ekraah/core/lifecycle';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '../../../design-system';
import { formatDay, formatTime } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useNow } from '../../../services';
import { StartRideButton } from './StartRideButton';

/** The main action of a ride that has not ended. */
export function DriveActionBar({ ride }: { ride: Ride }) {
  const { t } = useTranslation('liveTrip');
  const navigation = useAppNavigation();
  const now = useNow();

  if (ride.status === 'started') {
    return (
      <ActionBar>
        <Button
          flex
          icon="navigate"
          label={t('open')}
          onPress={() => navigation.navigate('LiveTrip', { rideId: ride.id }, { pop: true })}
        />
      </ActionBar>
    );
  }

  const earliestTime = getEarliestStartTime(new Date(ride.departAt));
  const startWindow = now < earliestTime && {
    title: formatDay(earliestTime, now),
    caption: t('start.opensAt', { time: formatTime(earliestTime) }),
  };
  return (
    <ActionBar {...startWindow}>
      <StartRideButton ride={ride} />
    </ActionBar>
  );
}
