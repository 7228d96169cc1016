import { commuteEndpoints } from '@ekraah/core/api/commutes';
import { defineRoute } from '../../lib/feature';
import { addCommute, listCommutes, replaceCommute } from './commutes';
import { findNextCommute } from './next-commute';
import { addRideAlert, listRideAlerts } from './ride-alerts';
import { removeSavedSearch } from './saved-searches';

export const commuteRoutes = [
  defineRoute(commuteEndpoints.listCommutes, (context, { user, query }) =>
    listCommutes(context, user.id, query),
  ),
  defineRoute(commuteEndpoints.getNextCommute, async (context, { user }) => ({
    next: await findNextCommute(context, user),
  })),
  defineRoute(commuteEndpoints.addCommute, (context, { user, body }) =>
    addCommute(context, user.id, body),
  ),
  defineRoute(commuteEndpoints.replaceCommute, (context, { user, params, body }) =>
    replaceCommute(context, user.id, params.id, body),
  ),
  defineRoute(commuteEndpoints.removeCommute, (context, { user, params }) =>
    removeSavedSearch(context, { id: params.id, userId: user.id, kind: 'commute' }),
  ),
  defineRoute(commuteEndpoints.listRideAlerts, (context, { user, query }) =>
    listRideAlerts(context, user.id, query),
  ),
  defineRoute(commuteEndpoints.addRideAlert, (context, { user, body }) =>
    addRideAlert(context, user.id, body),
  ),
  defineRoute(commuteEndpoints.removeRideAlert, (context, { user, params }) =>
    removeSavedSearch(context, { id: params.id, userId: user.id, kind: 'alert' }),
  ),
];
