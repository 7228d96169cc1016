import type { WalletSummary } from '@ekraah/core/api/wallet';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, Text } from '../../../design-system';
import { formatRupees } from '../../../i18n';
import { WeekChart, type DayAmount } from './WeekChart';

export function WeekEarningsCard({ summary }: { summary: WalletSummary }) {
  const { t } = useTranslation('wallet', { keyPrefix: 'week' });
  return (
    <WeekCard
      title={t('earned')}
      totalInr={summary.weekEarnedInr}
      caption={t('payoutDay')}
      days={summary.days.map(({ date, earnedInr }) => ({ date, amountInr: earnedInr }))}
    />
  );
}

export function WeekPaymentsCard({ summary }: { summary: WalletSummary }) {
  const { t } = useTranslation('wallet', { keyPrefix: 'week' });
  const { weekPaidInr, weekRefundedInr, days } = summary;
  return (
    <WeekCard
      title={t('paid')}
      totalInr={weekPaidInr}
      caption={
        weekRefundedInr > 0
          ? t('refunded', { amount: formatRupees(weekRefundedInr) })
          : t('noCommission')
      }
      days={days.map(({ date, paidInr }) => ({ date, amountInr: paidInr }))}
    />
  );
}

interface WeekCardProps {
  title: string;
  totalInr: number;
  caption: string;
  days: DayAmount[];
}

function WeekCard({ title, totalInr, caption, days }: WeekCardProps) {
  return (
    <Card variant="hero" gap="sm" padding="xl" accessibilityLabel={title}>
      <Text variant="label" color="onFill">
        {title}
      </Text>
      {/* On a narrow screen the chart wraps below the total, and fills the card's width. */}
      <Row wrap gap="md" align="flex-end">
        <Stack gap="xxs" style={{ flexGrow: 9, flexShrink: 1 }}>
          <Text variant="hero" color="onFill">
            {formatRupees(totalInr)}
          </Text>
          <Text variant="captionStrong" color="onFill">
            {caption}
          </Text>
        </Stack>
        <WeekChart days={days} />
      </Row>
    </Card>
  );
}
