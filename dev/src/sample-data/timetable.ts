import type { Ride } from '@ekraah/core/entities';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '@ekraah/core/time';
import { reverseRoute, SAMPLE_ROUTES, type SampleRoute } from './routes';

const CYCLE_MIN = 72;

type Cycle = { minute: number; mode: Ride['mode']; dayCount: number }[];

/**
 * The departures of each route, repeated round the clock. A search for later sees 30 min of rides,
 * so one every 24 min is enough. A search for now sees only 15 min, so the first day has more.
 */
const OUTBOUND_CYCLE: Cycle = [
  { minute: 0, mode: 'instant', dayCount: 7 },
  { minute: 12, mode: 'instant', dayCount: 1 },
  { minute: 24, mode: 'instant', dayCount: 7 },
  { minute: 31, mode: 'approval', dayCount: 3 },
  { minute: 36, mode: 'instant', dayCount: 1 },
  { minute: 48, mode: 'instant', dayCount: 7 },
  { minute: 60, mode: 'instant', dayCount: 1 },
];

/** Sparse, to keep seeding short. A search that misses these rides offers them as other times. */
const RETURN_CYCLE: Cycle = [{ minute: 0, mode: 'instant', dayCount: 7 }];

export interface DriverSchedule {
  route: SampleRoute;
  mode: Ride['mode'];
  /** For each time of day at which the driver leaves, the departures on consecutive days. */
  dailyDepartures: Date[][];
}

/** The times of day do not depend on `earliestDeparture`, so each driver keeps the same ones. */
export function listDriverSchedules(earliestDeparture: Date): DriverSchedule[] {
  const routes = Object.values(SAMPLE_ROUTES);
  return [
    ...routes.flatMap((route) => listRouteSchedules(route, OUTBOUND_CYCLE, earliestDeparture)),
    ...routes
      .map(reverseRoute)
      .flatMap((route) => listRouteSchedules(route, RETURN_CYCLE, earliestDeparture)),
  ];
}

function listRouteSchedules(
  route: SampleRoute,
  cycle: Cycle,
  earliestDeparture: Date,
): DriverSchedule[] {
  return listRange(0, route.turnaroundMin, CYCLE_MIN).flatMap((cycleStart) =>
    cycle.map(({ minute, mode, dayCount }) => ({
      route,
      mode,
      dailyDepartures: listRange(cycleStart + minute, MINUTES_PER_DAY, route.turnaroundMin).map(
        (utcMinute) => listDailyTimes(utcMinute, earliestDeparture, dayCount),
      ),
    })),
  );
}

function listDailyTimes(utcMinute: number, earliestTime: Date, dayCount: number): Date[] {
  const offsetMs = utcMinute * MINUTE_MS;
  const firstDay = Math.ceil((earliestTime.getTime() - offsetMs) / DAY_MS);
  return listRange(firstDay, firstDay + dayCount, 1).map(
    (day) => new Date(day * DAY_MS + offsetMs),
  );
}

function listRange(start: number, end: number, step: number): number[] {
  return Array.from(
    { length: Math.ceil((end - start) / step) },
    (_, index) => start + index * step,
  );
}
