import type { RideOffer, SeriesSchedule } from '../entities';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  parseIndiaDateTime,
  toIndiaDate,
  toIndiaTimeOfDay,
} from '../time';
import { isCommuteDuration } from './commute-pattern';
import { getArrivalTime } from './time-ranges';

const WORKING_DAY_MS = 9 * HOUR_MS;
const ROUNDING_STEP_MS = 30 * MINUTE_MS;
const NOON = '12:00';
const MORNING_COMMUTE_TIME = '08:30';

export interface ScheduledOffer {
  offer: RideOffer;
  departAt: string;
  durationMin: number;
  recurrence?: Pick<SeriesSchedule, 'weekdays' | 'endDate'>;
}

/** The same offer in the opposite direction, at a likely time. */
export function suggestReturnTrip({
  offer,
  departAt,
  durationMin,
  recurrence,
}: ScheduledOffer): ScheduledOffer {
  const returnAt = suggestReturnTime(new Date(departAt), durationMin);
  const daysLater =
    (Date.parse(toIndiaDate(returnAt)) - Date.parse(toIndiaDate(departAt))) / DAY_MS;
  // Both directions of a commute run on the same working days.
  const dayOffset = isCommuteDuration(durationMin) ? 0 : daysLater;
  return {
    offer: {
      ...offer,
      origin: offer.destination,
      destination: offer.origin,
      via: [...offer.via].reverse(),
    },
    departAt: returnAt.toISOString(),
    durationMin,
    recurrence: recurrence && {
      weekdays: recurrence.weekdays.map((weekday) => ((weekday - 1 + dayOffset) % 7) + 1),
      endDate: toIndiaDate(
        addMilliseconds(parseIndiaDateTime(recurrence.endDate), dayOffset * DAY_MS),
      ),
    },
  };
}

/** A morning commute returns after work, a later one next morning, and a long drive next day. */
function suggestReturnTime(departAt: Date, durationMin: number): Date {
  const arriveAt = getArrivalTime(departAt, durationMin);
  const departTime = toIndiaTimeOfDay(departAt);
  if (!isCommuteDuration(durationMin)) return getTimeOnNextDay(arriveAt, departTime);
  if (departTime >= NOON) return getTimeOnNextDay(departAt, MORNING_COMMUTE_TIME);
  const afterWorkMs = arriveAt.getTime() + WORKING_DAY_MS;
  return new Date(Math.ceil(afterWorkMs / ROUNDING_STEP_MS) * ROUNDING_STEP_MS);
}

function getTimeOnNextDay(instant: Date, timeOfDay: string): Date {
  return addMilliseconds(parseIndiaDateTime(toIndiaDate(instant), timeOfDay), DAY_MS);
}
