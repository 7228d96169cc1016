import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../design-system';
import { useSeatRequests } from '../queries';
import { RequestList } from '../requests/RequestList';

export function RequestsSection() {
  const { t } = useTranslation('trips');
  const { data: requests = [], hasNextPage, fetchNextPage } = useSeatRequests();
  return (
    <>
      <RequestList requests={requests} />
      {hasNextPage && <TextButton label={t('list.showMore')} onPress={fetchNextPage} />}
    </>
  );
}
