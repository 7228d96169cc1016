import type { SharedTrip } from '@ekraah/core/api/trip-sharing';
import { getFirstName } from '@ekraah/core/entities';
import { decodePath } from '@ekraah/core/geometry';
import { OVERDUE_DELAY_MS } from '@ekraah/core/lifecycle';
import { getSosState } from '@ekraah/core/safety';
import { addMilliseconds, HOUR_MS } from '@ekraah/core/time';
import { estimateArrival } from '@ekraah/core/tracking';
import type { Context } from '../../lib/context';
import { hashToken } from '../../lib/crypto';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { findLatestPing, toCarPosition } from '../tracking';
import { toSosPosition } from './serializers';
import { getDriverLeg, getRiderLeg, type TripLeg } from './trip-leg';

/** A link outlasts its trip or incident by this long, so that the contact can see how it ended. */
const EXPIRY_DELAY_MS = HOUR_MS;

export async function getSharedTrip(context: Context, token: string): Promise<SharedTrip> {
  const trip = await findSharedTrip(context, token);
  if (!trip) throw new ApiError('not_found', 'The trip link is unknown, revoked or expired');
  return trip;
}

export async function findSharedTrip(context: Context, token: string): Promise<SharedTrip | null> {
  const { db, clock } = context;
  const link = await db.tripLink.findUnique({
    where: { tokenHash: hashToken(token), revokedAt: null },
    include: {
      user: { select: { name: true } },
      sosEvent: true,
      ride: { include: { driver: { select: { name: true } }, vehicle: true, carPosition: true } },
    },
  });
  if (!link) return null;

  const { ride, rideId, userId, bookingId } = link;
  const leg = bookingId
    ? getRiderLeg(ride, await db.booking.findUniqueOrThrow({ where: { id: bookingId } }))
    : getDriverLeg(ride);
  const openIncident = await db.sosEvent.findFirst({ where: { rideId, userId, status: 'open' } });
  const now = clock.now();
  // An open incident keeps alive every link that had not expired when it was raised.
  const expiresAt = link.sosEvent ? getSosLinkExpiry(link.sosEvent) : getShareExpiry(ride, leg);
  if (expiresAt && (openIncident?.at ?? now) >= expiresAt) return null;

  const incident = openIncident ?? link.sosEvent;
  const car = await findVisibleCar(context, ride, leg, incident);
  const { make, model, colour, plate } = ride.vehicle;
  return {
    ...leg,
    name: getFirstName(link.user.name),
    driverName: getFirstName(ride.driver.name),
    vehicle: { make, model, colour, plate },
    polyline: ride.polyline,
    distanceKm: ride.distanceKm,
    startAt: leg.startAt.toISOString(),
    endedAt: leg.endedAt?.toISOString() ?? null,
    etaAt: leg.endedAt ? null : estimateLegEnd(ride, ride.carPosition, leg, now).toISOString(),
    carPosition: car && toCarPosition(car),
    sos: incident && toSharedSos(incident),
  };
}

/** After the leg, an open incident shows where it ended, unless the sender's position is newer. */
async function findVisibleCar(
  context: Context,
  ride: Row.Ride & { carPosition: Row.CarPosition | null },
  { endedAt, toKm }: TripLeg,
  incident: Row.SosEvent | null,
) {
  if (incident?.status === 'handled') return null;
  if (!endedAt) return ride.carPosition;
  if (!incident) return null;
  const timeRange = { gt: incident.positionAt ?? undefined, lt: endedAt };
  const ping = await findLatestPing(context, ride.id, timeRange);
  return ping && { ...ping, progressKm: toKm };
}

function getSosLinkExpiry({ closedAt }: Row.SosEvent): Date | null {
  return closedAt && addMilliseconds(closedAt, EXPIRY_DELAY_MS);
}

function getShareExpiry(ride: Row.Ride, { endedAt }: TripLeg): Date {
  return endedAt
    ? addMilliseconds(endedAt, EXPIRY_DELAY_MS)
    : addMilliseconds(ride.arriveAt, OVERDUE_DELAY_MS);
}

function estimateLegEnd(ride: Row.Ride, car: Row.CarPosition | null, leg: TripLeg, now: Date) {
  const route = { ...ride, path: decodePath(ride.polyline) };
  return estimateArrival(route, car, leg.toKm, car?.at ?? now).at;
}

function toSharedSos(incident: Row.SosEvent): SharedTrip['sos'] {
  return {
    state: getSosState(incident),
    at: incident.at.toISOString(),
    takenAt: incident.takenAt?.toISOString() ?? null,
    position: incident.status === 'open' ? toSosPosition(incident) : null,
  };
}
