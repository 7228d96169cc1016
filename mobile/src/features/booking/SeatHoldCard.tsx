import { SEAT_LOCK_DURATION_MS } from '@ekraah/core/bookings';
import { SECOND_MS } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ProgressBar, Row, Text } from '../../design-system';
import { formatCountdown, formatSeatNos } from '../../i18n';
import { useNow } from '../../services';

/** Counts down to the expiry of a seat lock. */
export function SeatHoldCard({ seatNos, expiresAt }: { seatNos: number[]; expiresAt: string }) {
  const { t } = useTranslation('booking', { keyPrefix: 'hold' });
  const now = useNow(SECOND_MS);
  const remainingMs = Math.max(0, Date.parse(expiresAt) - now.getTime());

  return (
    <Card gap="sm" paddingY="md">
      <Row>
        <Icon name="timer-outline" color="warning" />
        <Text flex variant="control">
          {t('title', { seats: formatSeatNos(seatNos) })}
        </Text>
        <Text
          role="timer"
          variant="button"
          color="warning"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatCountdown(expiresAt, now)}
        </Text>
      </Row>
      <ProgressBar
        label={t('timeLeft')}
        color="warning"
        fraction={Math.min(1, remainingMs / SEAT_LOCK_DURATION_MS)}
      />
    </Card>
  );
}
