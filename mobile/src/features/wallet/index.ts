import type { AppFeature } from '../../navigation';

export const walletFeature: AppFeature = {};
