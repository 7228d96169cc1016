import { getFirstName } from '@ekraah/core/entities';
import { toIndiaTime } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { QueryFallback, SkeletonList, TabScreen } from '../../design-system';
import { useRefetchOnFocus } from '../../navigation';
import { useCurrentUser, useNow } from '../../services';
import { AirChip } from '../air';
import { CommuteInvitation, NextCommuteCard, useNextCommute } from '../commutes';
import { InboxButton } from '../inbox';
import { useTrips } from '../trips';
import { FeaturedTripCard } from './FeaturedTripCard';
import { selectHomeContent } from './home-content';
import { Introduction } from './Introduction';
import { PendingRequests } from './PendingRequests';
import { refreshHome } from './queries';
import { RideButtons } from './RideButtons';
import { UpcomingTrips } from './UpcomingTrips';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const user = useCurrentUser();
  const now = useNow();
  useRefetchOnFocus(refreshHome);

  return (
    <TabScreen
      overline={t(`greetings.${getGreetingPeriod(now)}`)}
      title={getFirstName(user.name)}
      headerRight={<InboxButton />}
      onRefresh={refreshHome}
    >
      <AirChip />
      <HomeSections now={now} />
    </TabScreen>
  );
}

function HomeSections({ now }: { now: Date }) {
  const tripsQuery = useTrips('upcoming');
  const commuteQuery = useNextCommute();
  const trips = tripsQuery.data;
  const nextCommute = commuteQuery.data?.next;
  const { featuredTrip, isCommuteFeatured, unbookedCommute, otherTrips } = selectHomeContent(
    trips ?? [],
    nextCommute ?? null,
    now,
  );
  const commuteCard = unbookedCommute && <NextCommuteCard next={unbookedCommute} />;
  const invitation = nextCommute === null && <CommuteInvitation />;

  function renderLeadCard() {
    const skeleton = <SkeletonList count={1} />;
    if (featuredTrip) return <FeaturedTripCard trip={featuredTrip} isCommute={isCommuteFeatured} />;
    if (!trips) return <QueryFallback query={tripsQuery} skeleton={skeleton} />;
    if (!commuteQuery.data) return <QueryFallback query={commuteQuery} skeleton={skeleton} />;
    return commuteCard ?? invitation;
  }

  return (
    <>
      {renderLeadCard()}
      <RideButtons />
      <PendingRequests />
      {featuredTrip && commuteCard}
      <UpcomingTrips trips={otherTrips} />
      {featuredTrip && invitation}
      {trips?.length === 0 && <Introduction />}
    </>
  );
}

function getGreetingPeriod(now: Date) {
  const { hour } = toIndiaTime(now);
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
