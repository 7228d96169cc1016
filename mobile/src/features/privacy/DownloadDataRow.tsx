import { MINUTE_MS, toIndiaDate } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { ListRow, Spinner } from '../../design-system';
import { getDevice, showErrorToast } from '../../services';
import { useDataExport } from './queries';

export function DownloadDataRow() {
  const { t } = useTranslation('privacy', { keyPrefix: 'download' });
  const { isPending, mutate: exportData } = useDataExport();

  return (
    <ListRow
      icon="download-outline"
      title={t('title')}
      subtitle={t('hint')}
      trailing={isPending ? <Spinner /> : undefined}
      onPress={() => {
        if (!isPending) exportData({ timeoutMs: MINUTE_MS }, { onSuccess: shareExport });
      }}
    />
  );
}

function shareExport(data: { exportedAt: string }): void {
  const file = {
    name: `ekraah-data-${toIndiaDate(data.exportedAt)}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 2),
  };
  getDevice().shareFile(file).catch(showErrorToast);
}
