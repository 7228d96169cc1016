import type { ReceivedRating } from '@ekraah/core/api/ratings';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, SkeletonList } from '../../../design-system';
import { useCurrentUser } from '../../../services';
import { useReceivedRatings, useReputation } from '../queries';
import { RatingRow } from './RatingRow';
import { RatingSummary } from './RatingSummary';

export function RatingsScreen() {
  const { t } = useTranslation('ratings', { keyPrefix: 'received' });
  const ratingsQuery = useReceivedRatings();
  const { data: reputation, refetch: refetchReputation } = useReputation(useCurrentUser().id);

  return (
    <Screen title={t('title')} isScrollable={false}>
      <PagedList
        layout="rows"
        query={ratingsQuery}
        getKey={(rating) => rating.id}
        renderItem={renderRating}
        header={
          reputation &&
          reputation.person.ratingCount > 0 && <RatingSummary reputation={reputation} />
        }
        skeleton={<SkeletonList shape="row" />}
        empty={
          <EmptyState
            icon="star-outline"
            tone="warning"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
        onRefresh={() => Promise.all([ratingsQuery.refetch(), refetchReputation()])}
      />
    </Screen>
  );
}

function renderRating(rating: ReceivedRating) {
  return <RatingRow rating={rating} />;
}
