import { FALLBACK_STATES, listStates, pressButtons } from './scene';

export function listDriverScenes(data) {
  const { driver: user, seriesId, unbookedRide, pausedSeries, liveTrip } = data;
  const { departAt, durationMin } = unbookedRide;
  const published = { offer: unbookedRide, departAt, durationMin };
  const selectRide = (ride) => ({ params: { rideId: ride.id } });

  return [
    ...listStates(
      { name: 'offer-ride', user, screen: 'OfferRide' },
      {
        ...FALLBACK_STATES,
        errors: pressButtons('offerRide:submit.publish'),
        preferences: pressButtons('offerRide:preferences.edit'),
        repeating: {
          params: { returnOf: published },
          steps: [{ press: 'offerRide:schedule.repeat', role: 'radio' }],
        },
      },
    ),
    {
      name: 'ride-published',
      user,
      screen: 'RidePublished',
      params: { published, rideIds: [unbookedRide.id], isReturnTrip: false },
    },
    { name: 'edit-ride', user, screen: 'EditRide', ...selectRide(unbookedRide) },
    { name: 'edit-series', user, screen: 'EditSeries', params: { seriesId } },
    ...listStates(
      { name: 'series', user, screen: 'Series', params: { seriesId } },
      {
        ...FALLBACK_STATES,
        paused: { user: pausedSeries.driver, params: { seriesId: pausedSeries.seriesId } },
        end: pressButtons('series:end.action'),
      },
    ),
    ...listStates(
      { name: 'manage-ride', user, screen: 'ManageRide', ...selectRide(data.confirmedTrip.ride) },
      {
        ...FALLBACK_STATES,
        unbooked: selectRide(unbookedRide),
        requests: selectRide(data.requestedTrip.ride),
        started: { user: liveTrip.driver, ...selectRide(liveTrip.ride) },
        completed: selectRide(data.lastTrip.ride),
        cancelled: selectRide(data.driverCancelledTrip.ride),
        cancel: pressButtons('trips:actions.cancel'),
      },
    ),
  ];
}
