import type { AppFeature } from '../../navigation';

export const bookingFeature: AppFeature = {};
