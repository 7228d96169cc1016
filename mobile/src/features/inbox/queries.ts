import { noticeEndpoints } from '@ekraah/core/api/notices';
import type { Notice } from '@ekraah/core/entities';
import { MAX_PAGE_SIZE } from '@ekraah/core/schema';
import { SECOND_MS } from '@ekraah/core/time';
import {
  callApi,
  invalidateEndpoints,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../../services';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

export function refreshNotices(): Promise<void> {
  return invalidateEndpoints(noticeEndpoints.listNotices);
}

export function useNotices() {
  return usePagedQuery(noticeEndpoints.listNotices, { query: {} });
}

/** Polls the first page of notices. */
export function useLatestNotices(): Notice[] | undefined {
  const options = { refetchInterval: POLL_INTERVAL_MS };
  return useApiQuery(noticeEndpoints.listNotices, { query: {} }, options).data?.items;
}

export function useUnreadCount(): number {
  return useApiQuery(noticeEndpoints.listNotices, { query: {} }).data?.unreadCount ?? 0;
}

export function useMarkAllRead() {
  return useApiMutation(noticeEndpoints.markNoticesRead, { onSuccess: refreshNotices });
}

/** The user did not ask for this write, so a failure only leaves `notices` unread. */
export async function markNoticesRead(notices: Notice[]): Promise<void> {
  const ids = notices.filter(({ readAt }) => readAt === null).map(({ id }) => id);
  if (ids.length === 0) return;
  await Promise.allSettled([
    callApi(noticeEndpoints.markNoticesRead, { body: { ids: ids.slice(0, MAX_PAGE_SIZE) } }),
  ]);
  await refreshNotices();
}
