export type RatingsParams = {
  Ratings: undefined;
};
