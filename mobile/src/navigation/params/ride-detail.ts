import type { NamedPoint } from '@ekraah/core/geometry';

export type RideDetailParams = {
  RideDetail: {
    rideId: string;
    /** The rider's own origin. */
    from?: NamedPoint;
    /** The rider's own destination. */
    to?: NamedPoint;
    /** Overrides the pickup, which defaults to the route's nearest point to `from`. */
    pickup?: NamedPoint;
    /** Overrides the drop, which defaults to the route's nearest point to `to`. */
    drop?: NamedPoint;
    seats?: number;
  };
};
