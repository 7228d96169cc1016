import { userSchema } from '../entities';
import { createNormalizedSchema, object, phoneSchema, string, timestampSchema } from '../schema';
import { defineEndpoint } from './endpoint';

export const OTP_LENGTH = 6;

const MAX_ID_TOKEN_LENGTH = 8192;

export const otpCodeSchema = createNormalizedSchema('invalid_otp', (text) => {
  const code = text.replace(/[\s-]/g, '');
  return code.length === OTP_LENGTH && /^\d+$/.test(code) ? code : null;
});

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
  sendPhoneOtp: defineEndpoint({
    method: 'POST',
    path: '/auth/otp',
    summary: 'Send a one-time code to a phone number.',
    access: 'signedIn',
    rateLimit: 'strict',
    body: object({ phone: phoneSchema.required() }),
    response: object({ phone: string().required(), expiresAt: timestampSchema.required() }),
  }),
  verifyPhoneOtp: defineEndpoint({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: "Check a one-time code and make its number the user's phone.",
    access: 'signedIn',
    rateLimit: 'strict',
    body: object({ phone: phoneSchema.required(), code: otpCodeSchema.required() }),
    response: userSchema,
  }),
};
