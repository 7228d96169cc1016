import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ekraah (test logins)',
  slug: 'ekraah-dev',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // The manifest is read at each launch, so the port is not part of the cached bundle.
  extra: { backendPort: Number(process.env.BACKEND_PORT) },
};

export default config;
