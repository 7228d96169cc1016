import type { Roster } from '@ekraah/core/api/trips';
import { useTranslation } from 'react-i18next';
import { ListGroup, QueryFallback, Screen, Skeleton, SkeletonList } from '../../../design-system';
import { formatDayTime } from '../../../i18n';
import { useRefetchOnFocus, type ScreenProps } from '../../../navigation';
import { ChatIconButton } from '../../chat';
import { RateTripCard } from '../../ratings';
import { EmergencyContactRow, SosCard } from '../../safety';
import { useRoster, useTrips } from '../queries';
import { RequestList } from '../requests/RequestList';
import { DriveActionBar } from './DriveActionBar';
import { EarningsSection } from './EarningsSection';
import { OfferSection } from './OfferSection';
import { RideActions } from './RideActions';
import { RidersSection } from './RidersSection';
import { RideStatusBanner } from './RideStatusBanner';
import { RouteSection } from './RouteSection';
import { SeatOccupancySection } from './SeatOccupancySection';

export function ManageRideScreen({ route }: ScreenProps<'ManageRide'>) {
  const { rideId } = route.params;
  const { t } = useTranslation('trips');
  const rosterQuery = useRoster(rideId);
  const roster = rosterQuery.data;
  // The persisted trip stands in for the roster while it loads, and offline.
  const cachedTrip = useTrips('upcoming').data?.find((trip) => trip.ride.id === rideId);
  const { ride, vehicle } = roster ?? cachedTrip ?? {};
  useRefetchOnFocus(rosterQuery.refetch);

  return (
    <Screen
      title={ride ? formatDayTime(ride.departAt) : t('manage.title')}
      headerRight={ride && <ChatIconButton rideId={rideId} />}
      footer={ride?.endedAt === null && <DriveActionBar ride={ride} />}
      onRefresh={rosterQuery.refetch}
    >
      {ride && <RideStatusBanner ride={ride} />}
      {ride?.startedAt && ride.endedAt ? <RateTripCard rideId={rideId} /> : null}
      {ride && vehicle && <SosCard ride={ride} vehicle={vehicle} />}
      {roster && (
        <RequestList requests={roster.entries.map((entry) => ({ ...entry, ride: roster.ride }))} />
      )}
      {ride && <RouteSection ride={ride} viaStops={roster?.viaStops} entries={roster?.entries} />}
      {ride?.endedAt === null && (
        <ListGroup>
          <EmergencyContactRow />
        </ListGroup>
      )}
      {roster ? (
        <RosterSections roster={roster} />
      ) : (
        <QueryFallback
          query={rosterQuery}
          skeleton={
            <>
              {!ride && <Skeleton height={180} radius="card" />}
              <SkeletonList count={2} />
            </>
          }
        />
      )}
    </Screen>
  );
}

function RosterSections({ roster }: { roster: Roster }) {
  return (
    <>
      <RidersSection roster={roster} />
      <SeatOccupancySection roster={roster} />
      <EarningsSection roster={roster} />
      <OfferSection roster={roster} />
      <RideActions roster={roster} />
    </>
  );
}
