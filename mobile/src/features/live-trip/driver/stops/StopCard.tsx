import type { RosterEntry } from '@ekraah/core/api/trips';
import type { Stop } from '@ekraah/core/tracking';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Row, Stack, Text } from '../../../../design-system';
import { formatSeatNos, formatShortTime } from '../../../../i18n';
import { DropButton } from './DropButton';
import { NoShowRow } from './NoShowRow';
import { PickupButton } from './PickupButton';

export type RiderStop = RosterEntry & Stop;

export function StopCard({ stop, arrivalAt }: { stop: RiderStop; arrivalAt: Date }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'stop' });
  const { booking, rider, kind, point } = stop;
  const place = point.label;

  return (
    <Card
      gap="sm"
      padding="md"
      accessibilityLabel={t(`label.${kind}`, { name: rider.name, place })}
    >
      <Row gap="md">
        <Avatar person={rider} />
        <Stack flex gap="none">
          <Text variant="strong" numberOfLines={2}>
            {`${rider.name} · ${formatSeatNos(booking.seatNos)}`}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={3}>
            {t(`detail.${kind}`, { place, time: formatShortTime(arrivalAt) })}
          </Text>
        </Stack>
        {kind === 'pickup' ? <PickupButton entry={stop} /> : <DropButton entry={stop} />}
      </Row>
      {booking.noShowAllowedAt !== null && (
        <NoShowRow entry={stop} allowedAt={booking.noShowAllowedAt} />
      )}
    </Card>
  );
}
