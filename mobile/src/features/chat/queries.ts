import { chatEndpoints, type Message } from '@ekraah/core/api/chat';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@ekraah/core/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  callApi,
  getQueryKey,
  invalidateEndpoints,
  isTransientError,
  PERSISTENT_QUERY_OPTIONS,
  queryClient,
  useApiMutation,
  useApiQuery,
} from '../../services';
import {
  addNewerPage,
  addOlderPage,
  getLatestSequence,
  truncateHistory,
  type History,
} from './history';

const { getChat, getUnreadCounts, listMessages, markChatRead } = chatEndpoints;

const PAGE_SIZE = 50;
/** Polling finds a lost event that no later message reveals. */
const POLL_INTERVAL_MS = 15 * SECOND_MS;
const CACHE_LIFETIME_MS = 7 * DAY_MS;

function getHistoryKey(rideId: string) {
  return getQueryKey(listMessages, { params: { id: rideId } });
}

function getHistory(rideId: string): History | undefined {
  return queryClient.getQueryData(getHistoryKey(rideId));
}

function updateHistory(rideId: string, getNextHistory: (history: History) => History): void {
  queryClient.setQueryData<History>(
    getHistoryKey(rideId),
    (history) => history && getNextHistory(history),
  );
}

export function useChat(rideId: string) {
  return useApiQuery(
    getChat,
    { params: { id: rideId } },
    { isPersistent: true, refetchInterval: MINUTE_MS },
  );
}

/** Each fetch asks only for the messages after those that the device holds. */
export function useHistory(rideId: string) {
  useEffect(
    () => () => updateHistory(rideId, (history) => truncateHistory(history, PAGE_SIZE)),
    [rideId],
  );
  return useQuery({
    queryKey: getHistoryKey(rideId),
    async queryFn({ signal }) {
      const query = { afterSequence: getLatestSequence(getHistory(rideId)), limit: PAGE_SIZE };
      const page = await callApi(listMessages, { params: { id: rideId }, query, signal });
      return addNewerPage(getHistory(rideId), page);
    },
    refetchInterval: ({ state: { error } }) =>
      (!error || isTransientError(error)) && POLL_INTERVAL_MS,
    ...PERSISTENT_QUERY_OPTIONS,
  });
}

export function useLoadOlderMessages(rideId: string) {
  return useMutation({
    mutationFn: (cursor: string) =>
      callApi(listMessages, { params: { id: rideId }, query: { cursor, limit: PAGE_SIZE } }),
    onSuccess: (page, cursor) =>
      updateHistory(rideId, (history) =>
        history.nextCursor === cursor ? addOlderPage(history, page) : history,
      ),
  });
}

export async function refreshHistory(rideId: string): Promise<void> {
  const queryKey = getHistoryKey(rideId);
  // Invalidation alone would reuse a first fetch that is in flight, and may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Appends the next message of a history, or fetches the gap before a later one. */
export function receiveMessage(message: Message): void {
  const { rideId, sequence } = message;
  const history = getHistory(rideId);
  const expectedSequence = getLatestSequence(history) + 1;
  if (history && sequence === expectedSequence) {
    updateHistory(rideId, () => ({ ...history, items: [message, ...history.items] }));
  } else if (sequence >= expectedSequence) {
    void refreshHistory(rideId);
  }
}

export function refreshChats(): Promise<void> {
  return invalidateEndpoints(getChat, listMessages, getUnreadCounts);
}

/** Keeps the saved chats from growing with the user's trips. */
export function removeStaleChats(): void {
  for (const { path } of [getChat, listMessages]) {
    queryClient.removeQueries({
      queryKey: [path],
      type: 'inactive',
      predicate: ({ state }) => Date.now() - state.dataUpdatedAt > CACHE_LIFETIME_MS,
    });
  }
}

export function useUnreadCount(rideId: string): number {
  const { data } = useApiQuery(getUnreadCounts, {}, { staleTime: MINUTE_MS });
  return data?.rides.find((ride) => ride.rideId === rideId)?.unreadCount ?? 0;
}

export function refreshUnreadCounts(): Promise<void> {
  return invalidateEndpoints(getUnreadCounts);
}

export function useMarkChatRead() {
  // A failure only leaves the unread count as it was, so it needs no toast.
  return useApiMutation(markChatRead, { invalidates: [getUnreadCounts], onError: () => undefined });
}
