export type OnboardingParams = {
  ProfileSetup: undefined;
  Preferences: undefined;
};
