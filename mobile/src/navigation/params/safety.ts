export type SafetyParams = {
  Sos: { rideId: string };
};
