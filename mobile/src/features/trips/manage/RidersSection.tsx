import type { Roster, RosterEntry } from '@ekraah/core/api/trips';
import { useTranslation } from 'react-i18next';
import {
  BookingStatusPill,
  Card,
  ListGroup,
  ListRow,
  RouteStrip,
  SectionHeader,
  Text,
} from '../../../design-system';
import { formatDistance, formatRoute, formatSeatNos } from '../../../i18n';
import { PersonLink } from '../../ratings';

export function RidersSection({ roster: { ride, entries, totals } }: { roster: Roster }) {
  const { t } = useTranslation('trips');
  const riderEntries = entries.filter(
    ({ booking }) => booking.status !== 'requested' || booking.acceptedAt !== null,
  );
  const isActive = ride.endedAt === null;
  if (riderEntries.length === 0 && !isActive) return null;

  const seatsCaption = t('card.seatsBooked', {
    booked: totals.seatsBooked,
    offered: ride.seatsOffered,
  });
  return (
    <>
      <SectionHeader title={t('manage.riders')} caption={isActive ? seatsCaption : undefined} />
      {riderEntries.map((entry) => (
        <RiderCard key={entry.booking.id} entry={entry} distanceKm={ride.distanceKm} />
      ))}
      {riderEntries.length === 0 && (
        <ListGroup>
          <ListRow
            icon="people-outline"
            title={t('manage.noRiders')}
            subtitle={t(`manage.noRidersHints.${ride.mode}`)}
          />
        </ListGroup>
      )}
    </>
  );
}

function RiderCard({
  entry: { booking, rider },
  distanceKm,
}: {
  entry: RosterEntry;
  distanceKm: number;
}) {
  return (
    <Card>
      <PersonLink
        person={rider}
        detail={formatSeatNos(booking.seatNos)}
        trailing={<BookingStatusPill status={booking.status} />}
      />
      <RouteStrip distanceKm={distanceKm} segment={booking} />
      <Text variant="caption" color="muted">
        {`${formatRoute(booking.pickup, booking.drop)} · ${formatDistance(booking.segmentKm)}`}
      </Text>
    </Card>
  );
}
