import type { Feature } from '../../lib/feature';
import { purgeExpiredPings } from './purge-pings';
import { trackingRoutes, trackingSocketHandlers } from './routes';

export { findLatestPing } from './ping-history';
export { toCarPosition } from './serializers';

export const trackingFeature: Feature = {
  routes: trackingRoutes,
  socketHandlers: trackingSocketHandlers,
  sweepTasks: [purgeExpiredPings],
};
