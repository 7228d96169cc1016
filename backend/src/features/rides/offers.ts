import type { OfferInput } from '@ekraah/core/api/rides';
import type { Preferences, RideOffer } from '@ekraah/core/entities';
import { FIELD_ERROR_DESCRIPTIONS, type FieldErrors } from '@ekraah/core/errors';
import type { NamedPoint, Point } from '@ekraah/core/geometry';
import { findOfferErrors, getArrivalTime } from '@ekraah/core/rides';
import type { Context, DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { namePoint } from '../places';
import { planRoute, retimeRoute, type PlannedRoute } from '../routing';
import { requireDrivableVehicle } from './driver-eligibility';

/** An offer with its route. Routing can be slow, so it happens before the transaction starts. */
export interface RoutedOffer {
  offer: RideOffer;
  route: PlannedRoute & { departAt: Date };
}

/** The columns of a ride that follow from its offer and its departure. */
export type RideFields = RideOffer &
  Pick<
    Row.Ride,
    'polyline' | 'vertexSeconds' | 'routeSource' | 'distanceKm' | 'departAt' | 'arriveAt'
  >;

/** Completes `input` with defaults and place names, and plans its route for `departAt`. */
export async function routeOffer(
  context: Context,
  input: OfferInput,
  basePreferences: Preferences,
  departAt: Date,
): Promise<RoutedOffer> {
  const offer: RideOffer = {
    vehicleId: input.vehicleId,
    origin: toNamedPoint(context, input.origin),
    destination: toNamedPoint(context, input.destination),
    via: (input.via ?? []).map((point) => toNamedPoint(context, point)),
    seatsOffered: input.seatsOffered,
    pricePerSeatInr: input.pricePerSeatInr,
    mode: input.mode,
    preferences: { ...basePreferences, ...input.preferences },
    reuseSeats: input.reuseSeats ?? false,
    verifiedRidersOnly: input.verifiedRidersOnly ?? false,
  };
  const { origin, destination, via } = offer;
  const route = await planRoute(context, { origin, destination, via, departAt });
  return { offer, route: { ...route, departAt } };
}

/** Checks the driver and the vehicle, then reports the offer's errors with `scheduleErrors`. */
export async function assertOfferValid(
  context: DataContext,
  driver: Row.User,
  { offer, route }: RoutedOffer,
  scheduleErrors: FieldErrors,
): Promise<void> {
  const vehicle = await requireDrivableVehicle(context, driver, offer.vehicleId);
  const fields = {
    ...scheduleErrors,
    ...findOfferErrors(offer, {
      distanceKm: route.distanceKm,
      vehicleSeatCount: vehicle.seatCount,
      driverGender: driver.gender,
    }),
  };
  const descriptions = Object.entries(fields).map(
    ([field, code]) => `${field} ${FIELD_ERROR_DESCRIPTIONS[code]}`,
  );
  if (descriptions.length > 0) throw new ApiError('invalid_input', descriptions.join('; '), fields);
}

export function buildRideFields({ offer, route }: RoutedOffer, departAt: Date): RideFields {
  const { vertexSeconds, durationMin } =
    departAt.getTime() === route.departAt.getTime() ? route : retimeRoute(route, departAt);
  return {
    ...offer,
    polyline: route.polyline,
    vertexSeconds,
    routeSource: route.source,
    distanceKm: route.distanceKm,
    departAt,
    arriveAt: getArrivalTime(departAt, durationMin),
  };
}

function toNamedPoint(context: Context, { lat, lng, label }: Point): NamedPoint {
  return label ? { lat, lng, label } : namePoint(context, { lat, lng });
}
