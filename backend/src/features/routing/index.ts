import type { Feature } from '../../lib/feature';
import { routingRoutes } from './routes';

export { findRoutePath, planRoute, retimeRoute, type PlannedRoute } from './plan-route';

export const routingFeature: Feature = { routes: routingRoutes };
