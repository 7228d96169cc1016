export type AirParams = {
  AirQuality: undefined;
};
