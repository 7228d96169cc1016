import type { AppFeature } from '../../navigation';

export const safetyFeature: AppFeature = {};
