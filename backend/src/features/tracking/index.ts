import { defineCacheRefresh } from '../../lib/cache-refresh';
import type { Feature } from '../../lib/feature';
import { purgeExpiredPings } from './purge-pings';
import { trackingRoutes, trackingSocketHandlers } from './routes';
import { evictIdleRides } from './tracked-rides';

export { findLatestPing } from './ping-history';
export { toCarPosition } from './serializers';

export const trackingFeature: Feature = {
  routes: trackingRoutes,
  socketHandlers: trackingSocketHandlers,
  sweepTasks: [purgeExpiredPings],
  ...defineCacheRefresh(evictIdleRides),
};
