import type { AppFeature } from '../../navigation';

export const liveTripFeature: AppFeature = {};
