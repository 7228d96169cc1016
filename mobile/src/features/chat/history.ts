import type { Message } from '@ekraah/core/api/chat';
import type { Page } from '@ekraah/core/schema';

/** The messages of a ride that the device holds, newest first, with none missing between them. */
export type History = Page<Message>;

export function getLatestSequence(history: History | undefined): number {
  return history?.items[0]?.sequence ?? 0;
}

/** Adds the messages that follow `history`. If they exceed one page, the older ones are dropped. */
export function addNewerPage(history: History | undefined, page: Page<Message>): History {
  if (!history) return page;
  if (page.nextCursor === null) return { ...history, items: mergeMessages(history, page) };
  return page;
}

export function addOlderPage(history: History, page: Page<Message>): History {
  return { items: mergeMessages(history, page), nextCursor: page.nextCursor };
}

/** Keeps the newest `messageCount` messages. A cursor is the oldest sequence number held. */
export function truncateHistory(history: History, messageCount: number): History {
  if (history.items.length <= messageCount) return history;
  const items = history.items.slice(0, messageCount);
  return { items, nextCursor: String(items.at(-1)?.sequence) };
}

function mergeMessages(...pages: Page<Message>[]): Message[] {
  const messages = pages.flatMap((page) => page.items);
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  return [...messagesById.values()].sort((a, b) => b.sequence - a.sequence);
}
