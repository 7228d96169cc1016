import { authEndpoints } from '@ekraah/core/api/auth';
import { defineRoute } from '../../lib/feature';
import { sendPhoneOtp, verifyPhoneOtp } from './phone-verification';
import { revokeSession } from './sessions';
import { signInWithIdToken } from './sign-in';

export const authRoutes = [
  defineRoute(authEndpoints.signInWithGoogle, (context, { body }) =>
    signInWithIdToken(context, body.idToken),
  ),
  defineRoute(authEndpoints.signOut, (context, { sessionId }) => revokeSession(context, sessionId)),
  defineRoute(authEndpoints.sendPhoneOtp, (context, { user, body }) =>
    sendPhoneOtp(context, user, body.phone),
  ),
  defineRoute(authEndpoints.verifyPhoneOtp, (context, { user, body }) =>
    verifyPhoneOtp(context, user.id, body),
  ),
];
