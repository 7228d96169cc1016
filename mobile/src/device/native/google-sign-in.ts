import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import type { SignIn } from '../types';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Google's flow for installed apps: an authorization code with PKCE, and no client secret. */
export function createGoogleSignIn(clientId: string): SignIn {
  // Google requires the application id as the scheme, followed by a single slash.
  const redirectUri = `${String(applicationId)}:/oauthredirect`;

  return {
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'profile', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(GOOGLE_ENDPOINTS);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error('Google refused the authorization request', { cause: result.error });
      }
      if (result.type !== 'success') return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code ?? '',
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        GOOGLE_ENDPOINTS,
      );
      if (!idToken) throw new Error("Google's token response has no id_token");
      return idToken;
    },
  };
}
