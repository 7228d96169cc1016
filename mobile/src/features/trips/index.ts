import type { AppFeature } from '../../navigation';

export const tripsFeature: AppFeature = {};
