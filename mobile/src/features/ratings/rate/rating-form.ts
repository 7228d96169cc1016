import { ratingInputSchema, type RatingInput } from '@ekraah/core/api/ratings';
import { array, number, object, type InferType } from '@ekraah/core/schema';

/** A person can be left unrated, but a comment needs stars. */
export const ratingFormSchema = object({
  ratings: array(
    ratingInputSchema.omit(['stars']).shape({
      stars: number().when('comment', { is: Boolean, then: (schema) => schema.required() }),
    }),
  ).required(),
});
export type RatingFormValues = InferType<typeof ratingFormSchema>;

export function listStarredRatings({ ratings }: RatingFormValues): RatingInput[] {
  return ratings.flatMap(({ stars, ...rating }) => (stars ? { ...rating, stars } : []));
}
