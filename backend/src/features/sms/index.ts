import type { Feature } from '../../lib/feature';
import {
  clearExpiredSms,
  countPendingSms,
  SEND_SMS_JOB,
  sendPendingSms,
  sendQueuedSms,
} from './outbox';

export { queueSms, queueSmsBatch } from './outbox';

export const smsFeature: Feature = {
  jobHandlers: [{ jobName: SEND_SMS_JOB, handleJob: sendQueuedSms }],
  sweepTasks: [clearExpiredSms],
  sweepQueues: [{ name: 'sms', processPending: sendPendingSms, countPending: countPendingSms }],
};
