import type { Feature } from '../../lib/feature';
import { purgeDueUsers } from './purge/purge-user';
import { privacyRoutes } from './routes';

export const privacyFeature: Feature = { routes: privacyRoutes, sweepTasks: [purgeDueUsers] };
