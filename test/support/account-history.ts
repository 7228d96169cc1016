import { HOUR_MS } from '@ekraah/core/time';
import { requireSuccess } from './api-client';
import {
  bookSeats,
  dropRider,
  lockSeats,
  pickUpRider,
  postBookingAction,
  startRide,
} from './bookings';
import { openChat } from './chat';
import { createJpeg } from './images';
import { requestPhoneOtp } from './otp';
import { rateUser } from './ratings';
import { buildRideRequest, publishRide, publishSeries, ROUTE_20_KM } from './rides';
import { raiseSos } from './safety';
import { sendPing } from './tracking';
import { addVehicle, submitDocument } from './verification';

// Every text that the subject types, or that others write about them, holds "Zubeida" or "Tarapor".
const SUBJECT_NAME = 'Zubeida Taraporvala';
const HOME = { lat: 26.31417, lng: 70.71828, label: 'Tarapor Villa' };
const OFFICE = { lat: 26.46183, lng: 70.73205, label: 'Tarapor Works' };
const SCHOOL = { lat: 26.38629, lng: 70.72361, label: 'Tarapor School' };
const OWN_ROUTE = { origin: HOME, via: [SCHOOL], destination: OFFICE };

/**
 * Creates a `subject` who has used every feature, as a driver of `rider` and as a rider of `driver`.
 * `personalValues` lists the strings that would identify the subject or their places.
 */
export async function createAccountHistory(backend) {
  const subject = await backend.createDriver({ name: SUBJECT_NAME, gender: 'female' });
  const rider = await backend.createUser();
  const driver = await backend.createDriver();
  const reviewer = await backend.createReviewer();
  await fillProfile(backend, subject);

  const drivenTrip = await completeEventfulTrip(backend, reviewer, {
    driver: subject,
    rider,
    route: OWN_ROUTE,
  });
  const riddenTrip = await completeEventfulTrip(backend, reviewer, {
    driver,
    rider: subject,
    route: ROUTE_20_KM,
    segment: { fromKm: 3.137, toKm: 12.719 },
  });
  const declinedBooking = await addFutureTrips(backend, { subject, rider, driver });
  await requireSuccess(subject.put(`/me/blocks/${reviewer.id}`));
  await requireSuccess(reviewer.put(`/me/blocks/${subject.id}`));

  const { phone, email, emergencyPhone, photoUrl } = await requireSuccess(subject.get('/me'));
  const vehicles = await backend.db.vehicle.findMany({ where: { ownerId: subject.id } });
  const { pickup, drop, pickupKm } = riddenTrip.booking;
  const personalValues = [
    ...['Zubeida', 'Tarapor', phone.slice(3), emergencyPhone.slice(3)],
    ...[email.split('@')[0], photoUrl.split('/').at(-1), ...vehicles.map(({ plate }) => plate)],
    ...[HOME, OFFICE, SCHOOL, pickup, drop].map(({ lat }) => String(lat)),
    ...[JSON.stringify(drivenTrip.ride.polyline), `:${pickupKm}`],
  ];
  return {
    subject,
    rider,
    driver,
    reviewer,
    drivenTrip,
    riddenTrip,
    declinedBooking,
    personalValues,
  };
}

async function fillProfile(backend, subject) {
  const contact = { emergencyName: 'Hormuz Taraporvala', emergencyPhone: '+919731415926' };
  await requireSuccess(subject.patch('/me', contact));
  await requireSuccess(subject.uploadFile('/me/photo', await createJpeg(), { method: 'PUT' }));
  await requestPhoneOtp(backend, subject, `+9199${subject.user.phone.slice(5)}`);
  const vehicle = await addVehicle(subject, { model: 'Tarapor Special', plate: 'GA 07 ZT 4242' });
  await submitDocument(subject, 'rc', vehicle.id);
  await requireSuccess(subject.post('/me/places', { kind: 'home', point: HOME }));
  await requireSuccess(
    subject.post('/me/commutes', { from: HOME, to: OFFICE, time: '09:00', weekdays: [1] }),
  );
}

/** Both people chat, share the trip, raise an SOS and rate each other, and the rider disputes it. */
async function completeEventfulTrip(backend, reviewer, { driver, rider, route, segment = {} }) {
  const ride = await publishRide(driver, { ...route, departAt: await getLaterTime(backend, 3) });
  const booking = await bookSeats(rider, ride, segment);
  await backend.setClock(ride.departAt);
  await startRide(driver, ride);
  await pickUpRider(driver, booking);

  const note = 'Spoke to Zubeida';
  for (const user of [driver, rider]) {
    const { socket, sendText } = await openChat(user, ride);
    await sendText(`This is ${user.user.name}`);
    if (user === driver) await sendPing(socket, ride, 0);
    socket.close();
    await requireSuccess(user.post(`/rides/${ride.id}/chat/read`, { sequence: 1 }));
    await requireSuccess(user.post(`/rides/${ride.id}/share`));
    const incident = await raiseSos(
      user,
      ride,
      user.user.name === SUBJECT_NAME ? HOME : ROUTE_20_KM.origin,
    );
    await requireSuccess(reviewer.post(`/review/incidents/${incident.id}/take`));
    await requireSuccess(reviewer.post(`/review/incidents/${incident.id}/close`, { note }));
  }

  await dropRider(driver, booking);
  await rateUser(rider, ride, driver, { stars: 4, comment: 'A trip with Zubeida' });
  await rateUser(driver, ride, rider, { stars: 3, comment: 'A trip with Zubeida' });
  await requireSuccess(
    rider.post(`/bookings/${booking.id}/dispute`, { reason: 'other', description: 'Ask Zubeida' }),
  );
  const dispute = await backend.db.reviewCase.findUnique({ where: { bookingId: booking.id } });
  await requireSuccess(
    reviewer.post(`/review/cases/${dispute.id}/decision`, { outcome: 'dismissed', note }),
  );
  return { ride, booking, dispute };
}

/** A series, a booked ride, an unspent seat lock and a declined request, which is returned. */
async function addFutureTrips(backend, { subject, rider, driver }) {
  const { rides } = await publishSeries(subject, {
    ...OWN_ROUTE,
    departAt: await getLaterTime(backend, 48),
  });
  await bookSeats(rider, rides[0]);

  const request = buildRideRequest(subject, {
    ...OWN_ROUTE,
    mode: 'approval',
    departAt: await getLaterTime(backend, 6),
  });
  const published = await requireSuccess(
    subject.post('/rides', request, { 'Idempotency-Key': 'tarapor-offer-1' }),
  );
  const booking = await bookSeats(rider, published.rides[0]);
  await requireSuccess(
    postBookingAction(subject, booking, 'decline', { reason: 'Sorry, Zubeida' }),
  );

  const otherRide = await publishRide(driver, { departAt: await getLaterTime(backend, 12) });
  await lockSeats(subject, otherRide, { fromKm: 3.137 });
  return booking;
}

async function getLaterTime(backend, hourCount) {
  return new Date((await backend.getTime()).getTime() + hourCount * HOUR_MS).toISOString();
}
