import { getPurgeTime } from '@ekraah/core/privacy';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  CenteredPage,
  ListGroup,
  Note,
  Stack,
  StatusHeader,
} from '../../../design-system';
import { formatDate, formatRupees } from '../../../i18n';
import { showToast, signOut, useCurrentUser } from '../../../services';
import { DownloadDataRow } from '../DownloadDataRow';
import { useDeletionCost, useUndoDeletion } from '../queries';

export function DeletionPendingScreen() {
  const { t } = useTranslation(['privacy', 'profile']);
  const { deletionRequestedAt } = useCurrentUser();
  const { data: cost } = useDeletionCost();
  const undoMutation = useUndoDeletion();
  if (deletionRequestedAt === null) return null;

  async function keepAccount(): Promise<void> {
    await undoMutation.mutateAsync({});
    showToast(t('pending.kept'));
  }

  return (
    <CenteredPage>
      <Stack gap="xl" style={{ alignSelf: 'stretch' }}>
        <StatusHeader
          icon="hourglass-outline"
          tone="warning"
          title={t('pending.title')}
          message={t('pending.message', { date: formatDate(getPurgeTime(deletionRequestedAt)) })}
        />
        {cost && cost.unpaidEarningInr > 0 && !cost.hasBankAccount && (
          <Banner
            tone="warning"
            message={t('pending.unpaid', { amount: formatRupees(cost.unpaidEarningInr) })}
          />
        )}
        <ListGroup>
          <DownloadDataRow />
        </ListGroup>
        <Stack gap="sm">
          <Button label={t('pending.keep')} onPress={keepAccount} />
          <Button variant="secondary" label={t('profile:signOut.action')} onPress={signOut} />
        </Stack>
        <Note message={t('pending.note')} />
      </Stack>
    </CenteredPage>
  );
}
