import { FALLBACK_STATES, listStates, pressButtons } from './scene';

export function listTravelScenes({ rider, driver, newUser, liveTrip, ...data }) {
  const selectTrip = ({ ride }) => ({ params: { rideId: ride.id } });
  const liveScene = { screen: 'LiveTrip', ...selectTrip(liveTrip) };

  return [
    ...listStates(
      { name: 'live-rider', user: liveTrip.waiting.user, ...liveScene },
      {
        ...FALLBACK_STATES,
        aboard: { user: liveTrip.aboard.user },
        'no-show': { user: liveTrip.noShow.user },
        'active-sos': { user: liveTrip.sosSender.user },
        'not-started': { user: rider, ...selectTrip(data.confirmedTrip) },
        arrived: { user: rider, ...selectTrip(data.lastTrip) },
      },
    ),
    ...listStates(
      { name: 'live-driver', user: liveTrip.driver, ...liveScene },
      {
        pickup: pressButtons('liveTrip:pickup.actionLabel'),
        drop: pressButtons('liveTrip:drop.actionLabel'),
        'no-show': pressButtons('liveTrip:noShow.actionLabel'),
        denied: { location: 'denied' },
        'not-started': { user: driver, ...selectTrip(data.confirmedTrip) },
        completed: { user: driver, ...selectTrip(data.lastTrip) },
      },
    ),
    ...listStates(
      { name: 'sos', user: liveTrip.sosSender.user, screen: 'Sos' },
      { safe: pressButtons('safety:safe.button'), closed: { user: newUser } },
    ),
    ...listStates(
      { name: 'chat', user: rider, screen: 'Chat', ...selectTrip(data.confirmedTrip) },
      {
        ...FALLBACK_STATES,
        members: pressButtons('chat:members'),
        empty: { user: liveTrip.waiting.user, ...selectTrip(liveTrip) },
        'read-only': selectTrip(data.ratedTrip),
        'no-access': { user: newUser },
      },
    ),
  ];
}
