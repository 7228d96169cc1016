import { authEndpoints } from '@ekraah/core/api/auth';
import { defineRoute } from '../../lib/feature';
import { revokeSession } from './sessions';
import { signInWithIdToken } from './sign-in';

export const authRoutes = [
  defineRoute(authEndpoints.signInWithGoogle, (context, { body }) =>
    signInWithIdToken(context, body.idToken),
  ),
  defineRoute(authEndpoints.signOut, (context, { sessionId }) => revokeSession(context, sessionId)),
];
