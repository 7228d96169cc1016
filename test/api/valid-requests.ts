import { randomUUID } from 'node:crypto';
import { buildRideRequest, getPointAtKm, PLACES, ROUTE_20_KM } from '../support/rides';
import { VEHICLE_INPUT } from '../support/verification';
import { COMMUTE, SAVED_TRIP, UNUSED_PHONE } from './fixture';

const POSITION = { lat: PLACES.pune.lat, lng: PLACES.pune.lng };
const { from, to } = SAVED_TRIP;
const TRIP_QUERY = { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
const ROUTE = { ...ROUTE_20_KM, via: [{ lat: 27.47, lng: 70.21 }] };
const NOTE = { note: 'Checked the evidence.' };
const IFSC = 'HDFC0000007';

/**
 * For each route and socket event, a request that succeeds on the fixture. Besides `params`,
 * `query`, `body` and `file`, a request may have:
 * - `roles`: the users who stand in for `owner` (by default the rider) or for `driver`.
 * - `isOwnerOnly`: anyone may call the route, but this body names something of the owner's.
 */
export function buildValidRequests(fixture) {
  return {
    ...buildAccountRequests(fixture),
    ...buildPlaceRequests(fixture),
    ...buildOfferRequests(fixture),
    ...buildBookingRequests(fixture),
    ...buildTripRequests(fixture),
    ...buildReviewRequests(fixture),
  };
}

function buildRequestForId(id, request = {}) {
  return { params: { id }, ...request };
}

function buildAccountRequests({ users, records }) {
  const driverRoles = { owner: users.driver };
  return {
    'GET /health': {},
    'GET /support-contact': {},
    'POST /auth/google': { body: { idToken: records.idToken } },
    'POST /auth/sign-out': {},
    'POST /auth/otp': { body: { phone: UNUSED_PHONE } },
    'POST /auth/otp/verify': {
      body: { phone: UNUSED_PHONE, code: records.phoneOtp },
      isOwnerOnly: true,
    },
    'GET /me': {},
    'PATCH /me': { body: { language: 'hi' } },
    'PUT /me/photo': { file: records.jpeg },
    'DELETE /me/photo': {},
    'GET /photos/:id': buildRequestForId(records.photoId),
    'GET /me/eco-impact': {},
    'GET /me/notices': {},
    'POST /me/notices/read': { body: { ids: [randomUUID()] } },
    'GET /me/documents': {},
    'POST /me/documents': {
      body: { type: 'selfie', imageIds: [records.unsubmittedImageId] },
      isOwnerOnly: true,
    },
    'POST /document-images': { file: records.jpeg },
    'GET /document-images/:id': buildRequestForId(records.documentImage.id),
    'GET /me/vehicles': { roles: driverRoles },
    'POST /vehicles': { body: { ...VEHICLE_INPUT, plate: 'KA 02 CD 5678' } },
    'PATCH /vehicles/:id': buildRequestForId(records.spareVehicle.id, {
      body: { colour: 'Blue' },
      roles: driverRoles,
    }),
    'DELETE /vehicles/:id': buildRequestForId(records.spareVehicle.id, { roles: driverRoles }),
    'GET /me/wallet': {},
    'GET /me/wallet/summary': {},
    'GET /me/wallet/:id': buildRequestForId(records.walletEntry.id),
    'GET /banks': { query: { ifsc: IFSC } },
    'POST /me/bank-account/otp': { roles: driverRoles },
    'PUT /me/bank-account': {
      body: { holderName: 'Arjun', accountNumber: '123456789', ifsc: IFSC, code: records.bankOtp },
      roles: driverRoles,
      isOwnerOnly: true,
    },
    'GET /me/blocks': {},
    'PUT /me/blocks/:userId': { params: { userId: users.otherRider.id } },
    'DELETE /me/blocks/:userId': { params: { userId: users.otherRider.id } },
    'GET /me/deletion': {},
    'POST /me/deletion': { body: {}, roles: { owner: users.otherRider } },
    'DELETE /me/deletion': {},
    'GET /me/export': {},
  };
}

function buildPlaceRequests({ records: { savedPlace, commute, rideAlert } }) {
  const place = { kind: 'other', name: 'Gym', point: PLACES.wakad };
  return {
    'GET /air': { query: POSITION },
    'GET /map/metadata': {},
    'GET /map/tiles/:version/:z/:x/:y': { params: { version: '1', z: '10', x: '722', y: '458' } },
    'GET /places': { query: { q: 'Wakad', ...POSITION } },
    'GET /places/reverse': { query: POSITION },
    'GET /places/public-point': { query: POSITION },
    'GET /places/pickup-points': { query: POSITION },
    'POST /routes': { body: ROUTE },
    'GET /me/places': {},
    'POST /me/places': { body: place },
    'PATCH /me/places/:id': buildRequestForId(savedPlace.id, { body: place }),
    'DELETE /me/places/:id': buildRequestForId(savedPlace.id),
    'GET /me/commutes': {},
    'GET /me/commutes/next': {},
    'POST /me/commutes': { body: { ...COMMUTE, time: '18:00' } },
    'PUT /me/commutes/:id': buildRequestForId(commute.id, { body: COMMUTE }),
    'DELETE /me/commutes/:id': buildRequestForId(commute.id),
    'GET /me/ride-alerts': {},
    'POST /me/ride-alerts': { body: { ...SAVED_TRIP, at: '2027-01-15T12:00+05:30' } },
    'DELETE /me/ride-alerts/:id': buildRequestForId(rideAlert.id),
  };
}

function buildOfferRequests({ users: { driver }, upcoming: { ride, emptyRide, seriesId } }) {
  const roles = { owner: driver };
  const recurrence = { weekdays: [7], endDate: '2027-01-17' };
  return {
    'POST /rides': {
      body: buildRideRequest(driver, { ...ROUTE, recurrence }),
      roles,
      isOwnerOnly: true,
    },
    'PATCH /rides/:id': buildRequestForId(emptyRide.id, { body: ROUTE }),
    'PUT /rides/:id/seats-offered': buildRequestForId(ride.id, { body: { seatsOffered: 4 } }),
    'GET /rides/:id/roster': buildRequestForId(ride.id),
    'GET /rides/:id/cancellation': buildRequestForId(ride.id),
    'POST /rides/:id/cancel': buildRequestForId(ride.id, { body: {} }),
    'GET /me/requests': { roles },
    'GET /me/series': { roles },
    'GET /series/:id': buildRequestForId(seriesId, { roles }),
    'PATCH /series/:id': buildRequestForId(seriesId, { body: ROUTE, roles }),
    'POST /series/:id/skip': buildRequestForId(seriesId, { body: { date: '2027-01-18' }, roles }),
    'POST /series/:id/end': buildRequestForId(seriesId, { roles }),
  };
}

function buildBookingRequests({ completed, started, upcoming: { otherRide, lockId, request } }) {
  const query = { ...TRIP_QUERY, at: otherRide.departAt };
  return {
    'GET /rides/search': { query },
    'GET /rides/search/alternatives': { query },
    'GET /rides/:id': buildRequestForId(started.ride.id, { query: TRIP_QUERY }),
    'GET /me/trips': {},
    'POST /seats/lock': { body: { rideId: otherRide.id, seatNos: [2], from, to } },
    'DELETE /seats/lock/:id': buildRequestForId(lockId),
    'POST /bookings': { body: { lockId } },
    'GET /bookings/:id': buildRequestForId(started.booking.id),
    'POST /bookings/:id/accept': buildRequestForId(request.id),
    'POST /bookings/:id/decline': buildRequestForId(request.id, { body: {} }),
    'POST /bookings/:id/cancel': buildRequestForId(started.booking.id, { body: {} }),
    'POST /bookings/:id/pickup': buildRequestForId(started.booking.id, { body: {} }),
    'POST /bookings/:id/drop': buildRequestForId(started.coRiderBooking.id),
    'POST /bookings/:id/no-show': buildRequestForId(started.booking.id),
    'GET /bookings/:id/dispute': buildRequestForId(completed.booking.id),
    'POST /bookings/:id/dispute': buildRequestForId(completed.booking.id, {
      body: { reason: 'other', description: 'I was dropped early.' },
    }),
  };
}

function buildTripRequests({ users, completed, started, upcoming }) {
  const rideId = started.ride.id;
  return {
    'POST /rides/:id/start': buildRequestForId(upcoming.dueRide.id, {
      body: from,
      roles: { driver: users.waitingDriver },
    }),
    'POST /rides/:id/end': buildRequestForId(started.emptyRide.id, {
      roles: { driver: users.otherDriver },
    }),
    'GET /rides/:id/live': buildRequestForId(rideId),
    'GET /rides/:id/directions': buildRequestForId(rideId),
    'ping:send': { body: { rideId, ...getPointAtKm(started.ride, 4) } },
    'ride:join': { body: { rideId } },
    'chat:send': { body: { rideId, clientId: randomUUID(), text: 'Two minutes.' } },
    'GET /rides/:id/chat': buildRequestForId(rideId),
    'GET /rides/:id/messages': buildRequestForId(rideId),
    'POST /rides/:id/chat/read': buildRequestForId(rideId, { body: { sequence: 1 } }),
    'GET /me/unread-messages': {},
    'POST /sos': { body: { rideId, clientId: randomUUID(), ...POSITION } },
    'GET /me/sos': {},
    'POST /sos/:id/position': buildRequestForId(started.sos.id, { body: POSITION }),
    'POST /sos/:id/safe': buildRequestForId(started.sos.id),
    'GET /rides/:id/share': buildRequestForId(rideId),
    'POST /rides/:id/share': buildRequestForId(rideId),
    'DELETE /rides/:id/share': buildRequestForId(rideId),
    'GET /shared-trips/:token': { params: { token: started.shareToken } },
    'GET /rides/:id/ratings': buildRequestForId(completed.ride.id),
    'POST /rides/:id/ratings': buildRequestForId(completed.ride.id, {
      body: { ratings: [{ toId: users.otherRider.id, stars: 4 }] },
    }),
    'GET /me/rating-prompt': {},
    'DELETE /rides/:id/rating-prompt': buildRequestForId(completed.ride.id),
    'GET /me/ratings': {},
    'GET /users/:id/reputation': buildRequestForId(users.rider.id),
  };
}

function buildReviewRequests({ users, completed: { caseId }, started: { sos }, records }) {
  const { document, documentImage } = records;
  return {
    'GET /review/sign-in-settings': {},
    'GET /review/verifications': {},
    'GET /review/verifications/:userId': { params: { userId: users.rider.id } },
    'GET /review/document-images/:id': buildRequestForId(documentImage.id),
    'POST /review/documents/:id/decision': buildRequestForId(document.id, {
      body: { revision: document.revision, status: 'rejected', reason: 'The photo is blurred.' },
    }),
    'GET /review/incidents': {},
    'GET /review/incidents/:id': buildRequestForId(sos.id),
    'POST /review/incidents/:id/take': buildRequestForId(sos.id),
    'POST /review/incidents/:id/close': buildRequestForId(sos.id, { body: NOTE }),
    'GET /review/cases': {},
    'GET /review/cases/:id': buildRequestForId(caseId),
    'POST /review/cases/:id/decision': buildRequestForId(caseId, {
      body: { outcome: 'booking_refunded', ...NOTE },
    }),
    'GET /review/users': { query: { q: 'Meera' } },
    'GET /review/users/:id': buildRequestForId(users.driver.id),
    'POST /review/users/:id/suspend': buildRequestForId(users.driver.id, { body: NOTE }),
    'POST /review/users/:id/reinstate': buildRequestForId(users.suspendedUser.id),
    'GET /review/audit-log': {},
  };
}
