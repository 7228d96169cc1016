import type { SosEvent, SosRequest } from '@ekraah/core/api/safety';
import { canRiderRaiseSos, isSosWindowOpen } from '@ekraah/core/safety';
import { latLngSchema } from '@ekraah/core/schema';
import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { getRide } from '../rides';
import { queueSms } from '../sms';
import { findLatestPing } from '../tracking';
import { createTripLink, describeCar, getTripLinkUrl } from '../trip-sharing';
import { lockUser } from '../users';
import { announceSosChange, ESCALATION_DELAY_MS } from './alerts';
import { loadSosEvent, toPositionColumns } from './serializers';
import { translateSms } from './sms-texts';

/** Presses within this time of an SMS to the contact do not send another. */
const CONTACT_ALERT_INTERVAL_MS = MINUTE_MS;

interface Sender {
  user: Row.User;
  ride: Row.Ride;
  /** Null for the driver. */
  booking: Row.Booking | null;
}

export async function raiseSos(
  context: Context,
  userId: string,
  request: SosRequest,
): Promise<SosEvent> {
  const { event, isRepeat } = await runTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const press = await transaction.db.sosPress.findUnique({
      where: { userId_clientId: { userId, clientId: request.clientId } },
      include: { event: true },
    });
    if (press) return { event: press.event, isRepeat: true };
    const sender = await requireSender(transaction, user, request.rideId);
    return { event: await recordPress(transaction, sender, request), isRepeat: false };
  });
  if (!isRepeat) await announceSosChange(context, event, 'raised');
  return loadSosEvent(context, event);
}

async function requireSender(
  transaction: Transaction,
  user: Row.User,
  rideId: string,
): Promise<Sender> {
  const ride = await getRide(transaction, rideId);
  if (ride.driverId === user.id) return { user, ride, booking: null };
  const bookings = await transaction.db.booking.findMany({
    where: { rideId, riderId: user.id },
    orderBy: { id: 'desc' },
  });
  const booking = bookings.find(canRiderRaiseSos);
  if (!booking) throw new ApiError('forbidden', `The caller does not travel on ride ${rideId}`);
  return { user, ride, booking };
}

async function recordPress(transaction: Transaction, sender: Sender, request: SosRequest) {
  const { db, clock } = transaction;
  const now = clock.now();
  if (!isSosWindowOpen(sender.ride, now)) {
    throw new ApiError(
      'sos_outside_window',
      'SOS is available from 30 minutes before departure until 24 hours after the ride ends',
    );
  }

  const { rideId, clientId } = request;
  const userId = sender.user.id;
  const event =
    (await db.sosEvent.findFirst({ where: { rideId, userId, status: 'open' } })) ??
    (await openIncident(transaction, sender));
  await db.sosPress.create({ data: { userId, clientId, eventId: event.id } });

  const { contactAlertedAt } = event;
  if (!contactAlertedAt || now >= addMilliseconds(contactAlertedAt, CONTACT_ALERT_INTERVAL_MS)) {
    await alertContact(transaction, sender, event.id);
  }

  const position = { lat: request.lat, lng: request.lng };
  const positionColumns = latLngSchema.isValidSync(position, { strict: true })
    ? toPositionColumns(position, now, 'sender')
    : await findFallbackPosition(transaction, sender, event);
  return db.sosEvent.update({
    where: { id: event.id },
    data: { ...positionColumns, lastPressedAt: now, safeAt: null },
  });
}

async function openIncident(transaction: Transaction, { user, ride, booking }: Sender) {
  const at = transaction.clock.now();
  const owner = { rideId: ride.id, userId: user.id };
  const event = await transaction.db.sosEvent.create({
    data: { ...owner, at, lastPressedAt: at, escalateAt: addMilliseconds(at, ESCALATION_DELAY_MS) },
  });
  const bookingId = booking?.id ?? null;
  await createTripLink(transaction, { ...owner, bookingId, sosEventId: event.id });
  return event;
}

/** The car's last ping during the sender's trip. A rider may not see where it went afterwards. */
async function findFallbackPosition(
  transaction: Transaction,
  { ride, booking }: Sender,
  { positionAt }: Row.SosEvent,
) {
  const endedAt = booking?.endedAt;
  if (endedAt && positionAt) return null;
  const car = await transaction.db.carPosition.findUnique({ where: { rideId: ride.id } });
  if (!car || (positionAt && positionAt > car.at)) return null;

  const ping =
    endedAt && car.at > endedAt
      ? await findLatestPing(transaction, ride.id, { lte: endedAt })
      : car;
  return ping && toPositionColumns(ping, ping.at, 'car');
}

async function alertContact(transaction: Transaction, { user, ride }: Sender, eventId: string) {
  if (user.emergencyPhone === null) return;
  const { db, config, clock } = transaction;
  const link = await db.tripLink.findUniqueOrThrow({ where: { sosEventId: eventId } });
  const text = translateSms(user.language, 'alert', {
    name: user.name,
    car: describeCar(await db.vehicle.findUniqueOrThrow({ where: { id: ride.vehicleId } })),
    url: getTripLinkUrl(config, link),
  });
  const smsId = await queueSms(transaction, { userId: user.id, to: user.emergencyPhone, text });
  await db.sosEvent.update({
    where: { id: eventId },
    data: { contactSmsId: smsId, contactAlertedAt: clock.now() },
  });
}
