import type { DeletionCost } from '@ekraah/core/api/privacy';
import { getPurgeTime } from '@ekraah/core/privacy';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Banner,
  Button,
  confirmAction,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  SectionHeader,
  Text,
} from '../../../design-system';
import { formatDate, formatRupees } from '../../../i18n';
import { useAppNavigation, useRefetchOnFocus } from '../../../navigation';
import { endSession } from '../../../services';
import { DownloadDataRow } from '../DownloadDataRow';
import { useDeletionCost, useRequestDeletion } from '../queries';
import { ImmediateEffects } from './ImmediateEffects';
import { deletionReceiptStore } from './receipt-store';

export function DeleteDataScreen() {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion' });
  const costQuery = useDeletionCost();
  useRefetchOnFocus(costQuery.refetch);

  return (
    <Screen
      title={t('title')}
      footer={costQuery.data && <DeleteBar cost={costQuery.data} />}
      onRefresh={costQuery.refetch}
    >
      <QueryState query={costQuery}>{(cost) => <DeletionDetails cost={cost} />}</QueryState>
    </Screen>
  );
}

function DeletionDetails({ cost }: { cost: DeletionCost }) {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion' });
  const navigation = useAppNavigation();
  const date = formatDate(cost.purgeAt);

  return (
    <>
      <Text color="muted">{t('introduction', { date })}</Text>
      {cost.unpaidEarningInr > 0 && !cost.hasBankAccount && (
        <Banner
          tone="warning"
          message={t('noBankAccount', { amount: formatRupees(cost.unpaidEarningInr) })}
          action={{
            label: t('addBankAccount'),
            onPress: () => navigation.navigate('EditPayoutAccount'),
          }}
        />
      )}
      {cost.hasTripUnderWay ? (
        <Banner tone="warning" title={t('underWayTitle')} message={t('underWayMessage')} />
      ) : (
        <ImmediateEffects cost={cost} />
      )}
      <SectionHeader title={t('onDate', { date })} />
      <ListGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('erased')}
          subtitle={t('erasedDetail')}
        />
        <ListRow
          icon="archive-outline"
          tone="neutral"
          title={t('kept')}
          subtitle={t('keptDetail')}
        />
      </ListGroup>
      <ListGroup>
        <DownloadDataRow />
      </ListGroup>
    </>
  );
}

function DeleteBar({ cost }: { cost: DeletionCost }) {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion' });
  const deletionMutation = useRequestDeletion();
  const lostInr = cost.forfeitedInr + cost.reversedEarningInr;

  async function requestDeletion(): Promise<void> {
    const sentences = [
      cost.bookingCount + cost.rideCount > 0 && t('confirmTrips'),
      lostInr > 0 && t('confirmCost', { amount: formatRupees(lostInr) }),
      t('confirmDate', { date: formatDate(cost.purgeAt) }),
    ];
    const isConfirmed = await confirmAction({
      title: t('confirmTitle'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { deletionRequestedAt } = await deletionMutation.mutateAsync({
      body: { expectedForfeitedInr: cost.forfeitedInr },
    });
    deletionReceiptStore.setState({ purgeAt: getPurgeTime(deletionRequestedAt) });
    await endSession();
  }

  return (
    <ActionBar>
      <Button
        flex
        variant="destructive"
        label={t('title')}
        isDisabled={cost.hasTripUnderWay}
        onPress={requestDeletion}
      />
    </ActionBar>
  );
}
