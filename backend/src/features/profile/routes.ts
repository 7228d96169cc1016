import { userEndpoints } from '@ekraah/core/api/users';
import { defineRoute } from '../../lib/feature';
import { listEcoMonths } from './eco-impact';
import { readProfilePhoto, removeProfilePhoto, setProfilePhoto } from './photos';
import { updateProfile } from './update-profile';

export const profileRoutes = [
  defineRoute(userEndpoints.updateMe, (context, { user, body }) =>
    updateProfile(context, user.id, body),
  ),
  defineRoute(userEndpoints.setPhoto, (context, { user, file }) =>
    setProfilePhoto(context, user.id, file),
  ),
  defineRoute(userEndpoints.removePhoto, (context, { user }) =>
    removeProfilePhoto(context, user.id),
  ),
  defineRoute(userEndpoints.getPhoto, (context, { params }) =>
    readProfilePhoto(context, params.id),
  ),
  defineRoute(userEndpoints.listEcoMonths, (context, { user, query }) =>
    listEcoMonths(context, user, query),
  ),
];
