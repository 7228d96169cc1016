import type { AppFeature } from '../../navigation';

export const rideDetailFeature: AppFeature = {};
