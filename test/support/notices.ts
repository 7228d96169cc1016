import { requireSuccess } from './api-client';

/** The user's notices, newest first. */
export async function listNotices(user) {
  const { items } = await requireSuccess(user.get('/me/notices', { limit: 100 }));
  return items;
}

export async function listNoticeKinds(user) {
  const notices = await listNotices(user);
  return notices.map((notice) => notice.kind);
}
