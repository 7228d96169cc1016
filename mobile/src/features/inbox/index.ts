import type { AppFeature } from '../../navigation';

export const inboxFeature: AppFeature = {};
