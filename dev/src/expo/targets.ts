import { createRequire } from 'node:module';
import { CommandError } from '@ekraah/backend/lib/command';
import type * as LanNetwork from 'lan-network';
import { LOOPBACK_HOST } from '../setup/ports';
import { PHONE_PROJECT_DIRECTORY, PREVIEW_PROJECT_DIRECTORY } from './expo-cli';

// The package exports only a CommonJS build.
const { lanNetwork } = createRequire(import.meta.url)('lan-network') as typeof LanNetwork;

/** Where `npm run dev` serves the app. */
interface DevTarget {
  projectDirectory: string;
  hostType: 'localhost' | 'lan';
  bindAddress: string;
  /** The name by which the app reaches this machine. */
  hostname: string;
  formatInstructions: (metroPort: number) => string;
}

export const BROWSER_TARGET: DevTarget = {
  projectDirectory: PREVIEW_PROJECT_DIRECTORY,
  hostType: 'localhost',
  bindAddress: LOOPBACK_HOST,
  hostname: 'localhost',
  formatInstructions: (metroPort) =>
    `Preview: http://localhost:${metroPort} (the first load builds the app, which takes a minute)`,
};

export async function getPhoneTarget(): Promise<DevTarget> {
  const { address, internal } = await lanNetwork();
  if (internal) {
    throw new CommandError(
      '--phone needs a local network: connect to the same Wi-Fi as the phone.',
    );
  }
  return {
    projectDirectory: PHONE_PROJECT_DIRECTORY,
    hostType: 'lan',
    bindAddress: address,
    hostname: address,
    formatInstructions: (metroPort) =>
      `Phone:   open exp://${address}:${metroPort} in Expo Go, on the same Wi-Fi\n` +
      'Both servers are bound to the local network. Anyone on it can use the test logins and /dev routes.',
  };
}
