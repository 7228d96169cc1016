import type { AppProps, Unsubscribe } from '../device/types';
import { watchConnectivity } from './connectivity';
import { setPlatform } from './platform';
import { startQueryPersistence } from './query-persistence';
import { restoreServerClock } from './server-clock';
import { restoreSession } from './session';
import { restoreSettings } from './settings';
import { startSocket } from './socket';

/** Restores the app's saved state and opens its connections. It never waits for the network. */
export async function startServices(platform: AppProps): Promise<Unsubscribe> {
  setPlatform(platform);
  await Promise.all([restoreSettings(), restoreSession(), restoreServerClock()]);
  const stopFunctions = [await startQueryPersistence(), watchConnectivity(), startSocket()];
  return () => {
    for (const stopService of stopFunctions) stopService();
  };
}
