import { noticeEndpoints } from '@ekraah/core/api/notices';
import { defineRoute } from '../../lib/feature';
import { listNotices, markNoticesRead } from './inbox';

export const noticeRoutes = [
  defineRoute(noticeEndpoints.listNotices, (context, { user, query }) =>
    listNotices(context, user.id, query),
  ),
  defineRoute(noticeEndpoints.markNoticesRead, (context, { user, body }) =>
    markNoticesRead(context, user.id, body.ids),
  ),
];
