export type SafetyParams = {
  Sos: undefined;
};
