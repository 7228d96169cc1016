import { MINUTE_MS, toIndiaDate } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { ListRow, Spinner } from '../../design-system';
import { getDevice, showErrorToast } from '../../services';
import { useDataExport } from './queries';

export function DownloadDataRow() {
  const { t } = useTranslation('privacy', { keyPrefix: 'download' });
  const exportMutation = useDataExport();

  async function shareData(): Promise<void> {
    const data = await exportMutation.mutateAsync({ timeoutMs: MINUTE_MS });
    const file = {
      name: `ekraah-data-${toIndiaDate(data.exportedAt)}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(data, null, 2),
    };
    await getDevice().shareFile(file).catch(showErrorToast);
  }

  return (
    <ListRow
      icon="download-outline"
      title={t('title')}
      subtitle={t('hint')}
      trailing={exportMutation.isPending ? <Spinner /> : undefined}
      onPress={shareData}
    />
  );
}
