import { useTranslation } from 'react-i18next';
import { EmptyState, ListGroup, ListRow, SectionHeader } from '../../../design-system';
import { formatRoute } from '../../../i18n';
import { useRecentSearches } from '../queries';
import type { CriteriaChangeHandler } from '../search-criteria';

interface RecentSearchesProps {
  onSelect: CriteriaChangeHandler;
  /** Starts the user's first search. */
  onStart: () => void;
}

export function RecentSearches({ onSelect, onStart }: RecentSearchesProps) {
  const { t } = useTranslation('findRide', { keyPrefix: 'recent' });
  const { recentSearches, clearRecentSearches } = useRecentSearches();

  if (recentSearches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('start'), onPress: onStart }}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('title')}
        action={{ label: t('clear'), onPress: clearRecentSearches }}
      />
      <ListGroup>
        {recentSearches.map(({ from, to }) => (
          <ListRow
            key={formatRoute(from, to)}
            icon="time-outline"
            tone="neutral"
            title={formatRoute(from, to)}
            onPress={() => onSelect({ from, to })}
          />
        ))}
      </ListGroup>
    </>
  );
}
