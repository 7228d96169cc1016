import type { RideDetail } from '@ekraah/core/api/ride-detail';
import { useEffect, useState } from 'react';
import { RouteMap, Screen } from '../../design-system';
import { formatDayTime } from '../../i18n';
import { useRefetchOnFocus, type ScreenProps } from '../../navigation';
import { ChatIconButton } from '../chat';
import { BookBar } from './footer/BookBar';
import { RefusalBar } from './footer/RefusalBar';
import { PeopleCard } from './PeopleCard';
import { useRideDetail } from './queries';
import { RideFallbackScreen } from './RideFallbackScreen';
import { StopsCard } from './route/StopsCard';
import type { SegmentEnd } from './route/stop-choices';
import { StopSheet } from './route/StopSheet';
import { SeatSection } from './seats/SeatSection';
import { SeatTakenBanner } from './seats/SeatTakenBanner';
import { useSeatSelection } from './seats/use-seat-selection';
import { ShareSection } from './ShareSection';

export function RideDetailScreen({ route, navigation }: ScreenProps<'RideDetail'>) {
  const { rideId, from, to, pickup = from, drop = to } = route.params;
  const detailQuery = useRideDetail(rideId, { from: pickup, to: drop });
  const detail = detailQuery.data;
  useRefetchOnFocus(detailQuery.refetch);

  // A link or a notice names no trip, so the quote defaults to the whole ride.
  useEffect(() => {
    if (detail?.viewer.canBook && !(pickup && drop)) {
      navigation.setParams({ pickup: detail.ride.origin, drop: detail.ride.destination });
    }
  }, [detail, pickup, drop, navigation]);

  if (!detail) return <RideFallbackScreen query={detailQuery} />;
  return (
    <LoadedRideScreen
      route={route}
      navigation={navigation}
      detail={detail}
      isQuoteStale={detailQuery.isPlaceholderData}
      onRefresh={detailQuery.refetch}
    />
  );
}

interface LoadedRideScreenProps extends ScreenProps<'RideDetail'> {
  detail: RideDetail;
  isQuoteStale: boolean;
  onRefresh: () => Promise<unknown>;
}

function LoadedRideScreen({
  route: { params },
  navigation,
  detail,
  isQuoteStale,
  onRefresh,
}: LoadedRideScreenProps) {
  const { ride, quote, viewer } = detail;
  const selection = useSeatSelection(detail, params.seats);
  const [initialQuote] = useState(quote);
  const [editedEnd, setEditedEnd] = useState<SegmentEnd | null>(null);

  const footer = (
    <>
      <SeatTakenBanner selection={selection} />
      {viewer.refusal ? (
        <RefusalBar
          detail={detail}
          refusal={viewer.refusal}
          params={params}
          onChangePickup={() => setEditedEnd('pickup')}
          onQuoteWholeRide={() =>
            navigation.setParams({ pickup: ride.origin, drop: ride.destination })
          }
        />
      ) : (
        <BookBar
          detail={detail}
          params={params}
          seatNos={selection.seatNos}
          isDisabled={isQuoteStale}
        />
      )}
    </>
  );

  return (
    <Screen
      title={formatDayTime(quote?.pickupAt ?? ride.departAt)}
      headerRight={viewer.isMember && <ChatIconButton rideId={ride.id} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      <RouteMap route={ride} segment={quote} />
      <StopsCard detail={detail} from={params.from} to={params.to} onEditEnd={setEditedEnd} />
      <PeopleCard detail={detail} />
      <SeatSection detail={detail} selection={selection} />
      {viewer.canBook && quote && (
        <ShareSection detail={detail} quote={quote} seatCount={selection.seatNos.length} />
      )}
      {editedEnd && (
        <StopSheet
          detail={detail}
          initialQuote={initialQuote}
          end={editedEnd}
          onSelect={(point) => navigation.setParams({ [editedEnd]: point })}
          onClose={() => setEditedEnd(null)}
        />
      )}
    </Screen>
  );
}
