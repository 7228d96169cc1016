import type { AppFeature } from '../../navigation';

export const chatFeature: AppFeature = {};
