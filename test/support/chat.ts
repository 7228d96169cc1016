import { randomUUID } from 'node:crypto';
import { requireSuccess } from './api-client';

/** Connects `user`. Returns the `socket`, the `messages` that it receives, and `sendText`. */
export async function openChat(user, ride) {
  const socket = await user.connectSocket();
  const messages = [];
  socket.on('chat:message', (message) => messages.push(message));
  return {
    socket,
    messages,
    /** Resolves to the acknowledgement. */
    sendText: (text, clientId = randomUUID()) =>
      socket.emitWithAck('chat:send', { rideId: ride.id, clientId, text }),
  };
}

/** The text of a ride's stored messages, oldest first. */
export async function listMessageTexts(user, ride, query = {}) {
  const path = `/rides/${ride.id}/messages`;
  const { items } = await requireSuccess(user.get(path, { limit: 100, ...query }));
  return items.map((message) => message.text).reverse();
}
