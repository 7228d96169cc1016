import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { canRiderCancel } from '@ekraah/core/bookings';
import { APPROVAL_CUTOFF_MS, getClaimRange, listFreeSeatNos } from '@ekraah/core/matching';
import { getPointAtKm } from '../support/rides';

const MAX_SEATS_PER_LOCK = 2;

function isOpenForBooking(ride, now) {
  const cutoffMs = ride.mode === 'approval' ? APPROVAL_CUTOFF_MS : 0;
  const maxClaimCount = ride.seatsOffered + (ride.reuseSeats ? 1 : 0);
  return ride.departAt - now > cutoffMs && ride.seatClaims.length < maxClaimCount;
}

function lockRandomSeats({ random, users, callService }, ride) {
  const pickupKm = random.drawNumber(0, ride.distanceKm - 2);
  const dropKm = random.drawNumber(pickupKm + 1, ride.distanceKm);
  const range = getClaimRange(ride, { pickupKm, dropKm });
  const freeSeatNos = listFreeSeatNos(ride.seatsOffered, ride.seatClaims, range);
  const seatNos = Array.from({ length: random.drawBoolean(0.2) ? MAX_SEATS_PER_LOCK : 1 }, () =>
    freeSeatNos.length > 0 ? random.pickItem(freeSeatNos) : 1,
  );
  return callService(bookingEndpoints.lockSeats, random.pickItem(users).id, {
    body: {
      rideId: ride.id,
      seatNos: [...new Set(seatNos)],
      from: getPointAtKm(ride, pickupKm),
      to: getPointAtKm(ride, dropKm),
    },
  });
}

export const RIDER_ACTIONS = [
  {
    name: 'lock seats',
    probability: 0.6,
    listTargets: ({ rides, now }) => rides.filter((ride) => isOpenForBooking(ride, now)),
    performAction: lockRandomSeats,
  },
  {
    name: 'release lock',
    probability: 0.04,
    listTargets: ({ seatLocks }) => seatLocks,
    performAction: ({ callService }, { id, riderId }) =>
      callService(bookingEndpoints.releaseSeatLock, riderId, { id }),
  },
  {
    name: 'create booking',
    probability: 0.85,
    listTargets: ({ seatLocks }) => seatLocks,
    performAction: ({ callService }, { id, riderId }) =>
      callService(bookingEndpoints.createBooking, riderId, { body: { lockId: id } }),
  },
  {
    name: 'cancel booking',
    probability: 0.02,
    listTargets: ({ bookings }) => bookings.filter(({ status }) => canRiderCancel(status)),
    performAction: ({ callService }, { id, riderId }) =>
      callService(bookingEndpoints.cancelBooking, riderId, { id }),
  },
  {
    name: 'cancel during payment',
    probability: 0.2,
    listTargets: ({ bookings }) =>
      bookings.filter(
        ({ status, acceptedAt }) => status === 'created' || (status === 'requested' && acceptedAt),
      ),
    performAction: ({ callService }, { id, riderId }) =>
      callService(bookingEndpoints.cancelBooking, riderId, { id }),
  },
];
