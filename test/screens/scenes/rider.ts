import { getTimestamp, TODAY } from '../data/seeder';
import { FALLBACK_STATES, listStates, pressButtons } from './scene';

export function listSearchScenes(data) {
  const { rider: user, commute, searchTime } = data;
  const search = { ...commute, at: searchTime };
  const openPicker = { press: 'findRide:places.to' };
  const typePlace = (value) => ({ steps: [openPicker, { fill: 'places:search', value }] });
  const selectRide = (ride, trip = commute) => ({ params: { rideId: ride.id, ...trip } });

  return [
    ...listStates(
      { name: 'find-ride', user, screen: 'FindRide', params: search },
      {
        ...FALLBACK_STATES,
        blank: { params: undefined },
        'too-close': { params: { ...search, to: commute.from } },
        'no-matches': { params: { ...search, at: getTimestamp(TODAY, '16:30') } },
        map: pressButtons('findRide:results.showMap'),
        time: pressButtons('findRide:time.title'),
        tolerance: pressButtons('findRide:tolerance.title'),
        seats: pressButtons('findRide:seats.title'),
        points: pressButtons('findRide:points.title'),
        score: { steps: [{ pressText: 'findRide:card.match' }] },
      },
    ),
    ...listStates(
      { name: 'place-picker', user, screen: 'FindRide', steps: [openPicker] },
      {
        suggestions: typePlace('Mumbai'),
        'no-match': typePlace('Zzyzxq'),
        pin: { steps: [openPicker, { press: 'places:dropPin' }] },
        denied: { location: 'denied', steps: [openPicker, { press: 'places:useMyLocation' }] },
      },
    ),
    ...listStates(
      { name: 'ride-detail', user, screen: 'RideDetail', ...selectRide(data.openRide) },
      {
        ...FALLBACK_STATES,
        approval: selectRide(data.approvalRide),
        stops: pressButtons('rideDetail:pickup.change'),
        person: pressButtons('rideDetail:people.rideCount_other'),
        booked: selectRide(data.confirmedTrip.ride),
        full: selectRide(data.fullRide),
        'off-route': selectRide(data.openRide, { from: commute.to, to: commute.from }),
        'own-ride': { user: data.driver },
        'verified-only': { user: data.newUser, ...selectRide(data.verifiedOnlyRide) },
        unavailable: selectRide({ id: user.id }),
      },
    ),
  ];
}

export function listBookingScenes(data) {
  const { payment, liveTrip, lastTrip, requestedTrip } = data;
  const selectBooking = ({ user = data.rider, booking }) => ({
    user,
    params: { bookingId: booking.id },
  });
  const payFor = ({ user, booking }, outcomeKey) => ({
    user,
    responses: { 'POST /bookings': booking },
    steps: [{ press: 'booking:payment.pay' }, { waitFor: outcomeKey }],
  });
  const expiredLock = { ...payment.params.lock, expiresAt: getTimestamp(TODAY, '08:00') };

  return [
    ...listStates(
      { name: 'payment', user: payment.user, screen: 'Payment', params: payment.params },
      {
        ...FALLBACK_STATES,
        pending: payFor(payment.pending, 'booking:statuses.created.title'),
        failed: payFor(payment.failed, 'booking:endReasons.payment_failed.title'),
        expired: { params: { ...payment.params, lock: expiredLock } },
      },
    ),
    ...listStates(
      { name: 'booking', screen: 'BookingDetail', ...selectBooking(data.confirmedTrip) },
      {
        ...FALLBACK_STATES,
        created: selectBooking(payment.pending),
        'payment-failed': selectBooking(payment.failed),
        requested: selectBooking(requestedTrip),
        declined: selectBooking(data.declinedTrip),
        cancelled: selectBooking(data.cancelledTrip),
        'ride-cancelled': selectBooking(data.driverCancelledTrip),
        aboard: selectBooking(liveTrip.aboard),
        'no-show': selectBooking(liveTrip.noShow),
        completed: selectBooking(lastTrip),
        disputed: selectBooking({ user: data.coRider, booking: lastTrip.coRiderBooking }),
        cancel: pressButtons('booking:cancel.open'),
        withdraw: { ...selectBooking(requestedTrip), ...pressButtons('booking:withdraw.open') },
        share: pressButtons('safety:share.title'),
        shared: { ...selectBooking(liveTrip.aboard), ...pressButtons('safety:share.shared') },
        rate: { ...selectBooking(lastTrip), ...pressButtons('ratings:sheet.title') },
        'report-errors': {
          ...selectBooking(lastTrip),
          ...pressButtons('booking:dispute.title', 'booking:dispute.send'),
        },
      },
    ),
  ];
}
