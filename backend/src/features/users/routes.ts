import { userEndpoints } from '@ekraah/core/api/users';
import { defineRoute } from '../../lib/feature';
import { loadOwnUser } from './serializers';

export const userRoutes = [
  defineRoute(userEndpoints.getMe, (context, { user }) => loadOwnUser(context, user)),
];
