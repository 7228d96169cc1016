import { disputeEndpoints } from '@ekraah/core/api/disputes';
import { defineRoute, type Feature } from '../../lib/feature';
import { getDisputeState, openDispute } from './disputes';

export const disputesFeature: Feature = {
  routes: [
    defineRoute(disputeEndpoints.getDispute, (context, { user, params }) =>
      getDisputeState(context, user.id, params.id),
    ),
    defineRoute(disputeEndpoints.openDispute, (context, { user, params, body }) =>
      openDispute(context, user.id, params.id, body),
    ),
  ],
};
