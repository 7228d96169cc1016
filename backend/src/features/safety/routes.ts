import { safetyEndpoints } from '@ekraah/core/api/safety';
import { defineRoute } from '../../lib/feature';
import { getLatestSos, markSafe, updateSosPosition } from './own-incident';
import { raiseSos } from './raise-sos';

export const safetyRoutes = [
  defineRoute(safetyEndpoints.raiseSos, (context, { user, body }) =>
    raiseSos(context, user.id, body),
  ),
  defineRoute(safetyEndpoints.getLatestSos, async (context, { user }) => ({
    event: await getLatestSos(context, user.id),
  })),
  defineRoute(safetyEndpoints.updateSosPosition, (context, { user, params, body }) =>
    updateSosPosition(context, user.id, params.id, body),
  ),
  defineRoute(safetyEndpoints.markSafe, (context, { user, params }) =>
    markSafe(context, user.id, params.id),
  ),
];
