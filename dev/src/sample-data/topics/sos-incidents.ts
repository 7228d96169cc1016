import { randomUUID } from 'node:crypto';
import { reviewEndpoints } from '@ekraah/core/api/review';
import { safetyEndpoints } from '@ekraah/core/api/safety';
import { addMilliseconds, MINUTE_MS, toIndiaDate, toIndiaTimeOfDay } from '@ekraah/core/time';
import { driveCar, pickUpPassengers } from '../driving';
import { SAMPLE_ROUTES } from '../routes';
import type { Seeder } from '../seeder';
import { SUPPORT_PEOPLE } from '../support-people';
import { addTrips, completeTrip, type Trip } from '../trip-actions';

/** Longer than half of the drive at any hour. */
const OPEN_RIDE_AGE_MS = 40 * MINUTE_MS;

const { reviewer, vivek, pooja } = SUPPORT_PEOPLE;

/** One handled incident, and an open one that a colleague has taken, so that no alarm sounds. */
export async function addSosIncidents(seeder: Seeder): Promise<void> {
  const { id: userId } = await seeder.signIn(pooja);
  if ((await seeder.context.db.sosEvent.count({ where: { userId } })) > 0) return;

  const trip = { route: SAMPLE_ROUTES.hinjewadiToShivajinagar, driver: vivek, riders: [pooja] };
  const departAt = addMilliseconds(seeder.startTime, -OPEN_RIDE_AGE_MS);
  const dayOffset = toIndiaDate(departAt) === toIndiaDate(seeder.startTime) ? 0 : -1;
  await addTrips(seeder, [
    { ...trip, departure: [-5, '20:30'], onBooked: addHandledIncident },
    { ...trip, departure: [dayOffset, toIndiaTimeOfDay(departAt)], onBooked: addOpenIncident },
  ]);
}

async function addHandledIncident(seeder: Seeder, trip: Trip) {
  await completeTrip(seeder, trip);
  const { id } = await addTakenIncident(seeder, trip);
  const colleague = await seeder.signIn(reviewer);
  await colleague.callApi(reviewEndpoints.closeIncident, {
    params: { id },
    body: { note: 'Called Pooja. She is at home, and the button was pressed inside her bag.' },
  });
}

async function addOpenIncident(seeder: Seeder, trip: Trip) {
  await driveCar(seeder, trip, { fraction: 0.5 });
  await pickUpPassengers(trip);
  await addTakenIncident(seeder, trip);
}

async function addTakenIncident(seeder: Seeder, { ride }: Trip) {
  const sender = await seeder.signIn(pooja);
  const colleague = await seeder.signIn(reviewer);
  const { id } = await sender.callApi(safetyEndpoints.raiseSos, {
    body: { rideId: ride.id, clientId: randomUUID() },
  });
  return colleague.callApi(reviewEndpoints.takeIncident, { params: { id } });
}
