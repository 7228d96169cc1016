import { walletEndpoints } from '@ekraah/core/api/wallet';
import { defineRoute } from '../../lib/feature';
import { getReceipt, listWalletEntries } from './statement';
import { getWalletSummary } from './summary';

export const walletRoutes = [
  defineRoute(walletEndpoints.listEntries, (context, { user, query }) =>
    listWalletEntries(context, user.id, query),
  ),
  defineRoute(walletEndpoints.getSummary, (context, { user }) =>
    getWalletSummary(context, user.id),
  ),
  defineRoute(walletEndpoints.getReceipt, (context, { user, params }) =>
    getReceipt(context, user.id, params.id),
  ),
];
