import { trackingEndpoints, trackingEvents } from '@ekraah/core/api/tracking';
import { defineRoute, defineSocketHandler } from '../../lib/feature';
import { getDirections, getLiveTrip } from './live-trip';
import { recordPing } from './record-ping';

export const trackingRoutes = [
  defineRoute(trackingEndpoints.getLiveTrip, (context, { user, params }) =>
    getLiveTrip(context, user.id, params.id),
  ),
  defineRoute(trackingEndpoints.getDirections, (context, { user, params }) =>
    getDirections(context, user.id, params.id),
  ),
];

export const trackingSocketHandlers = [defineSocketHandler(trackingEvents.sendPing, recordPing)];
