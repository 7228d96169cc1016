import type { Feature } from '../../lib/feature';
import { countDueEscalations, escalateUntakenIncidents } from './alerts';
import { safetyRoutes } from './routes';

export { announceSosChange } from './alerts';
export { closeSosIncident, takeSosIncident } from './incident-actions';
export { getReviewerScope, getSosIncident, listSosIncidents } from './incident-queries';

export const safetyFeature: Feature = {
  routes: safetyRoutes,
  sweepQueues: [
    {
      name: 'escalations',
      processPending: escalateUntakenIncidents,
      countPending: countDueEscalations,
    },
  ],
};
