import type { SeatRequest } from '@ekraah/core/api/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Columns,
  PersonRow,
  Pill,
  RouteStrip,
  Row,
  Text,
} from '../../../design-system';
import {
  formatDayTime,
  formatPersonName,
  formatRoute,
  formatRupees,
  formatSeatCount,
  formatTimeLeft,
} from '../../../i18n';
import { showToast, useNow } from '../../../services';
import { useAcceptRequest } from '../queries';
import { DeclineSheet } from './DeclineSheet';

export function RequestCard({ request }: { request: SeatRequest }) {
  const { t } = useTranslation('trips', { keyPrefix: 'request' });
  const now = useNow();
  const acceptMutation = useAcceptRequest();
  const [isDeclining, setIsDeclining] = useState(false);
  const { booking, rider, ride } = request;
  const name = formatPersonName(rider);

  async function acceptRequest(): Promise<void> {
    await acceptMutation.mutateAsync({ params: { id: booking.id } });
    showToast(t('accepted', { name }));
  }

  return (
    <Card accessibilityLabel={t('label', { name })}>
      <PersonRow
        person={rider}
        detail={`${formatSeatCount(booking.seatNos.length)} · ${formatRupees(booking.amountInr)}`}
        trailing={
          booking.expiresAt !== null && (
            <Pill tone="warning" label={formatTimeLeft(booking.expiresAt, now)} />
          )
        }
      />
      <RouteStrip distanceKm={ride.distanceKm} segment={booking} />
      <Row wrap gap="xs" justify="space-between">
        <Text variant="control">{formatRoute(booking.pickup, booking.drop)}</Text>
        <Text variant="caption" color="muted">
          {formatDayTime(booking.pickupAt, now)}
        </Text>
      </Row>
      <Columns>
        <Button
          flex
          size="small"
          variant="secondary"
          label={t('decline')}
          isDisabled={acceptMutation.isPending || acceptMutation.isSuccess}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          flex
          size="small"
          label={t('accept')}
          isDisabled={acceptMutation.isSuccess}
          onPress={acceptRequest}
        />
      </Columns>
      <DeclineSheet request={request} isOpen={isDeclining} onClose={() => setIsDeclining(false)} />
    </Card>
  );
}
