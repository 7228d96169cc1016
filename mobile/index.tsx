import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './src/App';
import { nativeDevice } from './src/device/native';
import { createGoogleSignIn } from './src/device/native/google-sign-in';

// Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it builds the bundle.
declare const process: { env: Record<string, string | undefined> };

const apiUrl = requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL).replace(
  /\/+$/,
  '',
);

const signIn = createGoogleSignIn(
  Platform.OS === 'ios'
    ? requireSetting(
        'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      )
    : requireSetting(
        'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      ),
);

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set for this build. See mobile/.env.example.`);
  return value;
}

function ProductionApp() {
  return <App apiUrl={apiUrl} device={nativeDevice} signIn={signIn} linkPrefixes={['ekraah://']} />;
}

registerRootComponent(ProductionApp);
