import { requireSuccess } from '../support/api-client';
import { startTestBackend, TEST_START_TIME } from '../support/backend';
import {
  bookSeats,
  completeRide,
  lockSeats,
  pickUpRider,
  postBookingAction,
  startRide,
} from '../support/bookings';
import { openChat } from '../support/chat';
import { createJpeg } from '../support/images';
import { receiveOtp, requestPhoneOtp } from '../support/otp';
import { rateUser } from '../support/ratings';
import { insertDispute, postSuspension } from '../support/review';
import { PLACES, publishRide, publishSeries, ROUTE_20_KM } from '../support/rides';
import { raiseSos } from '../support/safety';
import { sendPing } from '../support/tracking';
import { addVehicle, submitIdentity, uploadDocumentImage } from '../support/verification';
import { takeDatabaseSnapshot } from './database-snapshot';

const RIDER_SEGMENT = { seatNos: [1], fromKm: 3.3, toKm: 16.7 };
const CO_RIDER_SEGMENT = { seatNos: [2], fromKm: 1.4, toKm: 18.2 };

export const UNUSED_PHONE = '+919700000001';
export const SAVED_TRIP = { from: ROUTE_20_KM.origin, to: ROUTE_20_KM.destination };
export const COMMUTE = { ...SAVED_TRIP, time: '12:00', weekdays: [3] };

const getJanuaryTime = (day, time) => `2027-01-${day}T${time}+05:30`;

/** Starts a backend whose database holds something for every route to read or change. */
export async function createApiFixture() {
  const backend = await startTestBackend();
  await backend.setPaymentBehaviour({ outcome: 'pay', delayMs: 0 });
  await backend.setClock(getJanuaryTime(10, '08:00'));

  const users = await createUsers(backend);
  const fixture = {
    backend,
    users,
    completed: await createCompletedTrip(backend, users),
    started: await createStartedTrip(backend, users),
    upcoming: await createUpcomingTrips(users),
    records: await createAccountRecords(backend, users),
  };
  await backend.db.airReading.create({
    data: {
      station: 'Shivajinagar',
      lat: PLACES.pune.lat,
      lng: PLACES.pune.lng,
      aqi: 90,
      measuredAt: TEST_START_TIME,
      importedAt: TEST_START_TIME,
    },
  });
  await backend.runSweep();
  return { ...fixture, snapshot: await takeDatabaseSnapshot(backend.context) };
}

async function createUsers(backend) {
  const users = {
    driver: await backend.createDriver({ name: 'Arjun Deshmukh' }),
    rider: await backend.createUser({ name: 'Meera Iyengar' }),
    coRider: await backend.createUser({ name: 'Kabir Malhotra' }),
    stranger: await backend.createUser({ name: 'Tara Banerjee' }),
    reviewer: await backend.createReviewer({ name: 'Farah Qureshi' }),
    otherDriver: await backend.createDriver({ name: 'Vikram Chatterjee' }),
    waitingDriver: await backend.createDriver({ name: 'Imran Lokhandwala' }),
    otherRider: await backend.createUser({ name: 'Nisha Fernandes' }),
    suspendedUser: await backend.createUser({ name: 'Rohan Saxena' }),
  };
  for (const [role, user] of Object.entries(users)) {
    const emergencyName = `Contact of ${role}`;
    user.user = await requireSuccess(user.patch('/me', { emergencyName }));
  }
  await requireSuccess(users.stranger.put(`/me/blocks/${users.suspendedUser.id}`));
  await requireSuccess(postSuspension(users.reviewer, users.suspendedUser));
  return users;
}

async function createCompletedTrip(backend, { driver, rider, coRider, otherRider }) {
  const ride = await publishRide(driver, { departAt: getJanuaryTime(10, '09:00') });
  const booking = await bookSeats(rider, ride, RIDER_SEGMENT);
  const coRiderBooking = await bookSeats(coRider, ride, CO_RIDER_SEGMENT);
  const disputedBooking = await bookSeats(otherRider, ride, { seatNos: [3] });
  await completeRide(backend, driver, ride, [booking, coRiderBooking, disputedBooking]);
  for (const user of [rider, coRider]) {
    await rateUser(otherRider, ride, user, { comment: 'On time.' });
  }
  return { ride, booking, caseId: await insertDispute(backend, disputedBooking) };
}

