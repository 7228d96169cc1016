import { addMilliseconds, DAY_MS } from '../time';

export const MAX_MESSAGE_LENGTH = 1000;

/** Counts code points, so that an emoji outside the Basic Multilingual Plane is one character. */
export function getMessageLength(text: string): number {
  return Array.from(text).length;
}

/** When a ride's chat becomes read-only. Null until the ride is completed or cancelled. */
export function getChatReadOnlyTime(rideEndedAt: Date | null): Date | null {
  return rideEndedAt && addMilliseconds(rideEndedAt, DAY_MS);
}

export function isChatReadOnly(readOnlyAt: Date | string | null, now: Date): boolean {
  return readOnlyAt !== null && now >= new Date(readOnlyAt);
}
