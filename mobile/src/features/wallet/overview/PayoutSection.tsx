import type { WalletSummary } from '@ekraah/core/api/wallet';
import { DISPUTE_WINDOW_MS } from '@ekraah/core/bookings';
import { HOUR_MS } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { Columns, IconBadge, ListGroup, ListRow, Note, Stack, Text } from '../../../design-system';
import { formatDay, formatRupees } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { formatMaskedAccount } from '../entry-display';

/** The earnings that are not paid out yet, and the account that they go to. */
export function PayoutSection({ summary }: { summary: WalletSummary }) {
  const { t } = useTranslation('wallet', { keyPrefix: 'account' });
  const navigation = useAppNavigation();
  const { bankAccount, payableInr, pendingInr, disputedInr } = summary;
  const hasUnpaidEarnings = [payableInr, pendingInr, disputedInr].some((amount) => amount !== 0);

  return (
    <ListGroup>
      {hasUnpaidEarnings && <UnpaidEarnings summary={summary} />}
      <Stack paddingY="xs">
        {bankAccount ? (
          <ListRow
            leading={<IconBadge icon="business-outline" tone="neutral" />}
            title={t('title')}
            subtitle={formatMaskedAccount(bankAccount)}
            onPress={() => navigation.navigate('PayoutAccount')}
          />
        ) : (
          <ListRow
            leading={
              <IconBadge icon="business-outline" tone={hasUnpaidEarnings ? 'warning' : 'neutral'} />
            }
            title={t('title')}
            subtitle={t(hasUnpaidEarnings ? 'needed' : 'optional')}
            onPress={() => navigation.navigate('EditPayoutAccount')}
          />
        )}
      </Stack>
    </ListGroup>
  );
}

function UnpaidEarnings({ summary }: { summary: WalletSummary }) {
  const { t } = useTranslation('wallet', { keyPrefix: 'unpaid' });
  return (
    <Stack paddingY="md">
      <Columns gap="md" align="flex-start">
        <UnpaidAmount
          label={t('payable')}
          amountInr={summary.payableInr}
          caption={t('nextPayout', { day: formatDay(summary.nextPayoutDate) })}
        />
        <UnpaidAmount
          label={t('pending')}
          amountInr={summary.pendingInr}
          caption={t('pendingHint', { hours: DISPUTE_WINDOW_MS / HOUR_MS })}
        />
      </Columns>
      {summary.disputedInr > 0 && (
        <Note
          color="warning"
          icon="pause-circle-outline"
          message={t('disputed', { amount: formatRupees(summary.disputedInr) })}
        />
      )}
    </Stack>
  );
}

interface UnpaidAmountProps {
  label: string;
  amountInr: number;
  caption: string;
}

function UnpaidAmount({ label, amountInr, caption }: UnpaidAmountProps) {
  return (
    <Stack flex accessible gap="xxs">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="figure">{formatRupees(amountInr)}</Text>
      <Text variant="small" color="muted">
        {caption}
      </Text>
    </Stack>
  );
}
