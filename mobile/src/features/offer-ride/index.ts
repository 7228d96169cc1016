import type { AppFeature } from '../../navigation';

export const offerRideFeature: AppFeature = {};
