import type { NewMessage } from '@ekraah/core/api/chat';
import { randomUUID } from 'expo-crypto';
import { getNow, usePersistentState, type ApiError } from '../../services';

export interface OutboxMessage extends NewMessage {
  queuedAt: string;
  /** A `sent` message stays until the history holds it. */
  status: 'queued' | 'sent' | 'refused';
  errorCode?: ApiError['code'];
}

const EMPTY_OUTBOX: OutboxMessage[] = [];

/** The user's unconfirmed messages of all rides, oldest first, saved on the device. */
export function useOutbox() {
  const [outbox, updateOutbox] = usePersistentState('chat-outbox', EMPTY_OUTBOX);

  function queueMessage(rideId: string, text: string): void {
    const message = { rideId, text, clientId: randomUUID(), queuedAt: getNow().toISOString() };
    updateOutbox((messages) => [...messages, { ...message, status: 'queued' }]);
  }

  function updateMessage(clientId: string, changes: Pick<OutboxMessage, 'status' | 'errorCode'>) {
    updateOutbox((messages) =>
      messages.map((message) =>
        message.clientId === clientId ? { ...message, ...changes } : message,
      ),
    );
  }

  function removeMessage(clientId: string): void {
    updateOutbox((messages) => messages.filter((message) => message.clientId !== clientId));
  }

  return { outbox, queueMessage, updateMessage, removeMessage };
}
