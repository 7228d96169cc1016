import type { Feature } from '../../lib/feature';
import { seatLockRoutes } from './routes';

export { listLockedRideIds, releaseActiveLocks } from './release-locks';

export const seatLocksFeature: Feature = { routes: seatLockRoutes };
