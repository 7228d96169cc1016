import { DAY_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { createCompletedRide, createStartedRide } from '@ekraah/test/booking-scenarios';
import {
  bookSeats,
  completeRide,
  dropRider,
  pickUpRider,
  postBookingAction,
} from '@ekraah/test/bookings';
import { getRatingTotals, rateUser, requestRating } from '@ekraah/test/ratings';
import { publishRide } from '@ekraah/test/rides';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();

const getPromptedRideId = async (user) => (await user.get('/me/rating-prompt')).body.rideId;

/** Asha overlaps Bina, and Bina overlaps Charu, but Asha has left before Charu joins. */
async function completeSharedRide() {
  const driver = await backend.createDriver();
  const ride = await publishRide(driver);
  const riders = [];
  const bookings = [];
  for (const [name, fromKm, toKm] of [
    ['Asha', 0, 8],
    ['Bina', 5, 15],
    ['Charu', 10, 18],
  ]) {
    riders.push(await backend.createUser({ name: `${name} Rao` }));
    bookings.push(await bookSeats(riders.at(-1), ride, { seatNos: [riders.length], fromKm, toKm }));
  }
  await completeRide(backend, driver, ride, bookings);
  return { driver, ride, riders };
}

describe('rating', () => {
  it('is offered for the driver and the riders whose parts overlapped', async () => {
    const { ride, riders } = await completeSharedRide();
    const { body } = await riders[0].get(`/rides/${ride.id}/ratings`);
    expect(body.coTravellers.map(({ person }) => person.name)).toEqual(['Arjun', 'Bina']);
  });

  it('is refused between riders who never shared the car', async () => {
    const { ride, riders } = await completeSharedRide();
    const { body } = await requestRating(riders[0], ride, riders[2]);
    expect(body.error.code).toBe('not_co_traveller');
  });

  it('is refused for oneself', async () => {
    const { driver, ride } = await createCompletedRide(backend);
    expect((await requestRating(driver, ride, driver)).status).toBe(403);
  });

  it('is refused to a rider who cancelled', async () => {
    const { driver, rider, ride, booking } = await createStartedRide(backend);
    await postBookingAction(rider, booking, 'cancel');
    expect((await requestRating(rider, ride, driver)).status).toBe(403);
  });

  it('is refused to a rider who is still aboard', async () => {
    const { driver, rider, ride, booking } = await createStartedRide(backend);
    await pickUpRider(driver, booking);
    expect((await requestRating(rider, ride, driver)).body.error.code).toBe('trip_not_finished');
  });

  it.each([0, 6, 4.5, null])('is refused with %s stars', async (stars) => {
    const { driver, rider, ride } = await createCompletedRide(backend);
    expect((await requestRating(rider, ride, driver, { stars })).status).toBe(422);
  });

  it('is not prevented by a block', async () => {
    const { driver, rider, ride } = await createCompletedRide(backend);
    await driver.put(`/me/blocks/${rider.id}`);
    expect((await requestRating(rider, ride, driver, { stars: 1 })).status).toBe(200);
  });

  it('counts each pair once when everyone rates twice at the same time', async () => {
    const { driver, ride, riders } = await completeSharedRide();
    const sendRatings = () =>
      riders.flatMap((rider, index) => [
        requestRating(rider, ride, driver, { stars: [5, 4, 2][index] }),
        requestRating(driver, ride, rider),
      ]);

    const responses = await Promise.all([...sendRatings(), ...sendRatings()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(6).fill(200),
      ...Array(6).fill(409),
    ]);
    expect(await getRatingTotals(driver)).toEqual({
      ratingAvg: expect.closeTo(11 / 3, 10),
      ratingCount: 3,
    });
  });

  it('gives each person of a batch their own stars', async () => {
    const { driver, ride, riders } = await completeSharedRide();
    await rateUser(riders[0], ride, riders[1], { stars: 5 });

    await driver.post(`/rides/${ride.id}/ratings`, {
      ratings: riders.map(({ id }, index) => ({ toId: id, stars: index + 1 })).reverse(),
    });

    expect(await Promise.all(riders.map(getRatingTotals))).toEqual([
      { ratingAvg: 1, ratingCount: 1 },
      { ratingAvg: 3.5, ratingCount: 2 },
      { ratingAvg: 3, ratingCount: 1 },
    ]);
  });

  it('stores none of a batch that repeats an earlier rating', async () => {
    const { driver, ride, riders } = await completeSharedRide();
    await rateUser(driver, ride, riders[2]);
    await driver.post(`/rides/${ride.id}/ratings`, {
      ratings: riders.map(({ id }) => ({ toId: id, stars: 1 })),
    });
    expect(await getRatingTotals(riders[0])).toEqual({ ratingAvg: 0, ratingCount: 0 });
  });
});

describe('received ratings', () => {
  async function createRatedDriver() {
    const { driver, ride, riders } = await completeSharedRide();
    const ratings = [{ stars: 5, comment: ' On time ' }, { stars: 5, comment: ' ' }, { stars: 2 }];
    for (const [index, rider] of riders.entries()) {
      await rateUser(rider, ride, driver, ratings[index]);
      await backend.advanceClock(1);
    }
    return driver;
  }

  it('are paged, newest first', async () => {
    const driver = await createRatedDriver();
    const { body: first } = await driver.get('/me/ratings', { limit: 2 });
    const { body: second } = await driver.get('/me/ratings', { cursor: first.nextCursor });
    expect([first, second].map(({ items }) => items.map(({ author }) => author.name))).toEqual([
      ['Charu', 'Bina'],
      ['Asha'],
    ]);
  });

  it('reach a stranger as a distribution and comments', async () => {
    const driver = await createRatedDriver();
    const stranger = await backend.createUser();
    expect((await stranger.get(`/users/${driver.id}/reputation`)).body).toMatchObject({
      person: { name: 'Arjun', ratingAvg: 4 },
      starCounts: [0, 1, 0, 0, 2],
      recentComments: [{ comment: 'On time', author: { name: 'Asha' } }],
    });
  });
});

describe('the prompt', () => {
  it('names the finished ride to its driver and its rider', async () => {
    const { driver, rider, ride } = await createCompletedRide(backend);
    expect(await Promise.all([driver, rider].map(getPromptedRideId))).toEqual([ride.id, ride.id]);
  });

  it('waits while the driver has another rider', async () => {
    const { driver, ride, booking } = await createStartedRide(backend);
    await bookSeats(await backend.createUser(), ride, { seatNos: [2], fromKm: 12 });
    await pickUpRider(driver, booking);
    await dropRider(driver, booking);
    expect(await getPromptedRideId(driver)).toBeNull();
  });

  it.each([
    ['a dismissal', ({ rider, ride }) => rider.delete(`/rides/${ride.id}/rating-prompt`)],
    ['a rating', ({ driver, rider, ride }) => rateUser(rider, ride, driver)],
    ['four days', () => backend.advanceClock(4 * DAY_MS)],
  ])('ends after %s', async (_name, endPrompt) => {
    const trip = await createCompletedRide(backend);
    await endPrompt(trip);
    expect(await getPromptedRideId(trip.rider)).toBeNull();
  });
});
