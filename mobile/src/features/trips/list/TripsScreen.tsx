import { TRIP_PERIODS, type Trip, type TripPeriod } from '@ekraah/core/api/trips';
import { MINUTE_MS, toIndiaDate } from '@ekraah/core/time';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PagedList,
  SectionLabel,
  SegmentedControl,
  Stack,
  TabScreen,
} from '../../../design-system';
import { formatDay } from '../../../i18n';
import { useRefetchOnFocus } from '../../../navigation';
import { useNow } from '../../../services';
import { refreshTrips, useTrips } from '../queries';
import { getTripLeg } from '../trip-text';
import { CompactTripCard } from './CompactTripCard';
import { NoTrips } from './NoTrips';
import { RequestsSection } from './RequestsSection';
import { SeriesSection } from './SeriesSection';
import { TripCard } from './TripCard';

export function TripsScreen() {
  const { t } = useTranslation('trips');
  const [period, setPeriod] = useState<TripPeriod>('upcoming');
  useRefetchOnFocus(refreshTrips);

  return (
    <TabScreen title={t('list.title')} isScrollable={false}>
      <Stack paddingX="lg" paddingY="sm">
        <SegmentedControl
          role="tab"
          label={t('list.title')}
          options={TRIP_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </Stack>
      <TripList key={period} period={period} />
    </TabScreen>
  );
}

function TripList({ period }: { period: TripPeriod }) {
  const tripsQuery = useTrips(period);
  const now = useNow(MINUTE_MS);
  const isUpcoming = period === 'upcoming';

  const renderTrip = useCallback(
    (trip: Trip, previousTrip: Trip | undefined) => {
      const date = getTripDate(trip);
      const startsDay = !previousTrip || getTripDate(previousTrip) !== date;
      const isImminent = isUpcoming && (!previousTrip || date <= toIndiaDate(now));
      return (
        <>
          {startsDay && <SectionLabel title={formatDay(date, now)} />}
          {isImminent ? <TripCard trip={trip} /> : <CompactTripCard isDayHidden trip={trip} />}
        </>
      );
    },
    [isUpcoming, now],
  );

  return (
    <PagedList
      query={tripsQuery}
      getKey={({ ride, booking }) => booking?.id ?? ride.id}
      renderItem={renderTrip}
      header={
        isUpcoming && (
          <>
            <RequestsSection />
            <SeriesSection />
          </>
        )
      }
      empty={<NoTrips period={period} />}
      onRefresh={refreshTrips}
    />
  );
}

function getTripDate(trip: Trip): string {
  return toIndiaDate(getTripLeg(trip).startAt);
}
