import type { Ride } from '@ekraah/core/entities';
import { AUTO_CANCEL_DELAY_MS } from '@ekraah/core/lifecycle';
import { addMilliseconds } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../design-system';
import { formatDayTime, formatTime } from '../../../i18n';
import { useNow } from '../../../services';

export function RideStatusBanner({ ride }: { ride: Ride }) {
  const { t } = useTranslation('trips', { keyPrefix: 'status' });
  const now = useNow();
  const departAt = new Date(ride.departAt);

  if (ride.endedAt) {
    const isCancelled = ride.status === 'cancelled';
    return (
      <Banner
        tone={isCancelled ? 'danger' : 'success'}
        title={t(isCancelled ? 'cancelled' : 'completed')}
        message={formatDayTime(ride.endedAt, now)}
      />
    );
  }
  if (ride.startedAt) {
    return (
      <Banner
        tone="success"
        icon="navigate"
        message={t('started', { time: formatTime(ride.startedAt) })}
      />
    );
  }
  if (departAt < now) {
    const time = formatTime(addMilliseconds(departAt, AUTO_CANCEL_DELAY_MS));
    return <Banner tone="warning" message={t('overdue', { time })} />;
  }
  return null;
}
