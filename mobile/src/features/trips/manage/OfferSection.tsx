import type { Roster } from '@ekraah/core/api/trips';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  NumberPlate,
  SectionHeader,
  Text,
  TrailingRow,
} from '../../../design-system';
import { formatDistance, formatDuration, formatVehicle } from '../../../i18n';
import { OfferTerms } from './OfferTerms';

export function OfferSection({ roster: { ride, vehicle } }: { roster: Roster }) {
  const { t } = useTranslation('trips');
  return (
    <>
      <SectionHeader
        title={t('offer.title')}
        caption={`${formatDistance(ride.distanceKm)} · ${formatDuration(ride.durationMin)}`}
      />
      <Card>
        <TrailingRow trailing={<NumberPlate plate={vehicle.plate} />}>
          <Text variant="strong">{formatVehicle(vehicle)}</Text>
        </TrailingRow>
        <Divider />
        <OfferTerms offer={ride} />
      </Card>
    </>
  );
}
