import type { TripShare } from '@ekraah/core/api/trip-sharing';
import { MEMBER_BOOKING_STATUSES } from '@ekraah/core/entities';
import { createTranslator } from '@ekraah/core/i18n';
import { runTransaction, type Context, type DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { getRide, requireRideMember } from '../rides';
import { queueSms } from '../sms';
import { lockUser } from '../users';
import { createTripLink, getTripLinkUrl } from './links';
import { describeCar, loadContactSms } from './serializers';

/** Each share sends an SMS, so stopping and sharing again is limited. */
const MAX_SHARES_PER_TRIP = 5;

const translate = createTranslator({
  en: { share: '{{name}} is sharing an Ekraah trip with you. Car: {{car}}. Follow it: {{url}}' },
  hi: { share: '{{name}} ने आपके साथ Ekraah यात्रा शेयर की है। कार: {{car}}। यहाँ देखें: {{url}}' },
});

export async function getShare(
  context: Context,
  userId: string,
  rideId: string,
): Promise<TripShare | null> {
  const { subject } = await requireOwnTrip(context, userId, rideId);
  const link = await context.db.tripLink.findFirst({ where: { ...subject, revokedAt: null } });
  return link && loadShare(context, link);
}

export function startShare(context: Context, userId: string, rideId: string): Promise<TripShare> {
  return runTransaction(context, async (transaction) => {
    const { db, config } = transaction;
    const user = await lockUser(transaction, userId);
    const { ride, subject, hasEnded } = await requireOwnTrip(transaction, userId, rideId);
    if (hasEnded) throw new ApiError('shared_trip_ended', `The trip on ride ${rideId} has ended`);

    const links = await db.tripLink.findMany({ where: subject });
    const activeLink = links.find((link) => link.revokedAt === null);
    if (activeLink) return loadShare(transaction, activeLink);
    if (links.length >= MAX_SHARES_PER_TRIP) {
      throw new ApiError('too_many_trip_shares', `The limit is ${MAX_SHARES_PER_TRIP} for a trip`);
    }
    if (user.emergencyPhone === null) {
      throw new ApiError('profile_incomplete', 'The profile has no emergency contact');
    }

    const link = await createTripLink(transaction, subject);
    const text = translate(user.language, 'share', {
      name: user.name,
      car: describeCar(await db.vehicle.findUniqueOrThrow({ where: { id: ride.vehicleId } })),
      url: getTripLinkUrl(config, link),
    });
    const smsId = await queueSms(transaction, { userId, to: user.emergencyPhone, text });
    await db.tripLink.update({ where: { id: link.id }, data: { smsId } });
    return loadShare(transaction, { ...link, smsId });
  });
}

export async function stopShare(context: Context, userId: string, rideId: string): Promise<void> {
  const { subject } = await requireOwnTrip(context, userId, rideId);
  await context.db.tripLink.updateMany({
    where: { ...subject, revokedAt: null },
    data: { revokedAt: context.clock.now() },
  });
}

/** Refuses anyone but a member. `subject` identifies the links that they have shared. */
async function requireOwnTrip(context: DataContext, userId: string, rideId: string) {
  const ride = await getRide(context, rideId);
  await requireRideMember(context, ride, userId);
  const booking = await context.db.booking.findFirst({
    where: { rideId, riderId: userId, status: { in: MEMBER_BOOKING_STATUSES } },
    orderBy: { id: 'desc' },
  });
  return {
    ride,
    subject: { rideId, userId, bookingId: booking?.id ?? null, sosEventId: null },
    hasEnded: (booking ?? ride).endedAt !== null,
  };
}

async function loadShare(context: DataContext, link: Row.TripLink): Promise<TripShare> {
  return {
    url: getTripLinkUrl(context.config, link),
    contactSms: await loadContactSms(context, link.smsId),
  };
}
