import { OVERDUE_DELAY_MS, STRIKES_FOR_REVIEW } from '@ekraah/core/lifecycle';
import { requireSuccess } from './api-client';
import { bookSeats } from './bookings';
import { publishRide } from './rides';

/** Inserts an open case, and returns its id. */
export async function insertCase(backend, fields) {
  const data = { openedAt: await backend.getTime(), ...fields };
  return (await backend.db.reviewCase.create({ data })).id;
}

export async function insertDispute(backend, { id, rideId, riderId }) {
  const { driverId } = await backend.db.booking.findUniqueOrThrow({ where: { id } });
  return insertCase(backend, { kind: 'dispute', userId: riderId, rideId, bookingId: id, driverId });
}

/** Advances the clock until a started ride is overdue, and returns the id of its case. */
export async function makeRideOverdue(backend, ride) {
  await backend.setClock(new Date(Date.parse(ride.arriveAt) + OVERDUE_DELAY_MS));
  const where = { kind: 'overdue_ride', rideId: ride.id };
  return (await backend.db.reviewCase.findFirstOrThrow({ where })).id;
}

/** Cancels booked rides until `driver` goes to review, and returns the id of the case. */
export async function addThreeStrikes(backend, driver, firstRider?) {
  for (let index = 0; index < STRIKES_FOR_REVIEW; index++) {
    const ride = await publishRide(driver);
    await bookSeats(index === 0 && firstRider ? firstRider : await backend.createUser(), ride);
    await requireSuccess(driver.post(`/rides/${ride.id}/cancel`));
  }
  return (await backend.db.reviewCase.findFirstOrThrow({ where: { userId: driver.id } })).id;
}

export function getCase(reviewer, caseId) {
  return requireSuccess(reviewer.get(`/review/cases/${caseId}`));
}

/** Returns the response. */
export function postCaseDecision(reviewer, caseId, outcome, note = 'Checked the evidence.') {
  return reviewer.post(`/review/cases/${caseId}/decision`, { outcome, note });
}

/** Returns the response. */
export function postSuspension(reviewer, user, note = 'Repeated complaints.') {
  return reviewer.post(`/review/users/${user.id}/suspend`, { note });
}

/** The audit entries about `user`, oldest first. */
export async function listAuditEntries(reviewer, user, query = {}) {
  const { items } = await requireSuccess(
    reviewer.get('/review/audit-log', { userId: user.id, ...query }),
  );
  return items.reverse();
}
