import { cloudOfflineOutline, refreshOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { describeError } from '../api/errors';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={cloudOfflineOutline}
      tone="warning"
      title={t('loadFailed')}
      message={describeError(error)}
    >
      <Button icon={refreshOutline} onClick={() => onRetry()}>
        {t('retry')}
      </Button>
    </StateMessage>
  );
}
