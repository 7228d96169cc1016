import { requireSuccess } from '../../support/api-client';
import { TEST_START_TIME } from '../../support/start-time';
import { seedAccounts, seedProfiles } from './accounts';
import { seedLiveTrip } from './live-trip';
import { seedPastTrips } from './past-trips';
import { seedPayments } from './payments';
import { createSeeder, getTimestamp, TODAY } from './seeder';
import { seedBookings, seedOffers } from './upcoming-trips';

/** Fills an empty backend, through its API, with all that the scenes show. */
export async function seedSceneData(backend, names) {
  const seeder = createSeeder(backend, names);
  await backend.setClock(TEST_START_TIME);
  const people = {
    driver: await seeder.createDriver({ name: names.driver }),
    rider: await seeder.createRider({ name: names.rider, gender: 'female' }),
    coRider: await seeder.createRider(),
    reviewer: await backend.createReviewer(),
  };

  const pastTrips = await seedPastTrips(seeder, people);
  await backend.setClock(getTimestamp(TODAY, '08:00'));
  const offers = await seedOffers(seeder, people);
  return {
    ...people,
    ...pastTrips,
    ...offers,
    ...(await seedBookings(seeder, people)),
    ...(await seedAccounts(seeder, people)),
    ...(await seedProfiles(seeder, people, offers.searchTime)),
    commute: seeder.commute,
    liveTrip: await seedLiveTrip(seeder),
    payment: await seedPayments(seeder),
    walletEntry: (await requireSuccess(people.rider.get('/me/wallet'))).items[0],
  };
}
