import type { AppFeature } from '../../navigation';
import { SeriesScreen } from './SeriesScreen';

export { useSeriesDetail } from './queries';

export const seriesFeature: AppFeature = { screens: { Series: SeriesScreen } };
