import { useTranslation } from 'react-i18next';
import { QueryFallback, Row, Screen, Skeleton, SkeletonList, Stack } from '../../design-system';
import type { ScreenProps } from '../../navigation';
import { SosButton } from '../safety';
import { DriverTrip } from './driver/DriverTrip';
import { TripOutcome } from './layout/TripOutcome';
import { RiderTrip } from './rider/RiderTrip';
import { useLiveTrip } from './use-live-trip';

export function LiveTripScreen({ route }: ScreenProps<'LiveTrip'>) {
  const { rideId } = route.params;
  const { t } = useTranslation('liveTrip');
  const { query, trip, isFormerMember } = useLiveTrip(rideId);

  if (trip?.booking) {
    return <RiderTrip trip={trip} booking={trip.booking} isFormerMember={isFormerMember} />;
  }
  if (trip) return <DriverTrip trip={trip} />;

  const skeleton = (
    <>
      <Skeleton height={240} radius="card" />
      <SkeletonList count={2} shape="row" />
    </>
  );
  return (
    <Screen title={t('title')} isScrollable={false}>
      <Stack flex paddingX="lg" style={{ overflow: 'hidden' }}>
        {isFormerMember ? (
          <Stack flex justify="center">
            <TripOutcome outcome="notAboard" />
          </Stack>
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </Stack>
      <Row justify="flex-end" padding="md">
        <SosButton trip={{ rideId }} />
      </Row>
    </Screen>
  );
}
