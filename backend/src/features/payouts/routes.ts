import { walletEndpoints } from '@ekraah/core/api/wallet';
import { defineRoute } from '../../lib/feature';
import { changeBankAccount, sendBankAccountOtp } from './bank-accounts';
import { requireBankName } from './bank-directory';

export const payoutRoutes = [
  defineRoute(walletEndpoints.findBank, (_context, { query: { ifsc } }) => ({
    ifsc,
    bankName: requireBankName(ifsc),
  })),
  defineRoute(walletEndpoints.sendBankAccountOtp, (context, { user }) =>
    sendBankAccountOtp(context, user),
  ),
  defineRoute(walletEndpoints.setBankAccount, (context, { user, body }) =>
    changeBankAccount(context, user, body),
  ),
];
