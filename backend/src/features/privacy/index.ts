import type { Feature } from '../../lib/feature';
import { purgeDueUsers } from './purge/purge-users';
import { privacyRoutes } from './routes';

export const privacyFeature: Feature = { routes: privacyRoutes, sweepTasks: [purgeDueUsers] };
