export type RatingsParams = {
  Ratings: undefined;
  BlockedPeople: undefined;
};
