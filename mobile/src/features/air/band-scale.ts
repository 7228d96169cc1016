import { AIR_BAND_MAX_AQI, getAirBand, type AirBand } from '@ekraah/core/air';
import type { Tone } from '@ekraah/core/tokens';

/** The top of India's AQI scale. */
const MAX_SCALE_AQI = 500;

export const BAND_TONES: Record<AirBand, Tone> = {
  good: 'success',
  moderate: 'warning',
  poor: 'danger',
  severe: 'violet',
};

const BAND_RANGES: Record<AirBand, { min: number; max: number }> = {
  good: { min: 0, max: AIR_BAND_MAX_AQI.good },
  moderate: { min: AIR_BAND_MAX_AQI.good + 1, max: AIR_BAND_MAX_AQI.moderate },
  poor: { min: AIR_BAND_MAX_AQI.moderate + 1, max: AIR_BAND_MAX_AQI.poor },
  severe: { min: AIR_BAND_MAX_AQI.poor + 1, max: MAX_SCALE_AQI },
};

/** "101–200", or "401+" for the last band. */
export function formatBandRange(band: AirBand): string {
  const { min, max } = BAND_RANGES[band];
  return band === 'severe' ? `${min}+` : `${min}–${max}`;
}

/** The position of `aqi` within its band, from 0 to 1. */
export function getBandFraction(aqi: number): number {
  const { min, max } = BAND_RANGES[getAirBand(aqi)];
  return Math.min(1, (aqi - min) / (max - min));
}
