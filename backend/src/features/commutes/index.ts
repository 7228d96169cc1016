import type { Feature } from '../../lib/feature';
import { RIDE_PUBLISHED_JOB } from '../rides';
import { notifyMatchingSearches } from './match-notices';
import { deleteExpiredAlerts } from './ride-alerts';
import { commuteRoutes } from './routes';

export { toCommuteColumns } from './commutes';

export const commutesFeature: Feature = {
  routes: commuteRoutes,
  jobHandlers: [{ jobName: RIDE_PUBLISHED_JOB, handleJob: notifyMatchingSearches }],
  sweepTasks: [deleteExpiredAlerts],
};
