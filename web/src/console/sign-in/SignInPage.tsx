import { authEndpoints } from '@ekraah/core/api/auth';
import { useMutation } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../api/client';
import { setSessionToken } from '../../api/session-token';
import { Logo } from '../../components';
import { ErrorText } from '../components';
import { SignInLayout } from './SignInLayout';

/** The props of the control that obtains a Google ID token. */
export interface SignInProps {
  onIdToken: (idToken: string) => void;
}

export function SignInPage({ SignIn }: { SignIn: ComponentType<SignInProps> }) {
  const { t } = useTranslation('console');
  const {
    mutate: signIn,
    error,
    isPending,
  } = useMutation({
    mutationFn: (idToken: string) => callApi(authEndpoints.signInWithGoogle, { body: { idToken } }),
    onSuccess: ({ token }) => setSessionToken(token),
  });
  return (
    <SignInLayout>
      <Logo size={64} />
      <h1>{t('title')}</h1>
      <p className="sign-in-lead">{t('signIn.message')}</p>
      <div className="sign-in-control" inert={isPending}>
        <SignIn onIdToken={signIn} />
      </div>
      <ErrorText error={error} />
      <p className="caption">{t('signIn.auditNotice')}</p>
    </SignInLayout>
  );
}
