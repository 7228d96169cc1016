import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { createGoogleSignIn } from './google-sign-in';

jest.mock('expo-application', () => ({ applicationId: 'app.ekraah.mobile' }));
jest.mock('expo-auth-session');

function requestIdToken(promptResult) {
  AuthRequest.mockImplementation(() => ({
    codeVerifier: 'verifier',
    promptAsync: async () => promptResult,
  }));
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
  return createGoogleSignIn('client-id').requestIdToken();
}

it('exchanges the code with its PKCE verifier and redirect URI', async () => {
  await requestIdToken({ type: 'success', params: { code: 'code' } });

  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: 'client-id',
    code: 'code',
    redirectUri: 'app.ekraah.mobile:/oauthredirect',
    extraParams: { code_verifier: 'verifier' },
  });
});

it.each([{ type: 'dismiss' }, { type: 'error', params: { error: 'access_denied' } }])(
  'treats %j as a cancellation',
  async (promptResult) => {
    expect(await requestIdToken(promptResult)).toBeNull();
  },
);

it('rejects when Google refuses the request', async () => {
  await expect(
    requestIdToken({ type: 'error', params: { error: 'invalid_request' } }),
  ).rejects.toThrow('Google refused');
});
