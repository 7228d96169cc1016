import { publicProfileSchema } from '../entities';
import { MAX_STARS } from '../ratings';
import {
  array,
  boolean,
  createOptionalTextSchema,
  createPageSchema,
  idSchema,
  number,
  object,
  pageQuerySchema,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';

export const MAX_COMMENT_LENGTH = 500;
const MAX_RATINGS_PER_REQUEST = 50;

const starsSchema = number().integer().min(1).max(MAX_STARS);

export const ratingInputSchema = object({
  toId: idSchema.required(),
  stars: starsSchema.required(),
  comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
});
export type RatingInput = InferType<typeof ratingInputSchema>;

const givenRatingSchema = object({
  stars: starsSchema.required(),
  comment: string().nullable().defined(),
});

const receivedRatingSchema = givenRatingSchema.shape({
  id: idSchema.required(),
  /** Null once the author's account is purged. */
  author: publicProfileSchema.pick(['name', 'photoUrl']).nullable().defined(),
  at: timestampSchema.required(),
});
export type ReceivedRating = InferType<typeof receivedRatingSchema>;

const coTravellerSchema = object({
  person: publicProfileSchema,
  isDriver: boolean().required(),
  isBlocked: boolean().required(),
  /** The caller's rating of this person for the ride. */
  rating: givenRatingSchema.nullable().defined(),
});
export type CoTraveller = InferType<typeof coTravellerSchema>;

const rideRatingsSchema = object({
  /** The caller's own part of the ride. */
  distanceKm: number().required(),
  co2SavedKg: number().required(),
  coTravellers: array(coTravellerSchema).required(),
});
export type RideRatings = InferType<typeof rideRatingsSchema>;

const reputationSchema = object({
  person: publicProfileSchema,
  joinedYear: number().integer().required(),
  /** The number of ratings with 1 star, then with 2, and so on. */
  starCounts: array(number().integer().required()).required(),
  recentComments: array(receivedRatingSchema).required(),
  /** Whether the caller has blocked this person. */
  isBlocked: boolean().required(),
});
export type Reputation = InferType<typeof reputationSchema>;

export const ratingEndpoints = {
  getRideRatings: defineEndpoint({
    method: 'GET',
    path: '/rides/:id/ratings',
    summary: 'List the people with whom the caller travelled, and the ratings given to them.',
    access: 'rideMember',
    response: rideRatingsSchema,
  }),
  rateCoTravellers: defineEndpoint({
    method: 'POST',
    path: '/rides/:id/ratings',
    summary: 'Rate co-travellers, all or none. Each can be rated once for a ride.',
    access: 'rideMember',
    body: object({
      ratings: array(ratingInputSchema).min(1).max(MAX_RATINGS_PER_REQUEST).required(),
    }),
    response: rideRatingsSchema,
  }),
  getRatingPrompt: defineEndpoint({
    method: 'GET',
    path: '/me/rating-prompt',
    summary: "Get the caller's latest finished ride, unless they have been asked to rate it.",
    access: 'signedIn',
    response: object({ rideId: idSchema.nullable().defined() }),
  }),
  dismissRatingPrompt: defineEndpoint({
    method: 'DELETE',
    path: '/rides/:id/rating-prompt',
    summary: 'Stop asking the caller to rate a ride. They can still rate it.',
    access: 'rideMember',
  }),
  listReceivedRatings: defineEndpoint({
    method: 'GET',
    path: '/me/ratings',
    summary: 'List the ratings that the caller received, newest first.',
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(receivedRatingSchema),
  }),
  getReputation: defineEndpoint({
    method: 'GET',
    path: '/users/:id/reputation',
    summary: "Get a person's public profile, distribution of stars and recent comments.",
    access: 'signedIn',
    response: reputationSchema,
  }),
};
