import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import type { PagedQuery } from '../api-hooks';

export function LoadMoreButton<Item>({ query }: { query: PagedQuery<Item> }) {
  const { t } = useTranslation('console');
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="quiet"
      isBusy={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    >
      {t('queue.loadMore')}
    </Button>
  );
}
