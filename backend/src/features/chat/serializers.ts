import type { Message } from '@ekraah/core/api/chat';
import { getFirstName } from '@ekraah/core/entities';
import type { Row } from '../../lib/database';

export function toMessage(message: Row.Message, sender: Pick<Row.User, 'name'>): Message {
  return {
    id: message.id,
    rideId: message.rideId,
    senderId: message.senderId,
    senderName: getFirstName(sender.name),
    clientId: message.clientId,
    sequence: message.sequence,
    text: message.text,
    sentAt: message.sentAt.toISOString(),
  };
}
