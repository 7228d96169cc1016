import type { AppFeature } from '../../navigation';
import { EcoImpactScreen } from './eco/EcoImpactScreen';
import {
  EditEmergencyContactScreen,
  EditPhoneScreen,
  EditPreferencesScreen,
  EditProfileScreen,
} from './EditScreens';
import { ProfileScreen } from './overview/ProfileScreen';
import { CreditsScreen } from './settings/CreditsScreen';
import { HelpScreen } from './settings/HelpScreen';
import { SettingsScreen } from './settings/SettingsScreen';

export { EcoCard } from './eco/EcoCard';
export { EmergencyContactForm } from './forms/EmergencyContactForm';
export { PersonalDetailsForm } from './forms/PersonalDetailsForm';
export { PhoneForm } from './forms/PhoneForm';
export { PreferencesForm } from './forms/PreferencesForm';

export const profileFeature: AppFeature = {
  tabs: { Profile: ProfileScreen },
  screens: {
    EditProfile: EditProfileScreen,
    EditPhone: EditPhoneScreen,
    EditEmergencyContact: EditEmergencyContactScreen,
    EditPreferences: EditPreferencesScreen,
    EcoImpact: EcoImpactScreen,
    Settings: SettingsScreen,
    Help: HelpScreen,
    Credits: CreditsScreen,
  },
};
