import type { AppFeature } from '../../navigation';

export const ratingsFeature: AppFeature = {};
