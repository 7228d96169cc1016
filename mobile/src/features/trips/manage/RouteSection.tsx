import type { Roster } from '@ekraah/core/api/trips';
import type { PublicProfile } from '@ekraah/core/entities';
import type { MapMarker } from '@ekraah/core/map-view';
import { useTranslation } from 'react-i18next';
import { Card, RouteMap, Timeline, type TimelineStop } from '../../../design-system';
import { formatPersonName } from '../../../i18n';
import { listRideStops, type RideStop } from './ride-stops';

type RouteSectionProps = Pick<Roster, 'ride'> & Partial<Pick<Roster, 'viaStops' | 'entries'>>;

export function RouteSection({ ride, viaStops = [], entries = [] }: RouteSectionProps) {
  const { t } = useTranslation('trips', { keyPrefix: 'manage' });
  const stops = listRideStops({ ride, viaStops, entries });

  function toTimelineStop(
    { point, at, joiningRiders, leavingRiders }: RideStop,
    index: number,
  ): TimelineStop {
    const caption = [
      leavingRiders.length > 0 && t('dropRiders', { names: formatNames(leavingRiders) }),
      joiningRiders.length > 0 && t('pickUpRiders', { names: formatNames(joiningRiders) }),
    ]
      .filter(Boolean)
      .join(' · ');
    const kind = getStopKind(index, stops.length);
    return { kind, at, caption, title: point.label, isMuted: kind === 'stop' && caption === '' };
  }

  return (
    <>
      <RouteMap height={180} route={ride} extraMarkers={stops.slice(1, -1).map(toMarker)} />
      <Card>
        <Timeline stops={stops.map(toTimelineStop)} />
      </Card>
    </>
  );
}

function getStopKind(index: number, stopCount: number): TimelineStop['kind'] {
  if (index === 0) return 'pickup';
  return index === stopCount - 1 ? 'drop' : 'stop';
}

function formatNames(riders: PublicProfile[]): string {
  return riders.map(formatPersonName).join(', ');
}

function toMarker({ point, km }: RideStop): MapMarker {
  return { id: `stop-${km}`, kind: 'stop', position: point, accessibilityLabel: point.label };
}
