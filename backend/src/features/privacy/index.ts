import type { Feature } from '../../lib/feature';
import { countDueUsers, purgeDueUsers } from './purge/purge-users';
import { privacyRoutes } from './routes';

export const privacyFeature: Feature = {
  routes: privacyRoutes,
  sweepQueues: [{ name: 'purges', processPending: purgeDueUsers, countPending: countDueUsers }],
};
