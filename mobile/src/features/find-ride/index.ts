import type { AppFeature } from '../../navigation';

export const findRideFeature: AppFeature = {};
