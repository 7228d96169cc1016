import type { Feature } from '../../lib/feature';
import { payOutDueEarnings } from './create-payouts';
import { payoutRoutes } from './routes';
import {
  countPendingPayouts,
  SEND_PAYOUT_JOB,
  sendPendingPayouts,
  sendQueuedPayout,
} from './send-payouts';

export { findBankAccount, saveBankAccount } from './bank-accounts';
export { payOutUsersNow } from './create-payouts';
export {
  getUnpayableEarningInr,
  listUnpayableEarnings,
  payOutAndDeleteBankAccounts,
} from './final-payout';

export const payoutsFeature: Feature = {
  routes: payoutRoutes,
  jobHandlers: [{ jobName: SEND_PAYOUT_JOB, handleJob: sendQueuedPayout }],
  sweepTasks: [payOutDueEarnings],
  sweepQueues: [
    { name: 'payouts', processPending: sendPendingPayouts, countPending: countPendingPayouts },
  ],
};
