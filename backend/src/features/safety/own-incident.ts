import type { SosEvent } from '@ekraah/core/api/safety';
import type { LatLng } from '@ekraah/core/geometry';
import { getSosState } from '@ekraah/core/safety';
import { runTransaction, type Context, type DataContext } from '../../lib/context';
import { ApiError, requireFound } from '../../lib/errors';
import { queueSms } from '../sms';
import { lockUser } from '../users';
import { announceSosChange } from './alerts';
import { loadSosEvent, toPositionColumns } from './serializers';
import { translateSms } from './sms-texts';

/** A press after a "safe" SMS always alerts the contact, so this limit bounds both kinds. */
const MAX_SAFE_SMS_COUNT = 3;

export async function getLatestSos(context: Context, userId: string): Promise<SosEvent | null> {
  const event = await context.db.sosEvent.findFirst({
    where: { userId },
    orderBy: [{ lastPressedAt: 'desc' }, { id: 'desc' }],
  });
  return event && loadSosEvent(context, event);
}

export async function updateSosPosition(
  context: Context,
  userId: string,
  id: string,
  position: LatLng,
): Promise<void> {
  await requireOwnIncident(context, userId, id);
  const { count } = await context.db.sosEvent.updateMany({
    where: { id, status: 'open', safeAt: null },
    data: toPositionColumns(position, context.clock.now(), 'sender'),
  });
  if (count === 0) throw new ApiError('sos_not_active', `Incident ${id} is safe or closed`);
}

export async function markSafe(context: Context, userId: string, id: string): Promise<SosEvent> {
  const safeEvent = await runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const { name, language, emergencyPhone } = await lockUser(transaction, userId);
    const event = await requireOwnIncident(transaction, userId, id);
    if (getSosState(event) !== 'active') return event;

    if (emergencyPhone !== null && event.safeSmsCount < MAX_SAFE_SMS_COUNT) {
      const text = translateSms(language, 'safe', { name });
      await queueSms(transaction, { userId, to: emergencyPhone, text });
      await db.sosEvent.update({
        where: { id },
        data: { contactAlertedAt: null, safeSmsCount: { increment: 1 } },
      });
    }
    return db.sosEvent.update({ where: { id }, data: { safeAt: clock.now() } });
  });
  await announceSosChange(context, safeEvent, 'safe');
  return loadSosEvent(context, safeEvent);
}

async function requireOwnIncident({ db }: DataContext, userId: string, id: string) {
  const event = requireFound(await db.sosEvent.findUnique({ where: { id } }), `Incident ${id}`);
  if (event.userId !== userId) {
    throw new ApiError('forbidden', `The caller did not raise incident ${id}`);
  }
  return event;
}
