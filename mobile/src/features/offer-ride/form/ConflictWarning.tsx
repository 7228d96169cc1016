import type { Trip } from '@ekraah/core/api/trips';
import { findOverlap, getArrivalTime } from '@ekraah/core/rides';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../design-system';
import { formatDayTime, formatRoute } from '../../../i18n';
import { getTripLeg, useTrips } from '../../trips';
import type { OfferForm } from './use-offer-form';

/** Names the trip that the server would refuse this offer for. The cache may be stale, so it blocks nothing. */
export function ConflictWarning({ form }: { form: OfferForm }) {
  const { t } = useTranslation('offerRide');
  const leg = findConflictingLeg(form, useTrips('upcoming').data ?? []);
  if (!leg) return null;
  return (
    <Banner
      tone="warning"
      title={t('schedule.conflict')}
      message={`${formatDayTime(leg.startAt)} · ${formatRoute(leg.from, leg.to)}`}
    />
  );
}

function findConflictingLeg({ target, departures, route }: OfferForm, trips: Trip[]) {
  if (!route) return undefined;
  const otherLegs = trips
    .filter(({ ride }) => target.kind === 'new' || ![ride.id, ride.seriesId].includes(target.id))
    .map(getTripLeg)
    .map((leg) => ({ ...leg, startAt: new Date(leg.startAt), endAt: new Date(leg.endAt) }));
  return departures
    .map((startAt) =>
      findOverlap({ startAt, endAt: getArrivalTime(startAt, route.durationMin) }, otherLegs),
    )
    .find(Boolean);
}
