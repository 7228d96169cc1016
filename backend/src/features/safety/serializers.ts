import type { SosEvent } from '@ekraah/core/api/safety';
import type { ContactSms } from '@ekraah/core/api/trip-sharing';
import type { LatLng } from '@ekraah/core/geometry';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { loadContactSms, toSosPosition } from '../trip-sharing';

export function toSosEvent(event: Row.SosEvent, contactSms: ContactSms | null): SosEvent {
  return {
    id: event.id,
    rideId: event.rideId,
    userId: event.userId,
    lat: event.lat,
    lng: event.lng,
    position: toSosPosition(event),
    at: event.at.toISOString(),
    status: event.status,
    contactSms,
    takenAt: event.takenAt?.toISOString() ?? null,
    safeAt: event.safeAt?.toISOString() ?? null,
    closedAt: event.closedAt?.toISOString() ?? null,
  };
}

export async function loadSosEvent(context: DataContext, event: Row.SosEvent): Promise<SosEvent> {
  return toSosEvent(event, await loadContactSms(context, event.contactSmsId));
}

export function toPositionColumns(
  { lat, lng }: LatLng,
  positionAt: Date,
  positionSource: Row.SosPositionSource,
) {
  return { lat, lng, positionAt, positionSource };
}
