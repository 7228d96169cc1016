import { supportEndpoints } from '@ekraah/core/api/support';
import { defineRoute, type Feature } from '../../lib/feature';

export const supportFeature: Feature = {
  routes: [
    defineRoute(supportEndpoints.getSupportContact, ({ config }) => ({
      email: config.supportEmail,
    })),
  ],
};
