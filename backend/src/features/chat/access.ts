import type { Context } from '../../lib/context';
import { requireFound } from '../../lib/errors';
import { requireRideMember } from '../rides';

/** Refuses anyone but a member. The ride comes without its route, which can be large. */
export async function requireChatMember(context: Context, userId: string, rideId: string) {
  const ride = requireFound(
    await context.db.ride.findUnique({
      where: { id: rideId },
      select: {
        id: true,
        driverId: true,
        origin: true,
        destination: true,
        departAt: true,
        endedAt: true,
      },
    }),
    `Ride ${rideId}`,
  );
  return { ride, memberIds: await requireRideMember(context, ride, userId) };
}
