import type { Booking } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Pill, Row, SectionLabel, Stack, Text } from '../../../design-system';
import { formatDayTime, formatRupees } from '../../../i18n';
import { useDispute } from '../queries';

const STATUS_TONES = { open: 'warning', refunded: 'success', dismissed: 'neutral' } as const;

/** The rider's report on a booking and its outcome. Shows nothing without one. */
export function DisputeStatus({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking', { keyPrefix: 'dispute' });
  const { data } = useDispute(booking);
  if (!data?.dispute) return null;

  const { status, reason, description, openedAt } = data.dispute;
  const amount = formatRupees(status === 'refunded' ? booking.paidInr : data.amountInr);
  return (
    <Card>
      <Row wrap justify="space-between">
        <SectionLabel title={t('report')} />
        <Pill tone={STATUS_TONES[status]} label={t(`statuses.${status}.label`)} />
      </Row>
      <Stack gap="xxs">
        <Text variant="section">{t(`reasons.${reason}`)}</Text>
        {description !== null && <Text>{description}</Text>}
        <Text variant="caption" color="muted">
          {formatDayTime(openedAt)}
        </Text>
      </Stack>
      <Divider />
      <Text variant="caption" color="muted">
        {t(`statuses.${status}.message`, { amount })}
      </Text>
    </Card>
  );
}
