import type { AppProps, Device } from '../device/types';

let currentPlatform: AppProps | undefined;

export function setPlatform(platform: AppProps): void {
  currentPlatform = platform;
}

/** The props that the entry point passed to `App`. */
export function getPlatform(): AppProps {
  if (!currentPlatform) throw new Error('getPlatform was called before startServices');
  return currentPlatform;
}

export function getDevice(): Device {
  return getPlatform().device;
}
