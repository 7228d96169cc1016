import { randomUUID } from 'node:crypto';
import { chatEvents, type NewMessage } from '@ekraah/core/api/chat';
import { getChatReadOnlyTime, isChatReadOnly } from '@ekraah/core/chat';
import { DatabaseError } from 'pg';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { requireChatMember } from './access';
import { toMessage } from './serializers';

const CLIENT_ID_CONSTRAINT = 'messages_sender_id_ride_id_client_id_key';

// One statement needs no transaction, and a duplicate rolls the counter back with it.
const INSERT_MESSAGE_SQL = `
  WITH thread AS (
    INSERT INTO chat_threads (ride_id, last_sequence) VALUES ($2, 1)
    ON CONFLICT (ride_id) DO UPDATE SET last_sequence = chat_threads.last_sequence + 1
    RETURNING last_sequence
  )
  INSERT INTO messages (id, ride_id, sender_id, client_id, text, sent_at, sequence)
  VALUES ($1, $2, $3, $4, $5, $6, (SELECT last_sequence FROM thread))
  RETURNING sequence, (SELECT name FROM users WHERE users.id = $3) AS "senderName"`;

/** Stores a message and delivers it to the ride's current members. */
export async function sendMessage(
  context: Context,
  senderId: string,
  { rideId, clientId, text }: NewMessage,
): Promise<void> {
  const { ride, memberIds } = await requireChatMember(context, senderId, rideId);
  const sentAt = context.clock.now();

  if (isChatReadOnly(getChatReadOnlyTime(ride.endedAt), sentAt)) {
    // A message that was stored in time may be sent again because its acknowledgement was lost.
    if (await context.db.message.findFirst({ where: { senderId, rideId, clientId } })) return;
    throw new ApiError('chat_read_only', `The chat of ride ${rideId} is read-only`);
  }

  const row = { id: randomUUID(), rideId, senderId, clientId, text, sentAt };
  const message = await insertMessage(context, row);
  if (message) context.realtime.emitToUsers(memberIds, chatEvents.messageCreated, message);
}

/** Returns null if the sender has already used `clientId` in this ride. */
async function insertMessage({ pool }: Context, row: Omit<Row.Message, 'sequence'>) {
  try {
    const { rows } = await pool.query<{ sequence: number; senderName: string }>({
      name: 'insert-message',
      text: INSERT_MESSAGE_SQL,
      values: [row.id, row.rideId, row.senderId, row.clientId, row.text, row.sentAt],
    });
    const [inserted] = rows;
    return inserted && toMessage({ ...row, ...inserted }, { name: inserted.senderName });
  } catch (error) {
    if (error instanceof DatabaseError && error.constraint === CLIENT_ID_CONSTRAINT) return null;
    throw error;
  }
}
