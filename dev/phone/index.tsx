import { nativeDevice } from '@ekraah/mobile/native-device';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { DevApp } from '../src/app-stand-ins/DevApp';

const { hostUri, extra } = Constants.expoConfig ?? {};
if (!hostUri) throw new Error('The manifest has no hostUri. Run `npm run dev -- --phone`.');

// The backend runs on the machine that serves this bundle.
const apiUrl = `http://${new URL(`http://${hostUri}`).hostname}:${String(extra?.backendPort)}`;

registerRootComponent(() => <DevApp apiUrl={apiUrl} device={nativeDevice} />);
