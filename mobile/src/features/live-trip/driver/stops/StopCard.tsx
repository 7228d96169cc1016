import type { RosterEntry } from '@ekraah/core/api/trips';
import type { Stop } from '@ekraah/core/tracking';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Row, Text, TrailingRow } from '../../../../design-system';
import { formatSeatNos, formatShortTime } from '../../../../i18n';
import { DropButton } from './DropButton';
import { NoShowRow } from './NoShowRow';
import { PickupButton } from './PickupButton';

export type RiderStop = RosterEntry & Stop;

export function StopCard({ stop, arrivalAt }: { stop: RiderStop; arrivalAt: Date }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'stop' });
  const { booking, rider, kind, point } = stop;
  const place = point.label;
  // A rider is not expected before the time that they were promised.
  const isEarly = kind === 'pickup' && arrivalAt < new Date(booking.pickupAt);
  const time = formatShortTime(isEarly ? booking.pickupAt : arrivalAt);

  return (
    <Card
      gap="sm"
      padding="md"
      accessibilityLabel={t(`label.${kind}`, { name: rider.name, place })}
    >
      <Row gap="md">
        <Avatar person={rider} />
        <TrailingRow
          flex
          trailing={kind === 'pickup' ? <PickupButton entry={stop} /> : <DropButton entry={stop} />}
        >
          <Row wrap style={{ rowGap: 0 }}>
            <Text variant="strong" numberOfLines={1}>
              {rider.name}
            </Text>
            <Text variant="captionStrong" color="accent">
              {formatSeatNos(booking.seatNos)}
            </Text>
          </Row>
          <Text variant="caption" color="muted">
            {t(`detail.${kind}`, { place, time })}
          </Text>
        </TrailingRow>
      </Row>
      {booking.noShowAllowedAt !== null && (
        <NoShowRow entry={stop} allowedAt={booking.noShowAllowedAt} />
      )}
    </Card>
  );
}
