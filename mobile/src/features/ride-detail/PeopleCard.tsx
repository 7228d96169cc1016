import type { RideDetail } from '@ekraah/core/api/ride-detail';
import { useTranslation } from 'react-i18next';
import { Card, Divider, PreferenceChips } from '../../design-system';
import { formatVehicle } from '../../i18n';
import { PersonLink } from '../ratings';

export function PeopleCard({ detail }: { detail: RideDetail }) {
  const { t } = useTranslation('rideDetail', { keyPrefix: 'people' });
  const { ride, driver, vehicle, coRiders, isSameGender } = detail;
  const driverFacts = [
    ...(driver.tripCount > 0 ? [t('rideCount', { count: driver.tripCount })] : []),
    formatVehicle(vehicle),
  ];

  return (
    <Card accessibilityLabel={t('label')}>
      <PersonLink
        size="large"
        person={driver}
        detail={`${driverFacts.join(' · ')}\n${vehicle.plate}`}
      />
      <PreferenceChips preferences={{ ...ride.preferences, sameGenderOnly: isSameGender }} />
      {coRiders.length > 0 && <Divider />}
      {coRiders.map((coRider) => (
        <PersonLink key={coRider.id} size="small" person={coRider} detail={t('ridingToo')} />
      ))}
    </Card>
  );
}
