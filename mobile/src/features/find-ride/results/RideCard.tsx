import type { QuotedRide } from '@ekraah/core/api/search';
import { getDistanceKm, type NamedPoint } from '@ekraah/core/geometry';
import { toIndiaDate } from '@ekraah/core/time';
import { MIN_TOUCH_SIZE, SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  Divider,
  Note,
  PersonRow,
  Pill,
  RouteStrip,
  Row,
  Stack,
  Text,
  Touchable,
  TrailingRow,
} from '../../../design-system';
import { formatDay, formatDuration, formatNumber, formatRupees, formatTime } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { getOffsetMin, type RideSearch } from '../search-criteria';

const MIN_STRONG_SCORE = 85;
const NEGLIGIBLE_DETOUR_KM = 0.05;

interface Match {
  score: number;
  onExplain: () => void;
}

interface RideCardProps {
  quotedRide: QuotedRide;
  search: RideSearch;
  /** An alternative has no score, and shows its offset from the requested time instead. */
  match?: Match;
  /** The named point that replaces `search.from` in an alternative. */
  pickup?: NamedPoint;
  /** The named point that replaces `search.to` in an alternative. */
  drop?: NamedPoint;
}

export function RideCard({ quotedRide, search, match, pickup, drop }: RideCardProps) {
  const { t } = useTranslation(['findRide', 'common']);
  const navigation = useAppNavigation();
  const { ride, driver, quote, freeSeatCount, isSameGender } = quotedRide;
  const { from, to, seats } = search;
  const isOtherDay = toIndiaDate(quote.pickupAt) !== toIndiaDate(search.at);
  // An alternative's quote measures its detour from the replaced points, not from the rider's own.
  const detourKm = match
    ? quote.detourKm
    : getDistanceKm(from, quote.pickup) + getDistanceKm(quote.drop, to);

  return (
    <Card
      gap="sm"
      style={styles.card}
      onPress={() =>
        navigation.navigate('RideDetail', { rideId: ride.id, from, to, pickup, drop, seats })
      }
      nestedAction={match && { label: t('card.explain'), onPress: match.onExplain }}
    >
      {isOtherDay && (
        <Text variant="label" color="warning">
          {formatDay(quote.pickupAt)}
        </Text>
      )}
      <Row>
        <Row flex wrap>
          <Text variant="figure">{formatTime(quote.pickupAt)}</Text>
          {match ? (
            <MatchPill {...match} />
          ) : (
            <OffsetPill offsetMin={getOffsetMin(search, quote.pickupAt)} />
          )}
        </Row>
        <Stack gap="none" align="flex-end">
          <Text variant="figure">{formatRupees(quote.farePerSeatInr)}</Text>
          {seats > 1 && (
            <Text variant="small" color="muted">
              {t('card.perSeat')}
            </Text>
          )}
        </Stack>
      </Row>
      <RouteStrip distanceKm={ride.distanceKm} segment={quote} />
      <TrailingRow
        trailing={
          <Text variant="caption" color="muted">
            {detourKm < NEGLIGIBLE_DETOUR_KM
              ? t('card.noDetour')
              : t('card.detour', { kilometres: formatNumber(detourKm) })}
          </Text>
        }
      >
        <Text variant="control" numberOfLines={2}>
          {t('card.joinAt', { place: quote.pickup.label })}
        </Text>
      </TrailingRow>
      {isSameGender && (
        <Note icon="people" color="violet" message={t('common:preferences.sameGenderOnly')} />
      )}
      <Divider />
      <PersonRow
        size="small"
        person={driver}
        trailing={
          <Chip
            icon={ride.mode === 'instant' ? 'flash' : undefined}
            iconColor="warning"
            label={t(`card.${ride.mode}`, { seatCount: freeSeatCount })}
          />
        }
      />
    </Card>
  );
}

/** A screen reader reaches it through the card's `nestedAction`. */
function MatchPill({ score, onExplain }: Match) {
  const { t } = useTranslation('findRide');
  const percent = Math.round(score);
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={onExplain}
      style={styles.pillTarget}
    >
      <Pill
        tone={percent >= MIN_STRONG_SCORE ? 'success' : 'accent'}
        label={t('card.match', { percent })}
      />
    </Touchable>
  );
}

function OffsetPill({ offsetMin }: { offsetMin: number }) {
  const { t } = useTranslation('findRide');
  if (offsetMin === 0) return null;
  const duration = formatDuration(Math.abs(offsetMin));
  return (
    <Pill tone="neutral" label={t(offsetMin < 0 ? 'card.earlier' : 'card.later', { duration })} />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm + SPACE.xxs },
  pillTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACE.md },
});
