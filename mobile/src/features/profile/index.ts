import type { AppFeature } from '../../navigation';

export const profileFeature: AppFeature = {};
