import type { AppFeature } from '../../navigation';

export const verificationFeature: AppFeature = {};
