import type { AppFeature } from '../../navigation';

export const privacyFeature: AppFeature = {};
