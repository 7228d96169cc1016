import type { PublicProfile, Vehicle } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { Card, Divider, NumberPlate, Text, Timeline, type TimelineStop } from '../../design-system';
import { formatVehicle } from '../../i18n';
import { PersonLink } from '../ratings';

interface TripSummaryCardProps {
  title?: string;
  stops: TimelineStop[];
  /** Absent while loading, and for a ride that the rider may no longer see. */
  car?: { driver: PublicProfile; vehicle: Vehicle };
  showsPlate?: boolean;
}

export function TripSummaryCard({ title, stops, car, showsPlate }: TripSummaryCardProps) {
  const { t } = useTranslation('booking');
  return (
    <Card accessibilityLabel={t('trip')}>
      {title ? <Text variant="section">{title}</Text> : null}
      <Timeline stops={stops} />
      {car && (
        <>
          <Divider />
          <PersonLink
            isRatingHidden={showsPlate}
            person={car.driver}
            detail={formatVehicle(car.vehicle)}
            trailing={showsPlate && <NumberPlate plate={car.vehicle.plate} />}
          />
        </>
      )}
    </Card>
  );
}
