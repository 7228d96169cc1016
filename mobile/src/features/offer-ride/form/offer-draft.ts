import { offerInputSchema, priceSchema } from '@ekraah/core/api/rides';
import {
  pickRideOffer,
  preferencesSchema,
  type Preferences,
  type RideOffer,
  type Vehicle,
} from '@ekraah/core/entities';
import { getSuggestedPriceInr } from '@ekraah/core/fares';
import {
  getPassengerSeatCount,
  MIN_SEAT_REUSE_KM,
  suggestReturnTrip,
  type ScheduledOffer,
} from '@ekraah/core/rides';
import {
  array,
  boolean,
  dateSchema,
  namedPointSchema,
  number,
  timeOfDaySchema,
  type InferType,
} from '@ekraah/core/schema';
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
  parseIndiaDateTime,
  toIndiaDate,
  toIndiaTime,
  toIndiaTimeOfDay,
} from '@ekraah/core/time';

const DEFAULT_SEATS_OFFERED = 3;
const DEFAULT_LEAD_MS = HOUR_MS;
const DEFAULT_TIME_STEP_MS = 15 * MINUTE_MS;

const endSchema = namedPointSchema
  .nullable()
  .default(null)
  .test('required', 'required', (point) => point !== null);

export const offerDraftSchema = offerInputSchema.pick(['vehicleId', 'seatsOffered', 'mode']).shape({
  origin: endSchema,
  destination: endSchema,
  via: array(namedPointSchema).required(),
  /** While true, the departure follows the clock instead of `departDate` and `departTime`. */
  leavesNow: boolean().required(),
  departDate: dateSchema.required(),
  departTime: timeOfDaySchema.required(),
  /** Null for a single ride. */
  weekdays: array(number().required()).nullable().defined(),
  /** Null follows `getDefaultEndDate`. */
  endDate: dateSchema.nullable().defined(),
  /** Null follows the suggested price. */
  pricePerSeatInr: priceSchema.nullable().defined(),
  preferences: preferencesSchema,
  reuseSeats: boolean().required(),
  verifiedRidersOnly: boolean().required(),
});
export type OfferDraft = InferType<typeof offerDraftSchema>;

export function createBlankDraft(
  vehicle: Vehicle,
  preferences: Preferences,
  now: Date,
): OfferDraft {
  return {
    ...toScheduleFields(getDefaultDepartAt(now)),
    origin: null,
    destination: null,
    via: [],
    vehicleId: vehicle.id,
    seatsOffered: Math.min(DEFAULT_SEATS_OFFERED, getPassengerSeatCount(vehicle.seatCount)),
    pricePerSeatInr: null,
    mode: 'instant',
    preferences,
    reuseSeats: false,
    verifiedRidersOnly: false,
  };
}

export function createDraft({
  offer,
  departAt,
  recurrence,
}: Omit<ScheduledOffer, 'durationMin'>): OfferDraft {
  return { ...pickRideOffer(offer), ...toScheduleFields(new Date(departAt)), ...recurrence };
}

export function createReturnDraft(outbound: ScheduledOffer, now: Date): OfferDraft {
  const returnTrip = suggestReturnTrip(outbound);
  const hasPassed = new Date(returnTrip.departAt) <= now;
  return createDraft(
    hasPassed ? { ...returnTrip, departAt: getDefaultDepartAt(now).toISOString() } : returnTrip,
  );
}

export function getDepartAt({ leavesNow, departDate, departTime }: OfferDraft, now: Date): Date {
  return leavesNow ? roundUpTime(now, MINUTE_MS) : parseIndiaDateTime(departDate, departTime);
}

export function getRecurrence(
  { weekdays, endDate }: OfferDraft,
  departAt: Date,
): ScheduledOffer['recurrence'] {
  return weekdays ? { weekdays, endDate: endDate ?? getDefaultEndDate(departAt) } : undefined;
}

/** Returns undefined until the draft has both of its ends. */
export function buildOffer(draft: OfferDraft, distanceKm: number): RideOffer | undefined {
  const { origin, destination } = draft;
  if (!origin || !destination) return undefined;
  return pickRideOffer({
    ...draft,
    origin,
    destination,
    pricePerSeatInr: draft.pricePerSeatInr ?? getSuggestedPriceInr(distanceKm),
    reuseSeats: draft.reuseSeats && distanceKm >= MIN_SEAT_REUSE_KM,
  });
}

function getDefaultDepartAt(now: Date): Date {
  return roundUpTime(addMilliseconds(now, DEFAULT_LEAD_MS), DEFAULT_TIME_STEP_MS);
}

/** The end of the month after next. */
function getDefaultEndDate(departAt: Date): string {
  return toIndiaTime(departAt).plus({ months: 2 }).endOf('month').toISODate();
}

function toScheduleFields(departAt: Date) {
  return {
    leavesNow: false,
    departDate: toIndiaDate(departAt),
    departTime: toIndiaTimeOfDay(departAt),
    weekdays: null,
    endDate: null,
  };
}

function roundUpTime(instant: Date, stepMs: number): Date {
  return new Date(Math.ceil(instant.getTime() / stepMs) * stepMs);
}
