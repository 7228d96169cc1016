import type { BankAccount } from '@ekraah/core/api/wallet';
import { DISPUTE_WINDOW_MS } from '@ekraah/core/bookings';
import { HOUR_MS } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Card,
  Icon,
  ListGroup,
  ListRow,
  QueryState,
  Row,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation';
import { useWalletSummary } from '../queries';

const PAYOUT_FACTS = [
  { name: 'commission', icon: 'cash-outline' },
  { name: 'hold', icon: 'time-outline' },
  { name: 'schedule', icon: 'calendar-outline' },
] as const;

export function PayoutAccountScreen({ navigation }: ScreenProps<'PayoutAccount'>) {
  const { t } = useTranslation('wallet', { keyPrefix: 'account' });
  const summaryQuery = useWalletSummary();
  const footer = (
    <ActionBar>
      <Button
        flex
        variant="secondary"
        label={t('change')}
        onPress={() => navigation.navigate('EditPayoutAccount')}
      />
    </ActionBar>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <QueryState query={summaryQuery} skeleton={<Skeleton height={160} radius="hero" />}>
        {({ bankAccount }) => bankAccount && <AccountCard account={bankAccount} />}
      </QueryState>
      <SectionHeader title={t('facts.heading')} />
      <ListGroup>
        {PAYOUT_FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`facts.${name}.title`, { hours: DISPUTE_WINDOW_MS / HOUR_MS })}
            subtitle={t(`facts.${name}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

function AccountCard({ account }: { account: BankAccount }) {
  const { t } = useTranslation('wallet', { keyPrefix: 'account' });
  return (
    <Card variant="hero" gap="xl" padding="xl">
      <Row>
        <Text flex variant="section" color="onFill">
          {account.bankName}
        </Text>
        <Icon name="business" size={24} color="onFill" />
      </Row>
      <Text
        variant="title"
        color="onFill"
        aria-label={t('endingIn', { digits: account.lastDigits })}
      >
        {`•••• •••• ${account.lastDigits}`}
      </Text>
      <Row wrap justify="space-between">
        <Text variant="control" color="onFill">
          {account.holderName}
        </Text>
        <Text variant="control" color="onFill">
          {account.ifsc}
        </Text>
      </Row>
    </Card>
  );
}
