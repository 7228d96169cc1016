import { payOutUsersNow } from '@ekraah/backend/features/payouts';
import { cancelUserTrips, refundDisputedBooking } from '@ekraah/backend/features/ride-lifecycle';
import { lockUser } from '@ekraah/backend/features/users';
import { runTransaction } from '@ekraah/backend/lib/context';

function openDispute({ backend }, { id, rideId, riderId, driverId }) {
  const { db, clock } = backend.context;
  return db.reviewCase.createMany({
    data: [
      { kind: 'dispute', userId: riderId, rideId, bookingId: id, driverId, openedAt: clock.now() },
    ],
    skipDuplicates: true,
  });
}

function refundDispute({ backend }, { id, bookingId, rideId }) {
  return runTransaction(backend.context, async (transaction) => {
    await refundDisputedBooking(transaction, { id: bookingId, rideId });
    await transaction.db.reviewCase.update({
      where: { id },
      data: { closedAt: transaction.clock.now() },
    });
  });
}

/** The money side of a deletion or a suspension. The account stays usable. */
function closeUserTrips({ backend, random }, booking) {
  const userId = random.pickItem([booking.riderId, booking.driverId]);
  const cancelledBy = random.pickItem(['user', 'support']);
  return runTransaction(backend.context, async (transaction) => {
    await lockUser(transaction, userId);
    await cancelUserTrips(transaction, userId, { cancelledBy });
    await payOutUsersNow(transaction, [userId]);
  });
}

export const SUPPORT_ACTIONS = [
  {
    name: 'open dispute',
    probability: 0.008,
    listTargets: ({ disputableBookings }) => disputableBookings,
    performAction: openDispute,
  },
  {
    name: 'refund dispute',
    probability: 0.05,
    listTargets: ({ openDisputes }) => openDisputes,
    performAction: refundDispute,
  },
  {
    name: "close a user's trips",
    probability: 0.002,
    listTargets: ({ bookings }) => bookings,
    performAction: closeUserTrips,
  },
];
