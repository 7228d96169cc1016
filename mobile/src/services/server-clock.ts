import { SECOND_MS } from '@ekraah/core/time';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { getDevice } from './platform';

const STORAGE_KEY = 'clock-offset-ms';

/** Smaller differences are network latency, and applying them would make countdowns stutter. */
const MIN_CORRECTION_MS = 2 * SECOND_MS;
const DEFAULT_TICK_MS = 15 * SECOND_MS;

const clockStore = createStore(() => ({ offsetMs: 0 }));

/** Applies the last known correction, so that it also holds when the app opens offline. */
export async function restoreServerClock(): Promise<void> {
  clockStore.setState({ offsetMs: Number(await getDevice().storage.getItem(STORAGE_KEY)) });
}

export function recordServerTime(timestamp: string): void {
  const offsetMs = Date.parse(timestamp) - Date.now();
  if (Math.abs(offsetMs - clockStore.getState().offsetMs) >= MIN_CORRECTION_MS) {
    clockStore.setState({ offsetMs });
    void getDevice().storage.setItem(STORAGE_KEY, String(offsetMs));
  }
}

/** The current time by the server's clock, which decides every deadline. */
export function getNow(): Date {
  return new Date(Date.now() + clockStore.getState().offsetMs);
}

/** `getNow()`, refreshed every `tickMs`. */
export function useNow(tickMs = DEFAULT_TICK_MS): Date {
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const updateNow = () => setNow(getNow());
    const interval = setInterval(updateNow, tickMs);
    const unsubscribe = clockStore.subscribe(updateNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [tickMs]);

  return now;
}
