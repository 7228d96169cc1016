import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { TEST_LOGINS } from '../../test-logins/accounts';
import { COMPANIONS } from '../people';
import { reverseRoute, SAMPLE_ROUTES } from '../routes';
import type { Seeder } from '../seeder';
import { addTrips, type Trip } from '../trip-actions';

const { driver: arjun, verifiedRider: meera, rider: kabir } = TEST_LOGINS;
const { kavya, sana } = COMPANIONS;
const { hinjewadiToShivajinagar: commute, puneToMumbai } = SAMPLE_ROUTES;

/** Confirmed seats, a request that a test rider waits on, and one for the test driver to answer. */
export function addUpcomingTrips(seeder: Seeder): Promise<void> {
  return addTrips(seeder, [
    { departure: [1, '08:28'], route: commute, driver: arjun, riders: [meera, kavya] },
    {
      departure: [1, '18:15'],
      route: reverseRoute(commute),
      mode: 'approval',
      driver: sana,
      riders: [meera],
    },
    {
      departure: [3, '13:30'],
      route: puneToMumbai,
      mode: 'approval',
      driver: arjun,
      riders: [kavya, kabir],
      onBooked: acceptAllButFirstRequest,
    },
  ]);
}

async function acceptAllButFirstRequest(_seeder: Seeder, { driver, passengers }: Trip) {
  for (const { booking } of passengers.slice(1)) {
    await driver.callApi(bookingEndpoints.acceptRequest, { params: { id: booking.id } });
  }
}
