import { blockEndpoints } from '@ekraah/core/api/blocks';
import { defineRoute, type Feature } from '../../lib/feature';
import { blockUser, listBlocks, unblockUser } from './blocks';

export const blocksFeature: Feature = {
  routes: [
    defineRoute(blockEndpoints.listBlocks, (context, { user, query }) =>
      listBlocks(context, user.id, query),
    ),
    defineRoute(blockEndpoints.blockUser, (context, { user, params }) =>
      blockUser(context, user.id, params.userId),
    ),
    defineRoute(blockEndpoints.unblockUser, (context, { user, params }) =>
      unblockUser(context, user.id, params.userId),
    ),
  ],
};
