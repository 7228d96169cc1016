import { MINUTE_MS } from '@ekraah/core/time';
import { ipKeyGenerator } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import type { Socket } from 'socket.io';
import { defineServerState, type Context } from '../lib/context';
import {
  createRateLimitError,
  getUnauthenticatedLimit,
  STANDARD_CALLS_PER_MINUTE,
  UNAUTHENTICATED_CALLS_PER_MINUTE,
} from '../middleware/rate-limits';

const MAX_USER_COUNT = 50_000;

export type Handshake = Socket['handshake'];

const getCallCounts = defineServerState(
  () => new LRUCache<string, number>({ max: MAX_USER_COUNT, ttl: MINUTE_MS, noUpdateTTL: true }),
);

/** Counts a socket event or an authenticated handshake, and throws if `userId` is past the limit. */
export function limitSocketCalls(context: Context, userId: string): void {
  const callCounts = getCallCounts(context);
  const callCount = (callCounts.get(userId) ?? 0) + 1;
  callCounts.set(userId, callCount);
  if (callCount > STANDARD_CALLS_PER_MINUTE) throw createRateLimitError(STANDARD_CALLS_PER_MINUTE);
}

/** Counts a handshake with a missing or bad token, and throws if its address is past the limit. */
export async function limitUnauthenticatedHandshakes(
  context: Context,
  handshake: Handshake,
): Promise<void> {
  const addressKey = ipKeyGenerator(getClientAddress(handshake, context.config.trustedProxyCount));
  const { totalHits } = await getUnauthenticatedLimit(context).store.increment(addressKey);
  if (totalHits > UNAUTHENTICATED_CALLS_PER_MINUTE) {
    throw createRateLimitError(UNAUTHENTICATED_CALLS_PER_MINUTE);
  }
}

/** The equivalent of `request.ip`, since a WebSocket upgrade does not pass through Express. */
function getClientAddress({ address, headers }: Handshake, trustedProxyCount: number): string {
  const forwardedAddresses = headers['x-forwarded-for']?.toString().match(/[^\s,]+/g) ?? [];
  return forwardedAddresses[Math.max(0, forwardedAddresses.length - trustedProxyCount)] ?? address;
}
