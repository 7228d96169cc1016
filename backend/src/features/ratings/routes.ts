import { ratingEndpoints } from '@ekraah/core/api/ratings';
import { defineRoute } from '../../lib/feature';
import { dismissRatingPrompt, findPromptedRideId } from './prompts';
import { getReputation, listReceivedRatings } from './received-ratings';
import { getRideRatings, rateCoTravellers } from './ride-ratings';

export const ratingRoutes = [
  defineRoute(ratingEndpoints.getRideRatings, (context, { user, params }) =>
    getRideRatings(context, user.id, params.id),
  ),
  defineRoute(ratingEndpoints.rateCoTravellers, (context, { user, params, body }) =>
    rateCoTravellers(context, user, params.id, body.ratings),
  ),
  defineRoute(ratingEndpoints.getRatingPrompt, async (context, { user }) => ({
    rideId: await findPromptedRideId(context, user),
  })),
  defineRoute(ratingEndpoints.dismissRatingPrompt, (context, { user, params }) =>
    dismissRatingPrompt(context, user.id, params.id),
  ),
  defineRoute(ratingEndpoints.listReceivedRatings, (context, { user, query }) =>
    listReceivedRatings(context, user.id, query),
  ),
  defineRoute(ratingEndpoints.getReputation, (context, { user, params }) =>
    getReputation(context, user.id, params.id),
  ),
];
