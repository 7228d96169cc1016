export type OnboardingParams = {
  ProfileSetup: undefined;
  PhoneSetup: undefined;
  ContactSetup: undefined;
  Preferences: undefined;
};