/** The co-rider is aboard, and the rider is late enough at the pickup to be marked as a no-show. */
async function createStartedTrip(backend, { driver, rider, coRider, otherDriver }) {
  const departAt = getJanuaryTime(10, '11:30');
  const ride = await publishRide(driver, { departAt });
  const emptyRide = await publishRide(otherDriver, { departAt });
  const booking = await bookSeats(rider, ride, RIDER_SEGMENT);
  const coRiderBooking = await bookSeats(coRider, ride, CO_RIDER_SEGMENT);

  await backend.setClock(departAt);
  await startRide(otherDriver, emptyRide);
  await startRide(driver, ride);
  await pickUpRider(driver, coRiderBooking);
  const { socket, sendText } = await openChat(driver, ride);
  await sendPing(socket, ride, RIDER_SEGMENT.fromKm - 0.5);
  await sendText('I am at the pickup.');
  socket.close();

  await backend.setClock(TEST_START_TIME);
  const sos = await raiseSos(rider, ride, booking.pickup);
  await requireSuccess(rider.post(`/rides/${ride.id}/share`));
  const { share } = await requireSuccess(driver.post(`/rides/${ride.id}/share`));
  return { ride, emptyRide, booking, coRiderBooking, sos, shareToken: share.url.split('/').at(-1) };
}

async function createUpcomingTrips({ driver, rider, coRider, otherDriver, waitingDriver }) {
  const ride = await publishRide(driver, {
    departAt: getJanuaryTime(11, '10:00'),
    mode: 'approval',
  });
  const coRiderBooking = await bookSeats(coRider, ride, CO_RIDER_SEGMENT);
  await requireSuccess(postBookingAction(driver, coRiderBooking, 'accept'));
  const otherRide = await publishRide(otherDriver, { departAt: getJanuaryTime(13, '12:00') });
  return {
    ride,
    request: await bookSeats(rider, ride, RIDER_SEGMENT),
    emptyRide: await publishRide(driver, { departAt: getJanuaryTime(11, '18:00') }),
    seriesId: (await publishSeries(driver, { weekdays: [1] })).seriesId,
    dueRide: await publishRide(waitingDriver, { departAt: getJanuaryTime(10, '12:10') }),
    otherRide,
    lockId: (await lockSeats(rider, otherRide, RIDER_SEGMENT)).lockId,
  };
}

async function createAccountRecords(backend, { driver, rider }) {
  const createRecord = (path, body) => requireSuccess(rider.post(path, body));
  const jpeg = await createJpeg();
  const { photoUrl } = await requireSuccess(rider.uploadFile('/me/photo', jpeg, { method: 'PUT' }));
  const { id: document } = await submitIdentity(rider);
  const claims = { sub: 'new-user', email: 'new-user@example.com', name: 'Neha Joshi' };
  return {
    jpeg,
    document,
    documentImage: await backend.db.documentImage.findFirst({ where: { documentId: document.id } }),
    unsubmittedImageId: await uploadDocumentImage(rider),
    photoId: photoUrl.split('/').at(-1),
    spareVehicle: await addVehicle(driver),
    commute: await createRecord('/me/commutes', COMMUTE),
    rideAlert: await createRecord('/me/ride-alerts', {
      ...SAVED_TRIP,
      at: getJanuaryTime(14, '12:00'),
    }),
    savedPlace: await createRecord('/me/places', { kind: 'home', point: PLACES.marathahalli }),
    walletEntry: (await requireSuccess(rider.get('/me/wallet'))).items[0],
    idToken: await backend.standIns.issuer.issueIdToken(claims),
    phoneOtp: await requestPhoneOtp(backend, rider, UNUSED_PHONE),
    bankOtp: await receiveOtp(backend, driver.user.phone, () =>
      requireSuccess(driver.post('/me/bank-account/otp')),
    ),
  };
}
