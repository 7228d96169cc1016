export type LiveTripParams = {
  LiveTrip: { rideId: string };
};
