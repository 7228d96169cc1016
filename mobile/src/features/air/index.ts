import type { AppFeature } from '../../navigation';

export const airFeature: AppFeature = {};
