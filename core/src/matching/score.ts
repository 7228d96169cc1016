import { CHAT_LEVELS, LUGGAGE_SIZES, type Preferences } from '../entities';

export const DEFAULT_TOLERANCE_MIN = 15;
export const MAX_TOLERANCE_MIN = 720;
export const UNRATED_DRIVER_RATING = 4;
const MAX_RATING = 5;

export interface ScorePoints {
  overlap: number;
  time: number;
  preferences: number;
  rating: number;
}

export const MAX_POINTS: ScorePoints = { overlap: 40, time: 25, preferences: 20, rating: 15 };

export type ScoredPreferences = Omit<Preferences, 'sameGenderOnly'>;

/** The agreement, from 0 to 1, on each preference that counts towards the score. */
export function comparePreferences(
  rider: ScoredPreferences,
  ride: ScoredPreferences,
): Record<keyof ScoredPreferences, number> {
  const chatSteps = Math.abs(CHAT_LEVELS.indexOf(rider.chatty) - CHAT_LEVELS.indexOf(ride.chatty));
  return {
    music: Number(rider.music === ride.music),
    ac: Number(rider.ac === ride.ac),
    smoking: Number(rider.smoking === ride.smoking),
    pets: Number(rider.pets === ride.pets),
    chatty: 1 - chatSteps / (CHAT_LEVELS.length - 1),
    luggage: Number(LUGGAGE_SIZES.indexOf(ride.luggage) >= LUGGAGE_SIZES.indexOf(rider.luggage)),
  };
}

export function getOverlapPoints(overlapShare: number): number {
  return MAX_POINTS.overlap * overlapShare;
}

/** `offsetMs` is the car's time at the pickup minus the time that the rider asked for. */
export function getTimePoints(offsetMs: number, toleranceMs: number): number {
  return (MAX_POINTS.time * Math.max(0, toleranceMs - Math.abs(offsetMs))) / toleranceMs;
}

export function getPreferencePoints(rider: ScoredPreferences, ride: ScoredPreferences): number {
  const agreements = Object.values(comparePreferences(rider, ride));
  const total = agreements.reduce((sum, agreement) => sum + agreement, 0);
  return (MAX_POINTS.preferences * total) / agreements.length;
}

export function getRatingPoints(driver: { ratingAvg: number; ratingCount: number }): number {
  const rating = driver.ratingCount === 0 ? UNRATED_DRIVER_RATING : driver.ratingAvg;
  return (MAX_POINTS.rating * rating) / MAX_RATING;
}

export function sumPoints(points: ScorePoints): number {
  return points.overlap + points.time + points.preferences + points.rating;
}
