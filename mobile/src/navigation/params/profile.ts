export type ProfileParams = {
  Settings: undefined;
};
