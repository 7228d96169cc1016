import { tripSharingEndpoints } from '@ekraah/core/api/trip-sharing';
import { defineRoute } from '../../lib/feature';
import { getSharedTrip } from './shared-trip';
import { getShare, startShare, stopShare } from './shares';

export const tripSharingRoutes = [
  defineRoute(tripSharingEndpoints.getShare, async (context, { user, params }) => ({
    share: await getShare(context, user.id, params.id),
  })),
  defineRoute(tripSharingEndpoints.startShare, async (context, { user, params }) => ({
    share: await startShare(context, user.id, params.id),
  })),
  defineRoute(tripSharingEndpoints.stopShare, async (context, { user, params }) => {
    await stopShare(context, user.id, params.id);
    return { share: null };
  }),
  defineRoute(tripSharingEndpoints.getSharedTrip, (context, { params }) =>
    getSharedTrip(context, params.token),
  ),
];
