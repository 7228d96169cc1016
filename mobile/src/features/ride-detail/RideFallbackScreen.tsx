import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback, Screen, Skeleton, SkeletonList } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { getErrorCode, isTransientError, translateError } from '../../services';
import type { useRideDetail } from './queries';

/** The screen while a ride is loading, or if the viewer may not see it. */
export function RideFallbackScreen({ query }: { query: ReturnType<typeof useRideDetail> }) {
  const { t } = useTranslation('rideDetail');
  const navigation = useAppNavigation();
  const { error } = query;

  if (error && !isTransientError(error)) {
    const action =
      getErrorCode(error) === 'same_gender_needs_id'
        ? { label: t('actions.verifyId'), onPress: () => navigation.navigate('Verification') }
        : {
            label: t('actions.findAnother'),
            onPress: () => navigation.popTo('FindRide', {}, { merge: true }),
          };
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="car-outline"
          title={t('unavailable')}
          message={translateError(error)}
          action={action}
        />
      </Screen>
    );
  }

  const skeleton = (
    <>
      <Skeleton height={228} radius="card" />
      <SkeletonList count={2} />
    </>
  );
  return (
    <Screen title={t('title')}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
