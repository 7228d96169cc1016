import type { Feature } from '../../lib/feature';
import { seriesRoutes } from './routes';
import { topUpDueSeries } from './top-up';

export { endAllSeries } from './cancellation';
export { createSeries } from './create-series';

export const seriesFeature: Feature = { routes: seriesRoutes, sweepTasks: [topUpDueSeries] };
