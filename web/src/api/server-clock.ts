import { SECOND_MS } from '@ekraah/core/time';
import { useSyncExternalStore } from 'react';

let offsetMs = 0;

export function recordServerTime(timestamp: string): void {
  offsetMs = Date.parse(timestamp) - Date.now();
}

/** The server's time in epoch milliseconds, refreshed each second. The device's may be wrong. */
export function useServerTimeMs(): number {
  return useSyncExternalStore(subscribeToSeconds, getServerTimeMs);
}

function getServerTimeMs(): number {
  return Math.floor((Date.now() + offsetMs) / SECOND_MS) * SECOND_MS;
}

function subscribeToSeconds(onTick: () => void): () => void {
  const interval = setInterval(onTick, SECOND_MS);
  return () => clearInterval(interval);
}
