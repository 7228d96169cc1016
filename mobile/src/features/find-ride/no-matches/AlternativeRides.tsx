import type { Alternatives, NearbyPointRide } from '@ekraah/core/api/search';
import { getDistanceKm, type NamedPoint } from '@ekraah/core/geometry';
import { useTranslation } from 'react-i18next';
import { Note, SectionHeader, Stack } from '../../../design-system';
import { formatDistance } from '../../../i18n';
import { toNamedPoint } from '../../places';
import type { TripEnd } from '../form/PlacesCard';
import { RideCard } from '../results/RideCard';
import type { RideSearch } from '../search-criteria';

interface AlternativeRidesProps {
  alternatives: Alternatives;
  search: RideSearch;
}

export function AlternativeRides({ alternatives, search }: AlternativeRidesProps) {
  const { t } = useTranslation('findRide', { keyPrefix: 'noMatches' });
  const { otherTimes, nearbyPoints } = alternatives;

  return (
    <>
      {otherTimes.length > 0 && (
        <SectionHeader title={t('otherTimes')} caption={t('nearestFirst')} />
      )}
      {otherTimes.map((quotedRide) => (
        <RideCard key={quotedRide.ride.id} quotedRide={quotedRide} search={search} />
      ))}
      {nearbyPoints.length > 0 && <SectionHeader title={t('nearbyPoints')} />}
      {nearbyPoints.map((nearbyRide, index) => (
        <NearbyRide key={index} nearbyRide={nearbyRide} search={search} />
      ))}
    </>
  );
}

function NearbyRide({ nearbyRide, search }: { nearbyRide: NearbyPointRide; search: RideSearch }) {
  const { t } = useTranslation('findRide', { keyPrefix: 'noMatches' });
  const { from, to, quote } = nearbyRide;

  function renderMovedEnd(end: TripEnd, point: NamedPoint) {
    const distance = formatDistance(getDistanceKm(search[end], point));
    return (
      <Note
        icon="location-outline"
        color="neutral"
        message={t(end, { point: point.label, distance, place: search[end].label })}
      />
    );
  }

  return (
    <Stack gap="sm">
      {from && renderMovedEnd('from', quote.pickup)}
      {to && renderMovedEnd('to', quote.drop)}
      <RideCard
        quotedRide={nearbyRide}
        search={search}
        pickup={from ? toNamedPoint(from) : undefined}
        drop={to ? toNamedPoint(to) : undefined}
      />
    </Stack>
  );
}
