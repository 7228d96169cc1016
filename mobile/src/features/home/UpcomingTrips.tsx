import type { Trip } from '@ekraah/core/api/trips';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { CompactTripCard } from '../trips';

const MAX_TRIP_COUNT = 3;

export function UpcomingTrips({ trips }: { trips: Trip[] }) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  if (trips.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('upcoming')}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Trips' }),
        }}
      />
      {trips.slice(0, MAX_TRIP_COUNT).map((trip) => (
        <CompactTripCard key={trip.booking?.id ?? trip.ride.id} trip={trip} />
      ))}
    </>
  );
}
