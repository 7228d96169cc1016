import type { Feature } from '../../lib/feature';
import { authRoutes } from './routes';
import { deleteExpiredSessions } from './sessions';

export { banPhones } from './banned-phones';
export { authenticateToken, createSession } from './sessions';

export const authFeature: Feature = { routes: authRoutes, sweepTasks: [deleteExpiredSessions] };
