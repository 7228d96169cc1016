import { App } from '@ekraah/mobile/app';
import type { AppProps, SignIn } from '@ekraah/mobile/device';
import { useMemo, useState } from 'react';
import { callEndpoint } from '../api/client';
import { devEndpoints } from '../api/endpoints';
import type { IdTokenClaims } from '../test-logins/accounts';
import { createLocalNotifier } from './local-notifier';
import { LoginChooser } from './LoginChooser';

/** The real app, with the test logins in place of Google and the local notifier in place of push. */
export function DevApp(props: Omit<AppProps, 'signIn' | 'notifier'>) {
  const { apiUrl, device } = props;
  const [pendingChoice, setPendingChoice] = useState<{
    resolve: (claims: IdTokenClaims | null) => void;
  }>();
  const notifier = useMemo(() => createLocalNotifier(apiUrl, device.tokenStore), [apiUrl, device]);
  const signIn = useMemo<SignIn>(
    () => ({
      async requestIdToken() {
        const claims = await new Promise<IdTokenClaims | null>((resolve) =>
          setPendingChoice({ resolve }),
        );
        setPendingChoice(undefined);
        if (!claims) return null;
        await callEndpoint(apiUrl, devEndpoints.createTestLogins);
        const { idToken } = await callEndpoint(apiUrl, devEndpoints.issueIdToken, { body: claims });
        return idToken;
      },
    }),
    [apiUrl],
  );

  return (
    <>
      <App {...props} signIn={signIn} notifier={notifier} />
      {pendingChoice && <LoginChooser onClose={pendingChoice.resolve} />}
    </>
  );
}
