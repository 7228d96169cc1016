import { TEST_LOGINS } from '../../test-logins/accounts';
import { COMPANIONS } from '../people';
import { reverseRoute, SAMPLE_ROUTES } from '../routes';
import type { Seeder } from '../seeder';
import { addTrips, completeTrip, type TripPlan } from '../trip-actions';

const { driver: arjun, verifiedRider: meera, rider: kabir } = TEST_LOGINS;
const { devendra, kavya, sana } = COMPANIONS;
const { hinjewadiToShivajinagar: commute, puneToMumbai } = SAMPLE_ROUTES;

// In order of departure, so that each Monday's payout covers the week before it.
const PLANS: TripPlan[] = [
  { departure: [-16, '08:28'], route: commute, driver: arjun, riders: [meera, kavya] },
  { departure: [-13, '07:00'], route: puneToMumbai, driver: arjun, riders: [kabir, devendra] },
  { departure: [-10, '08:28'], route: commute, driver: arjun, riders: [meera, kabir] },
  { departure: [-6, '08:28'], route: commute, driver: arjun, riders: [meera, kavya, devendra] },
  { departure: [-5, '18:15'], route: reverseRoute(commute), driver: sana, riders: [meera, arjun] },
  { departure: [-3, '07:00'], route: puneToMumbai, driver: arjun, riders: [meera] },
  { departure: [-2, '08:28'], route: commute, driver: arjun, riders: [kabir, kavya, devendra] },
  { departure: [-1, '08:28'], route: commute, driver: arjun, riders: [meera, kabir] },
];

/** Completed trips, which also give the test logins payments, earnings, payouts and CO₂ savings. */
export function addPastTrips(seeder: Seeder): Promise<void> {
  return addTrips(
    seeder,
    PLANS.map((plan) => ({ ...plan, onBooked: completeTrip })),
  );
}
