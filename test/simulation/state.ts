import { features } from '@ekraah/backend/features';
import { ACTIVE_RIDE_STATUSES, LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import { createDevUser } from '@ekraah/dev/api/dev-users';

const USER_COUNT = 400;
/** Drivers also ride, which exercises the lock order between two users. */
const DRIVER_COUNT = 120;
const RECENT_ENTRY_COUNT = 20;

const routesByEndpoint = new Map(
  features.flatMap((feature) => feature.routes ?? []).map((route) => [route.endpoint, route]),
);

/** Creates the users, and returns what every action needs apart from the current snapshot. */
export async function createSimulationState(backend, random) {
  const users = [];
  for (let index = 0; index < USER_COUNT; index++) {
    const { user, vehicleId } = await createDevUser(backend.context, {
      name: `User ${index}`,
      verified: index < DRIVER_COUNT ? 'driver' : 'none',
      seatCount: 7,
    });
    users.push({ id: user.id, vehicleId });
  }
  const userRows = new Map((await backend.context.db.user.findMany()).map((row) => [row.id, row]));

  /** Calls the service behind an endpoint, without HTTP and its rate limits. */
  function callService(endpoint, userId, { id, body = {} }) {
    const request = { user: userRows.get(userId), params: { id }, body, headers: {} };
    return routesByEndpoint.get(endpoint).handleRequest(backend.context, request);
  }

  return { backend, random, users, drivers: users.slice(0, DRIVER_COUNT), callService };
}

/** The rows from which one round of actions chooses its targets. */
export async function loadSnapshot({ db, clock }) {
  const [rides, recentEarnings, openDisputes] = await Promise.all([
    db.ride.findMany({
      where: { status: { in: ACTIVE_RIDE_STATUSES } },
      include: {
        bookings: { where: { status: { in: LIVE_BOOKING_STATUSES } } },
        seatLocks: { where: { status: 'active' } },
        seatClaims: true,
      },
    }),
    db.unpaidEarning.findMany({
      include: { booking: { include: { dispute: true } } },
      orderBy: { bookingId: 'desc' },
      take: RECENT_ENTRY_COUNT,
    }),
    db.reviewCase.findMany({ where: { kind: 'dispute', closedAt: null } }),
  ]);
  return {
    now: clock.now(),
    rides,
    seatLocks: rides.flatMap((ride) => ride.seatLocks),
    bookings: rides.flatMap((ride) => ride.bookings.map((booking) => ({ ...booking, ride }))),
    disputableBookings: recentEarnings
      .map(({ booking }) => booking)
      .filter((booking) => !booking.dispute),
    openDisputes,
  };
}
