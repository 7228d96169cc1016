import { rideEndpoints } from '@ekraah/core/api/rides';
import { addMilliseconds, HOUR_MS, MINUTE_MS, toIndiaDate } from '@ekraah/core/time';
import { buildDriverAccount, pickCyclically } from '../people';
import type { Seeder } from '../seeder';
import { listDriverSchedules, type DriverSchedule } from '../timetable';
import { buildOffer, ignoreRefusal } from '../trip-actions';

// A rider who leaves now joins a car that set off earlier, so the timetable begins in the past.
const LOOKBACK_MS = 110 * MINUTE_MS;
const CONCURRENCY = 3;
const PRICE_FACTORS = [1, 0.9, 1.15, 0.8, 1.05];
const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Rides at all hours on each sample route. A later run extends them. */
export async function addSearchableRides(seeder: Seeder): Promise<void> {
  const earliestDeparture = addMilliseconds(seeder.startTime, -LOOKBACK_MS);
  await seeder.setTime(addMilliseconds(earliestDeparture, -HOUR_MS));
  const schedules = listDriverSchedules(earliestDeparture).entries();

  // The workers share one iterator, so each schedule is taken once.
  const runWorker = async () => {
    for (const [index, schedule] of schedules) await publishSchedule(seeder, schedule, index);
  };
  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
}

async function publishSchedule(seeder: Seeder, schedule: DriverSchedule, driverIndex: number) {
  const { route, mode, dailyDepartures } = schedule;
  const driver = await seeder.signIn(buildDriverAccount(driverIndex, route.platePrefix));
  const offer = await buildOffer(seeder, driver, route);
  const priceFactor = pickCyclically(PRICE_FACTORS, driverIndex);
  const publishedRides = await seeder.context.db.ride.findMany({
    where: { driverId: driver.id },
    select: { departAt: true },
  });
  const publishedTimes = new Set(publishedRides.map((ride) => ride.departAt.getTime()));

  for (const departures of dailyDepartures) {
    const [first, ...others] = departures.filter((time) => !publishedTimes.has(time.getTime()));
    if (!first) continue;
    const last = others.at(-1);
    const body = {
      ...offer,
      mode,
      pricePerSeatInr: Math.round(offer.pricePerSeatInr * priceFactor),
      departAt: first.toISOString(),
      recurrence: last && { weekdays: ALL_WEEKDAYS, endDate: toIndiaDate(last) },
    };
    await ignoreRefusal(driver.callApi(rideEndpoints.publishRide, { body }));
  }
}
