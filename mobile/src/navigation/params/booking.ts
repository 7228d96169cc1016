import type { SeatLock, SeatLockRequest } from '@ekraah/core/api/bookings';
import type { NamedPoint } from '@ekraah/core/geometry';

export type BookingParams = {
  Payment: {
    lock: SeatLock;
    /** Locks the same seats again after a failure or an expiry. */
    lockRequest: SeatLockRequest;
    /** The rider's own origin. */
    from?: NamedPoint;
    /** The rider's own destination. */
    to?: NamedPoint;
  };
  BookingDetail: { bookingId: string };
};
