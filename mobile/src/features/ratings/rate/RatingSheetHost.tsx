import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useTopRoute } from '../../../navigation';
import { useHasActiveSos } from '../../safety';
import { useRatingPrompt, useRideRatings } from '../queries';
import { canPromptOver } from './prompt-routes';
import { RatingSheet } from './RatingSheet';
import { closeRatingSheet, ratingSheetStore } from './sheet-store';

/** Shows the one rating sheet: on request, or by itself once after a finished trip. */
export function RatingSheetHost() {
  const topRoute = useTopRoute();
  const hasActiveSos = useHasActiveSos();
  const { promptedRideId, dismissPrompt } = useRatingPrompt();
  const openedRideId = useStore(ratingSheetStore, (state) => state.rideId);
  const canPrompt =
    promptedRideId !== null && !hasActiveSos && canPromptOver(topRoute, promptedRideId);
  const rideId = openedRideId ?? (canPrompt ? promptedRideId : null);
  const { data: trip } = useRideRatings(rideId);

  // The store outlives the session.
  useEffect(() => closeRatingSheet, []);

  if (rideId === null || !trip?.coTravellers.length) return null;
  return (
    <RatingSheet
      key={rideId}
      rideId={rideId}
      trip={trip}
      onClose={() => {
        if (rideId === promptedRideId) dismissPrompt(rideId);
        closeRatingSheet();
      }}
    />
  );
}
