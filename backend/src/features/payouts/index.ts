import type { Feature } from '../../lib/feature';
import { payOutDueEarnings } from './create-payouts';
import { payoutRoutes } from './routes';
import {
  countPendingPayouts,
  SEND_PAYOUT_JOB,
  sendPayout,
  sendPendingPayouts,
} from './send-payouts';

export { findBankAccount, saveBankAccount } from './bank-accounts';
export { payOutUserNow } from './create-payouts';
export { getUnpayableEarningInr, payOutAndDeleteBankAccount } from './final-payout';

export const payoutsFeature: Feature = {
  routes: payoutRoutes,
  jobHandlers: [{ jobName: SEND_PAYOUT_JOB, handleJob: sendPayout }],
  sweepTasks: [payOutDueEarnings],
  outboxes: [
    { name: 'payouts', sendPending: sendPendingPayouts, countPending: countPendingPayouts },
  ],
};
