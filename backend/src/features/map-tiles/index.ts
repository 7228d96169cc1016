import type { Feature } from '../../lib/feature';
import { mapTileRoutes } from './routes';

export const mapTilesFeature: Feature = { routes: mapTileRoutes };
