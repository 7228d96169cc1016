import type { ContactSms, SharedTrip, SosPosition } from '@ekraah/core/api/trip-sharing';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';

export function describeCar({ colour, make, model, plate }: SharedTrip['vehicle']): string {
  return `${colour} ${make} ${model}, ${plate}`;
}

export function toSosPosition(event: Row.SosEvent): SosPosition | null {
  const { lat, lng, positionAt, positionSource } = event;
  if (lat === null || lng === null || !positionAt || !positionSource) return null;
  return { lat, lng, at: positionAt.toISOString(), source: positionSource };
}

export function toContactSms({ to, sentAt, expiresAt }: Row.SmsMessage, now: Date): ContactSms {
  if (sentAt) return { phone: to, status: 'sent', sentAt: sentAt.toISOString() };
  return { phone: to, status: expiresAt && now < expiresAt ? 'sending' : 'failed', sentAt: null };
}

export async function loadContactSms(
  { db, clock }: DataContext,
  smsId: string | null,
): Promise<ContactSms | null> {
  if (smsId === null) return null;
  const sms = await db.smsMessage.findUnique({ where: { id: smsId } });
  return sms && toContactSms(sms, clock.now());
}
