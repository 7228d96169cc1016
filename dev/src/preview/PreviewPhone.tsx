import { dismissConfirmation } from '@ekraah/mobile/design-system';
import type { AppProps } from '@ekraah/mobile/device';
import { endSession, setLanguage, setTheme, toastStore } from '@ekraah/mobile/services';
import { useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { DevApp } from '../app-stand-ins/DevApp';
import { setFontScale } from './device/font-scale';

type Launch = Pick<AppProps, 'initialNavigationState'>;

/** Runs the app, and lets a script relaunch it through `window.phone` without loading the page again. */
export function PreviewPhone({ apiUrl, device }: Pick<AppProps, 'apiUrl' | 'device'>) {
  const [launch, setLaunch] = useState<Launch | null>({});

  useEffect(() => {
    async function closeApp(): Promise<void> {
      dismissConfirmation();
      toastStore.setState({ toast: null });
      flushSync(() => setLaunch(null));
      await endSession();
    }

    async function launchApp({ token, ...newLaunch }: Launch & { token?: string }): Promise<void> {
      if (token) await device.tokenStore.setToken(token);
      flushSync(() => setLaunch(newLaunch));
    }

    Object.assign(window, { phone: { closeApp, launchApp, setLanguage, setTheme, setFontScale } });
  }, [device]);

  return launch && <DevApp apiUrl={apiUrl} device={device} {...launch} />;
}
