import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, requireFound } from '../../lib/errors';
import { createNotices } from '../notices';
import { lockUser } from '../users';
import { getReviewerScope } from './incident-queries';

/** Assigns an open incident to `reviewer`, which stops its escalation. Null if it is theirs already. */
export async function takeSosIncident(
  transaction: Transaction,
  reviewer: Row.User,
  id: string,
): Promise<Row.SosEvent | null> {
  const event = await lockOpenIncident(transaction, reviewer, id);
  if (event.takenById === reviewer.id) return null;
  if (event.takenById !== null) {
    throw new ApiError('sos_already_taken', `Another reviewer has taken incident ${id}`);
  }
  const { userId, rideId } = event;
  await createNotices(transaction, [{ userId, rideId, kind: 'sos_taken' }]);
  return transaction.db.sosEvent.update({
    where: { id },
    data: { takenById: reviewer.id, takenAt: transaction.clock.now(), escalateAt: null },
  });
}

/** Any reviewer may close an incident, since the one who took it may have gone off duty. */
export async function closeSosIncident(
  transaction: Transaction,
  reviewer: Row.User,
  id: string,
  note: string,
): Promise<Row.SosEvent> {
  const { userId, rideId, takenAt } = await lockOpenIncident(transaction, reviewer, id);
  const now = transaction.clock.now();
  await createNotices(transaction, [{ userId, rideId, kind: 'sos_handled' }]);
  return transaction.db.sosEvent.update({
    where: { id },
    data: {
      ...(takenAt === null && { takenById: reviewer.id, takenAt: now }),
      status: 'handled',
      closedAt: now,
      escalateAt: null,
      note,
    },
  });
}

/** Takes the sender's lock, so that a new press cannot join an incident that is being closed. */
async function lockOpenIncident(transaction: Transaction, reviewer: Row.User, id: string) {
  const { db } = transaction;
  const where = { ...getReviewerScope(transaction, reviewer), id };
  const { userId } = requireFound(await db.sosEvent.findFirst({ where }), `Incident ${id}`);
  await lockUser(transaction, userId);
  const event = await db.sosEvent.findUniqueOrThrow({ where: { id } });
  if (event.status !== 'open') throw new ApiError('sos_already_closed', `Incident ${id} is closed`);
  return event;
}
