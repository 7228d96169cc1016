import type { AppFeature } from '../../navigation';

export const seriesFeature: AppFeature = {};
