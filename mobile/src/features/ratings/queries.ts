import { blockEndpoints } from '@ekraah/core/api/blocks';
import { commuteEndpoints } from '@ekraah/core/api/commutes';
import { ratingEndpoints } from '@ekraah/core/api/ratings';
import { rideDetailEndpoints } from '@ekraah/core/api/ride-detail';
import { searchEndpoints } from '@ekraah/core/api/search';
import {
  callApi,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  usePersistentState,
} from '../../services';

const BLOCK_ENDPOINTS = [
  blockEndpoints.listBlocks,
  ratingEndpoints.getRideRatings,
  ratingEndpoints.getReputation,
  searchEndpoints.searchRides,
  rideDetailEndpoints.getRideDetail,
  commuteEndpoints.getNextCommute,
];

export function useRideRatings(rideId: string | null) {
  return useApiQuery(ratingEndpoints.getRideRatings, rideId ? { params: { id: rideId } } : null);
}

export function useRateCoTravellers() {
  return useApiMutation(ratingEndpoints.rateCoTravellers, {
    invalidates: [
      ratingEndpoints.getRideRatings,
      ratingEndpoints.getReputation,
      rideDetailEndpoints.getRideDetail,
    ],
  });
}

/** The ride that the user should be asked to rate, if any. */
export function useRatingPrompt() {
  const { data } = useApiQuery(ratingEndpoints.getRatingPrompt, {});
  const [dismissedRideId, updateDismissedRideId] = usePersistentState<string | null>(
    'dismissed-rating-prompt',
    null,
  );

  return {
    promptedRideId: data && data.rideId !== dismissedRideId ? data.rideId : null,
    dismissPrompt: (rideId: string) => {
      updateDismissedRideId(() => rideId);
      // If this call fails, only the user's other devices ask again.
      void Promise.allSettled([
        callApi(ratingEndpoints.dismissRatingPrompt, { params: { id: rideId } }),
      ]);
    },
  };
}

export function useReceivedRatings() {
  return usePagedQuery(ratingEndpoints.listReceivedRatings, { query: {} });
}

export function useReputation(userId: string) {
  return useApiQuery(ratingEndpoints.getReputation, { params: { id: userId } });
}

export function useBlocks() {
  return usePagedQuery(blockEndpoints.listBlocks, { query: {} });
}

export function useBlockUser() {
  return useApiMutation(blockEndpoints.blockUser, { invalidates: BLOCK_ENDPOINTS });
}

export function useUnblockUser() {
  return useApiMutation(blockEndpoints.unblockUser, { invalidates: BLOCK_ENDPOINTS });
}
