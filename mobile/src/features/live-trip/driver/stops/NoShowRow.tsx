import type { RosterEntry } from '@ekraah/core/api/trips';
import { getSettlement } from '@ekraah/core/bookings';
import { SECOND_MS } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { confirmAction, Divider, Icon, Row, Text, TextButton } from '../../../../design-system';
import { formatCountdown, formatRupees } from '../../../../i18n';
import { useNow } from '../../../../services';
import { useMarkNoShow } from '../../queries';

export function NoShowRow({ entry, allowedAt }: { entry: RosterEntry; allowedAt: string }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'noShow' });
  const markNoShow = useMarkNoShow();
  const now = useNow(SECOND_MS);
  const isAllowed = now >= new Date(allowedAt);
  const { booking, rider } = entry;
  const { earningInr, refundInr } = getSettlement(booking, 'no_show');
  const values = {
    name: rider.name,
    earning: formatRupees(earningInr),
    refund: formatRupees(refundInr),
  };

  async function confirmNoShow(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('title', values),
      message: t('message', values),
      confirmLabel: t('confirm'),
      cancelLabel: t('keepWaiting'),
      isDestructive: true,
    });
    if (isConfirmed) markNoShow.mutate({ params: { id: booking.id } });
  }

  return (
    <>
      <Divider />
      <Row>
        <Icon name="hourglass-outline" size={16} color="muted" />
        <Text flex variant="caption" color="muted" style={{ fontVariant: ['tabular-nums'] }}>
          {isAllowed
            ? t('allowed', values)
            : t('countdown', { countdown: formatCountdown(allowedAt, now) })}
        </Text>
        {isAllowed && (
          <TextButton
            color="danger"
            label={t('action')}
            accessibilityLabel={t('actionLabel', values)}
            isDisabled={markNoShow.isPending}
            onPress={() => void confirmNoShow()}
          />
        )}
      </Row>
    </>
  );
}
