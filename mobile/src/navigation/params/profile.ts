export type ProfileParams = {
  EditProfile: undefined;
  EditPhone: undefined;
  EditEmergencyContact: undefined;
  EditPreferences: undefined;
  EcoImpact: undefined;
  Settings: undefined;
  Help: undefined;
  Credits: undefined;
};
