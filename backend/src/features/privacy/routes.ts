import { privacyEndpoints } from '@ekraah/core/api/privacy';
import { defineRoute } from '../../lib/feature';
import { getDeletionCost, requestDeletion, undoDeletion } from './deletion';
import { exportUserData } from './export/export-user-data';

export const privacyRoutes = [
  defineRoute(privacyEndpoints.getDeletionCost, (context, { user }) =>
    getDeletionCost(context, user.id),
  ),
  defineRoute(privacyEndpoints.requestDeletion, (context, { user, body }) =>
    requestDeletion(context, user.id, body),
  ),
  defineRoute(privacyEndpoints.undoDeletion, (context, { user }) => undoDeletion(context, user.id)),
  defineRoute(privacyEndpoints.exportData, (context, { user }) => exportUserData(context, user)),
];
