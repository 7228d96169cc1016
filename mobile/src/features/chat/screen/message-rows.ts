import type { Message } from '@ekraah/core/api/chat';
import { MINUTE_MS, toIndiaDate } from '@ekraah/core/time';
import type { OutboxMessage } from '../use-outbox';

const MAX_GROUP_GAP_MS = 10 * MINUTE_MS;

type DisplayedMessage = Pick<Message, 'clientId' | 'senderId' | 'senderName' | 'text' | 'sentAt'> &
  Pick<OutboxMessage, 'status' | 'errorCode'>;

export interface MessageRow extends DisplayedMessage {
  isOwn: boolean;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

/** Joins the history and the outbox into one list, newest first, grouped by sender and day. */
export function buildMessageRows(
  history: Message[],
  outbox: OutboxMessage[],
  userId: string,
): MessageRow[] {
  const storedClientIds = new Set(history.map((message) => message.clientId));
  const messages: DisplayedMessage[] = [
    ...outbox
      .filter((message) => !storedClientIds.has(message.clientId))
      .map((message) => ({
        ...message,
        senderId: userId,
        senderName: '',
        sentAt: message.queuedAt,
      }))
      .reverse(),
    ...history.map((message) => ({ ...message, status: 'sent' as const })),
  ];

  return messages.map((message, index) => {
    const older = messages[index + 1];
    const newer = messages[index - 1];
    return {
      ...message,
      isOwn: message.senderId === userId,
      startsDay: !older || !isSameDay(older, message),
      startsGroup: !older || !isSameGroup(older, message),
      endsGroup: !newer || !isSameGroup(message, newer),
    };
  });
}

function isSameDay(older: DisplayedMessage, newer: DisplayedMessage): boolean {
  return toIndiaDate(older.sentAt) === toIndiaDate(newer.sentAt);
}

function isSameGroup(older: DisplayedMessage, newer: DisplayedMessage): boolean {
  return (
    older.senderId === newer.senderId &&
    Date.parse(newer.sentAt) - Date.parse(older.sentAt) <= MAX_GROUP_GAP_MS &&
    isSameDay(older, newer)
  );
}
