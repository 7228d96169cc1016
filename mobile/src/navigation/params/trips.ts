export type TripsParams = {
  /** The driver's view of a ride. */
  ManageRide: { rideId: string };
};
