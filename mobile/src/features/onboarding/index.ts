import type { AppFeature } from '../../navigation';

export const onboardingFeature: AppFeature = {};
