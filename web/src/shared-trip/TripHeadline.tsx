import type { SharedTrip } from '@ekraah/core/api/trip-sharing';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useServerTimeMs } from '../api/server-clock';
import { formatDateTime, formatDuration, formatTime } from '../i18n/format';

export function TripHeadline({ trip }: { trip: SharedTrip }) {
  const { t } = useTranslation('trip');
  const { figure, caption } = describeProgress(t, trip, useServerTimeMs());
  return (
    <div className="trip-headline">
      <h1>{t(`stages.${trip.stage}`, { name: trip.name })}</h1>
      <strong>{figure}</strong>
      <p>{caption}</p>
    </div>
  );
}

function describeProgress(t: TFunction<'trip'>, trip: SharedTrip, nowMs: number) {
  const { stage, startAt, etaAt, endedAt } = trip;
  if (stage === 'scheduled') {
    return {
      figure: formatDateTime(startAt),
      caption: t('startsFrom', { place: trip.from.label }),
    };
  }
  // The driver can end a trip, so its end must not suggest that the sender is safe.
  if (endedAt && trip.sos?.state === 'active') {
    return {
      figure: t('sos.stillActive'),
      caption: t('sos.markedEnded', { time: formatDateTime(endedAt) }),
    };
  }
  if (etaAt === null) {
    return {
      figure: t(stage === 'arrived' ? 'ended' : 'cancelled'),
      caption: endedAt && formatDateTime(endedAt),
    };
  }
  const remainingMs = Date.parse(etaAt) - nowMs;
  const values = { place: trip.to.label, time: formatTime(etaAt) };
  // Without fresh positions the estimate passes, and "0 min" would suggest an arrival.
  return remainingMs > 0
    ? { figure: formatDuration(remainingMs), caption: t('arrivesAt', values) }
    : { figure: values.time, caption: t('expectedAt', values) };
}
