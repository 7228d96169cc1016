import type { RatingInput, RideRatings } from '@ekraah/core/api/ratings';
import { addToRatingTotals } from '@ekraah/core/ratings';
import { updateRows } from '../../lib/batch-update';
import {
  runTransaction,
  type Context,
  type DataContext,
  type Transaction,
} from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, createFieldError } from '../../lib/errors';
import { assertAccountActive, lockUsers, toPublicProfile } from '../users';
import { requireFinishedTrip } from './finished-trip';
import { recordRatingPrompt } from './prompts';

export async function getRideRatings(
  context: DataContext,
  userId: string,
  rideId: string,
): Promise<RideRatings> {
  const { driverId, coTravellers, ...totals } = await requireFinishedTrip(context, userId, rideId);
  const [ratings, blocks] = await Promise.all([
    context.db.rating.findMany({ where: { fromId: userId, rideId } }),
    context.db.block.findMany({
      where: { blockerId: userId, blockedId: { in: coTravellers.map(({ id }) => id) } },
    }),
  ]);
  return {
    ...totals,
    coTravellers: coTravellers.map((person) => {
      const rating = ratings.find(({ toId }) => toId === person.id);
      return {
        person: toPublicProfile(person),
        isDriver: person.id === driverId,
        isBlocked: blocks.some(({ blockedId }) => blockedId === person.id),
        rating: rating ? { stars: rating.stars, comment: rating.comment } : null,
      };
    }),
  };
}

/** A block does not prevent a rating, since it would then be a way to avoid a bad one. */
export async function rateCoTravellers(
  context: Context,
  author: Row.User,
  rideId: string,
  ratings: RatingInput[],
): Promise<RideRatings> {
  if (new Set(ratings.map(({ toId }) => toId)).size < ratings.length) {
    throw createFieldError('ratings', 'duplicate_items');
  }
  const { coTravellers } = await requireFinishedTrip(context, author.id, rideId);
  assertAccountActive(author);
  for (const { toId } of ratings) {
    if (coTravellers.some(({ id }) => id === toId)) continue;
    throw new ApiError('not_co_traveller', `User ${toId} did not travel with the caller`);
  }

  await runTransaction(context, async (transaction) => {
    await insertRatings(transaction, author.id, rideId, ratings);
    await recordRatingPrompt(transaction, author.id, rideId);
  });
  return getRideRatings(context, author.id, rideId);
}

async function insertRatings(
  transaction: Transaction,
  fromId: string,
  rideId: string,
  ratings: RatingInput[],
): Promise<void> {
  const { db, clock } = transaction;
  const ratedIds = ratings.map(({ toId }) => toId);
  const ratedUsers = await lockUsers(transaction, ratedIds);
  const newRatings = await db.rating.createManyAndReturn({
    data: ratings.map(({ toId, stars, comment }) => ({
      rideId,
      fromId,
      toId,
      stars,
      comment: comment === '' ? null : comment,
      at: clock.now(),
    })),
    skipDuplicates: true,
  });
  const updates = ratedUsers.map((user) => {
    const rating = newRatings.find(({ toId }) => toId === user.id);
    if (!rating) {
      throw new ApiError('already_rated', `User ${user.id} is already rated for ride ${rideId}`);
    }
    return { row: user, changes: addToRatingTotals(user, rating.stars) };
  });
  await updateRows(transaction, 'users', updates);
}
