import { HOUR_MS } from '../time';

/** A reading is stale from this age. */
export const MAX_READING_AGE_MS = 6 * HOUR_MS;

export const AIR_BANDS = ['good', 'moderate', 'poor', 'severe'] as const;
export type AirBand = (typeof AIR_BANDS)[number];

/** The highest AQI of each band. Anything above `poor` is severe. */
export const AIR_BAND_MAX_AQI = { good: 100, moderate: 200, poor: 400 } as const;

export function getAirBand(aqi: number): AirBand {
  if (aqi <= AIR_BAND_MAX_AQI.good) return 'good';
  if (aqi <= AIR_BAND_MAX_AQI.moderate) return 'moderate';
  return aqi <= AIR_BAND_MAX_AQI.poor ? 'poor' : 'severe';
}
