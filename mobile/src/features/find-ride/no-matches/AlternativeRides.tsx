import type { Alternatives, MovedEnd, NearbyPointRide } from '@ekraah/core/api/search';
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
  const { from, to } = nearbyRide;

  function renderMovedEnd(end: TripEnd, { label, distanceKm }: MovedEnd) {
    const distance = formatDistance(distanceKm);
    return (
      <Note
        icon="location-outline"
        color="neutral"
        message={t(end, { point: label, distance, place: search[end].label })}
      />
    );
  }

  return (
    <Stack gap="sm">
      {from && renderMovedEnd('from', from)}
      {to && renderMovedEnd('to', to)}
      <RideCard
        quotedRide={nearbyRide}
        search={search}
        pickup={from ? toNamedPoint(from) : undefined}
        drop={to ? toNamedPoint(to) : undefined}
      />
    </Stack>
  );
}
