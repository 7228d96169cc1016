import type { AppFeature } from '../../navigation';
import {
  ContactSetupScreen,
  PhoneSetupScreen,
  PreferencesSetupScreen,
  ProfileSetupScreen,
} from './SetupScreens';

// The first screen is the initial route of an account whose profile is unfinished.
export const onboardingFeature: AppFeature = {
  screens: {
    ProfileSetup: ProfileSetupScreen,
    PhoneSetup: PhoneSetupScreen,
    ContactSetup: ContactSetupScreen,
    Preferences: PreferencesSetupScreen,
  },
};
