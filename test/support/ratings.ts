import { requireSuccess } from './api-client';

/** Sends one rating, of five stars by default, and returns the response. */
export function requestRating(author, ride, ratedUser, overrides = {}) {
  return author.post(`/rides/${ride.id}/ratings`, {
    ratings: [{ toId: ratedUser.id, stars: 5, ...overrides }],
  });
}

export function rateUser(author, ride, ratedUser, overrides = {}) {
  return requireSuccess(requestRating(author, ride, ratedUser, overrides));
}

export async function getRatingTotals(user) {
  const { ratingAvg, ratingCount } = await requireSuccess(user.get('/me'));
  return { ratingAvg, ratingCount };
}
