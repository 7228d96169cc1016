import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { rideLifecycleEndpoints } from '@ekraah/core/api/ride-lifecycle';
import { trackingEvents } from '@ekraah/core/api/tracking';
import { decodePath, getPointAlongPath } from '@ekraah/core/geometry';
import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import { io } from 'socket.io-client';
import type { Seeder } from './seeder';
import type { Trip } from './trip-actions';

const PING_COUNT = 30;

/** Starts a ride on time, and pings along the first `fraction` of `polyline`. */
export async function driveCar(
  seeder: Seeder,
  { driver, ride }: Trip,
  { polyline = ride.polyline, fraction = 1 },
): Promise<void> {
  const path = decodePath(polyline);
  const departAt = new Date(ride.departAt);
  await seeder.setTime(departAt);
  await driver.callApi(rideLifecycleEndpoints.startRide, {
    params: { id: ride.id },
    body: getPointAlongPath(path, 0),
  });

  const socket = io(seeder.context.config.publicUrl, {
    transports: ['websocket'],
    auth: { token: driver.token },
    ackTimeout: MINUTE_MS,
  });
  try {
    for (let pingNo = 1; pingNo <= PING_COUNT; pingNo++) {
      const progress = (fraction * pingNo) / PING_COUNT;
      const measuredAt = addMilliseconds(departAt, progress * ride.durationMin * MINUTE_MS);
      await seeder.setTime(measuredAt);
      await socket.emitWithAck(trackingEvents.sendPing.name, {
        ...getPointAlongPath(path, progress * path.lengthKm),
        rideId: ride.id,
        measuredAt: measuredAt.toISOString(),
      });
    }
  } finally {
    socket.disconnect();
  }
}

export async function pickUpPassengers({ driver, passengers }: Trip): Promise<void> {
  for (const { booking } of passengers) {
    await driver.callApi(bookingEndpoints.pickUpRider, {
      params: { id: booking.id },
      body: { code: booking.boardingCode },
    });
  }
}
