import type { Roster, RosterEntry } from '@ekraah/core/api/trips';
import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import { listSeatNos } from '@ekraah/core/matching';
import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, SectionHeader, Stack, Text, useTheme } from '../../../design-system';
import { formatPersonName, formatRoute, formatSeatNos, formatSeatPosition } from '../../../i18n';

/** One bar for each seat of a ride that reuses seats, showing who has it on which part. */
export function SeatOccupancySection({ roster: { ride, entries } }: { roster: Roster }) {
  const { t } = useTranslation('trips');
  if (!ride.reuseSeats || ride.endedAt) return null;
  const liveEntries = entries.filter(({ booking }) =>
    LIVE_BOOKING_STATUSES.includes(booking.status),
  );

  return (
    <>
      <SectionHeader title={t('occupancy.title')} />
      <Card>
        {listSeatNos(ride.seatsOffered).map((seatNo) => (
          <SeatBar
            key={seatNo}
            seatNo={seatNo}
            distanceKm={ride.distanceKm}
            entries={liveEntries.filter(({ booking }) => booking.seatNos.includes(seatNo))}
          />
        ))}
        <Row justify="space-between">
          <Text variant="small" color="muted" numberOfLines={1}>
            {ride.origin.label}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {ride.destination.label}
          </Text>
        </Row>
      </Card>
    </>
  );
}

interface SeatBarProps {
  seatNo: number;
  distanceKm: number;
  entries: RosterEntry[];
}

function SeatBar({ seatNo, distanceKm, entries }: SeatBarProps) {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const title = `${formatSeatNos([seatNo])} · ${formatSeatPosition(seatNo)}`;
  const description = entries
    .map(
      ({ booking, rider }) =>
        `${formatPersonName(rider)}, ${formatRoute(booking.pickup, booking.drop)}`,
    )
    .join('; ');

  return (
    <Stack
      gap="xs"
      accessible
      role="img"
      aria-label={`${title}: ${description || t('occupancy.free')}`}
    >
      <Text variant="small" color="muted">
        {title}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.raised }]}>
        {entries.length === 0 && (
          <Text variant="small" color="muted" align="center" maxFontSizeMultiplier={1.4}>
            {t('occupancy.free')}
          </Text>
        )}
        {entries.map((entry) => (
          <SeatSegment key={entry.booking.id} entry={entry} distanceKm={distanceKm} />
        ))}
      </View>
    </Stack>
  );
}

function SeatSegment({
  entry: { booking, rider },
  distanceKm,
}: {
  entry: RosterEntry;
  distanceKm: number;
}) {
  const { colors, tints } = useTheme();
  const isRequested = booking.status === 'requested';
  return (
    <View
      style={[
        styles.segment,
        {
          left: `${(booking.pickupKm / distanceKm) * 100}%`,
          width: `${(booking.segmentKm / distanceKm) * 100}%`,
          backgroundColor: isRequested ? tints.warning : colors.primary,
          borderColor: colors.raised,
        },
      ]}
    >
      <Text
        variant="smallStrong"
        color={isRequested ? 'warning' : 'onFill'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {formatPersonName(rider)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 30, justifyContent: 'center', borderRadius: RADIUS.chip },
  segment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACE.xxs,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
});
