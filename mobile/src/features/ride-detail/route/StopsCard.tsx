import type { RideDetail } from '@ekraah/core/api/ride-detail';
import type { LatLng } from '@ekraah/core/geometry';
import { MIN_SEGMENT_KM } from '@ekraah/core/matching';
import { useTranslation } from 'react-i18next';
import { Card, TextButton, Timeline, type TimelineStop } from '../../../design-system';
import { getQuoteStops } from './quote-stops';
import type { SegmentEnd } from './stop-choices';

interface StopsCardProps {
  detail: RideDetail;
  from?: LatLng;
  to?: LatLng;
  onEditEnd: (end: SegmentEnd) => void;
}

export function StopsCard({ detail, from, to, onEditEnd }: StopsCardProps) {
  const { t } = useTranslation('rideDetail');
  const { ride, quote, viewer } = detail;
  // With seat reuse, a ride that is full on one part may have a seat on another.
  const isEditable =
    viewer.canBook ||
    viewer.refusal === 'pickup_passed' ||
    (viewer.refusal === 'ride_full' && ride.reuseSeats);

  function renderChangeButton(end: SegmentEnd) {
    if (!isEditable) return null;
    return (
      <TextButton
        label={t('stops.change')}
        accessibilityLabel={t(`${end}.change`)}
        onPress={() => onEditEnd(end)}
      />
    );
  }

  function listTimelineStops(): TimelineStop[] {
    const waypoints = listWaypoints(detail);
    if (!quote) return waypoints.map((waypoint) => ({ ...waypoint, isMuted: false }));

    const { pickup, drop } = getQuoteStops(quote, { from, to });
    const ownStops = [
      { ...pickup, km: quote.pickupKm, trailing: renderChangeButton('pickup') },
      { ...drop, km: quote.dropKm, trailing: renderChangeButton('drop') },
    ];
    const otherStops = waypoints.filter((waypoint) =>
      ownStops.every(({ km }) => Math.abs(km - waypoint.km) >= MIN_SEGMENT_KM),
    );
    return [...ownStops, ...otherStops].sort((left, right) => left.km - right.km);
  }

  return (
    <Card accessibilityLabel={t('stops.label')}>
      <Timeline stops={listTimelineStops()} />
    </Card>
  );
}

/** The origin, the via points and the destination that the driver entered. */
function listWaypoints({ ride, stops }: RideDetail): (TimelineStop & { km: number })[] {
  const labels = [ride.origin, ...ride.via, ride.destination].map(({ label }) => label);
  return stops
    .filter(({ label }) => labels.includes(label))
    .map(({ label, at, km }) => ({ kind: 'stop', title: label, at, km }));
}
