import { useTranslation } from 'react-i18next';
import { checkConnectivity, translateError } from '../../services';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('states.errorTitle')}
      message={translateError(error)}
      action={{
        label: t('actions.retry'),
        variant: 'secondary',
        icon: 'refresh',
        onPress: onRetry,
      }}
    />
  );
}

/** Paused queries resume by themselves once a connectivity check succeeds. */
export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
      action={{
        label: t('actions.retry'),
        variant: 'secondary',
        icon: 'refresh',
        onPress: checkConnectivity,
      }}
    />
  );
}
