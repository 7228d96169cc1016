export type OfferRideParams = {
  OfferRide: undefined;
};
