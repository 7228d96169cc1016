import { ratingEndpoints } from '@ekraah/core/api/ratings';
import { MAX_STARS } from '@ekraah/core/ratings';
import { COMPANIONS, pickCyclically, TRAVELLERS } from '../people';
import type { SampleUser, Seeder } from '../seeder';
import { SUPPORT_PEOPLE } from '../support-people';

const STARS = [5, 5, 4, 5, 5, 5, 4];
const DRIVER_COMMENTS = [
  'On time, and a calm driver even in the evening traffic.',
  'Clean car, good AC and easy conversation. Would ride again.',
  undefined,
  'Messaged before arriving, and waited while I crossed the road.',
  'बहुत आरामदायक सफ़र रहा, समय पर पहुँचाया।',
  undefined,
  'Dropped me right at the gate. Far better than my usual bus.',
  undefined,
];
const RIDER_COMMENTS = [
  'Was already at the pickup point. Lovely company.',
  undefined,
  'Polite and punctual. Welcome any time.',
  'समय के पाबंद, साथ सफ़र अच्छा रहा।',
  'Kept us posted in the chat, so nobody had to wait.',
];

export async function addRatings(seeder: Seeder): Promise<void> {
  for (const [index, account] of TRAVELLERS.entries()) {
    await ratePastTrips(seeder, await seeder.signIn(account), index);
  }
  await addBackgroundRatings(seeder);
}

/** `offset` varies the stars and comments between users. */
async function ratePastTrips(seeder: Seeder, user: SampleUser, offset: number): Promise<void> {
  const rides = await seeder.context.db.ride.findMany({
    where: {
      status: 'completed',
      bookings: { some: { status: 'dropped', OR: [{ riderId: user.id }, { driverId: user.id }] } },
      ratings: { none: { fromId: user.id } },
    },
    orderBy: { departAt: 'asc' },
  });
  for (const [rideIndex, ride] of rides.entries()) {
    await seeder.setTime(ride.endedAt ?? ride.arriveAt);
    const params = { id: ride.id };
    const { coTravellers } = await user.callApi(ratingEndpoints.getRideRatings, { params });
    const ratings = coTravellers.map(({ person, isDriver }) => ({
      toId: person.id,
      stars: pickCyclically(STARS, rideIndex + offset),
      comment: pickCyclically(isDriver ? DRIVER_COMMENTS : RIDER_COMMENTS, rideIndex + offset),
    }));
    if (ratings.length > 0)
      await user.callApi(ratingEndpoints.rateCoTravellers, { params, body: { ratings } });
  }
}

/** Background drivers have totals but no past rides, so rows that add up to them are inserted. */
async function addBackgroundRatings(seeder: Seeder): Promise<void> {
  const { db } = seeder.context;
  const authorAccounts = [
    ...Object.values(COMPANIONS),
    SUPPORT_PEOPLE.pooja,
    SUPPORT_PEOPLE.sameer,
  ];
  const authors = await Promise.all(authorAccounts.map((account) => seeder.signIn(account)));
  const drivers = await db.user.findMany({
    where: { ratingCount: { gt: 0 }, ratingsReceived: { none: {} } },
    orderBy: { id: 'asc' },
  });
  const data = drivers.flatMap((driver, driverIndex) =>
    distributeStars(driver).map((stars, index) => ({
      fromId: pickCyclically(authors, driverIndex + index).id,
      toId: driver.id,
      stars,
      comment: stars === MAX_STARS ? pickCyclically(DRIVER_COMMENTS, driverIndex + index) : null,
      at: seeder.getRelativeTime(-2 - Math.floor(index / 2), '19:00'),
    })),
  );
  await db.rating.createMany({ data });
}

/** Integers whose running mean stays as close as it can to `ratingAvg`. */
function distributeStars({ ratingAvg, ratingCount }: { ratingAvg: number; ratingCount: number }) {
  return Array.from(
    { length: ratingCount },
    (_value, index) => Math.round((index + 1) * ratingAvg) - Math.round(index * ratingAvg),
  );
}
