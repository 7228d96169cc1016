import { userSchema } from '../entities';
import { object, string } from '../schema';
import { defineEndpoint } from './endpoint';

const MAX_ID_TOKEN_LENGTH = 8192;

export const authEndpoints = {
  signInWithGoogle: defineEndpoint({
    method: 'POST',
    path: '/auth/google',
    summary: 'Exchange a Google ID token for a session token.',
    access: 'public',
    rateLimit: 'strict',
    body: object({ idToken: string().max(MAX_ID_TOKEN_LENGTH).required() }),
    response: object({ token: string().required(), user: userSchema }),
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the current session.',
    access: 'signedIn',
  }),
};
