import type { NoticeDetails, NoticeKind } from '@ekraah/core/entities';
import type { Row } from '../../lib/database';
import type { NewNotice } from '../notices';

export function toRiderNotice(
  { id, rideId, riderId, driverId }: Row.Booking,
  kind: NoticeKind,
  details?: NoticeDetails,
): NewNotice {
  return { userId: riderId, actorId: driverId, kind, rideId, bookingId: id, details };
}

export function toDriverNotice(
  { id, rideId, riderId, driverId }: Row.Booking,
  kind: NoticeKind,
  details?: NoticeDetails,
): NewNotice {
  return { userId: driverId, actorId: riderId, kind, rideId, bookingId: id, details };
}
