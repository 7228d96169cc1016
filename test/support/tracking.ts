import { getPointAtKm } from './rides';

/** Sends a ping at `km` along the route of `ride`, and resolves to the acknowledgement. */
export function sendPing(socket, ride, km, details = {}) {
  return socket.emitWithAck('ping:send', {
    rideId: ride.id,
    ...getPointAtKm(ride, km),
    ...details,
  });
}

export function receiveEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
