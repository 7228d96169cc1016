import type { Feature } from '../../lib/feature';
import { profileRoutes } from './routes';

export const profileFeature: Feature = { routes: profileRoutes };
