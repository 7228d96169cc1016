import { reviewEndpoints } from '@ekraah/core/api/review';
import { GoogleLogin, GoogleOAuthProvider } from '@react-oauth/google';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Skeleton } from '../../components';
import { useApiQuery } from '../api-hooks';
import type { SignInProps } from './SignInPage';

const BUTTON_SIZE = { width: 280, height: 40 };

export function GoogleSignIn({ onIdToken }: SignInProps) {
  const { t, i18n } = useTranslation(['console', 'common']);
  const settings = useApiQuery(reviewEndpoints.getSignInSettings, {}, { refetchInterval: false });
  const [hasGoogleFailed, setHasGoogleFailed] = useState(false);
  const reportFailure = () => setHasGoogleFailed(true);

  if (hasGoogleFailed || settings.isLoadingError) {
    return (
      <>
        <p className="error-text" role="alert">
          {t('signIn.unavailable')}
        </p>
        <Button onClick={() => location.reload()}>{t('common:retry')}</Button>
      </>
    );
  }
  if (!settings.data) return <Skeleton heights={[BUTTON_SIZE.height]} />;
  return (
    // The provider reads `locale` only when it mounts.
    <GoogleOAuthProvider
      key={i18n.language}
      clientId={settings.data.googleClientId}
      locale={i18n.language}
      onScriptLoadError={reportFailure}
    >
      <GoogleLogin
        width={BUTTON_SIZE.width}
        containerProps={{ className: 'sign-in-google' }}
        onSuccess={({ credential }) => (credential ? onIdToken(credential) : reportFailure())}
        onError={reportFailure}
      />
    </GoogleOAuthProvider>
  );
}
