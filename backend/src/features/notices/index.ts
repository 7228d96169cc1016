import type { Feature } from '../../lib/feature';
import { DELIVER_NOTICE_JOB, deliverNotices, sendUnreadNoticesBySms } from './delivery';
import { noticeRoutes } from './routes';

export { createNotices, type NewNotice } from './create-notices';

export const noticesFeature: Feature = {
  routes: noticeRoutes,
  jobHandlers: [{ jobName: DELIVER_NOTICE_JOB, handleJob: deliverNotices }],
  sweepTasks: [sendUnreadNoticesBySms],
};
