import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, Sheet, StatusHeader } from '../../../design-system';
import { formatDate } from '../../../i18n';
import { deletionReceiptStore } from './receipt-store';

/** Confirms a deletion over the Welcome screen, to which the request has signed the user out. */
export function DeletionReceipt() {
  const { t } = useTranslation(['privacy', 'common']);
  const { purgeAt } = useStore(deletionReceiptStore);
  if (!purgeAt) return null;

  const closeReceipt = () => deletionReceiptStore.setState({ purgeAt: null });
  return (
    <Sheet
      isOpen
      title={t('pending.title')}
      onClose={closeReceipt}
      footer={<Button label={t('common:actions.done')} onPress={closeReceipt} />}
    >
      <StatusHeader
        size="small"
        icon="hourglass-outline"
        tone="warning"
        title={t('receipt.title')}
        message={t('receipt.message', { date: formatDate(purgeAt) })}
      />
    </Sheet>
  );
}
