import type { ScheduledOffer } from '@ekraah/core/rides';

export type OfferRideParams = {
  OfferRide: { returnOf: ScheduledOffer } | undefined;
  EditRide: { rideId: string };
  EditSeries: { seriesId: string };
  RidePublished: {
    published: ScheduledOffer;
    seriesId?: string;
    rideIds: string[];
    isReturnTrip: boolean;
  };
};
