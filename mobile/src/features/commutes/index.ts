import type { AppFeature } from '../../navigation';

export const commutesFeature: AppFeature = {};
