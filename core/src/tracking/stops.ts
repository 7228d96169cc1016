import type { Booking } from '../entities';
import type { NamedPoint } from '../geometry';

/** A car that has at most this far to go is shown as having reached a stop. */
export const AT_STOP_KM = 0.15;

/** A driver may mark a stop shortly after leaving it, so it counts as missed only beyond this. */
const MISSED_STOP_KM = 1;

type StopBooking = Pick<Booking, 'status' | 'pickup' | 'drop' | 'pickupKm' | 'dropKm'>;

export interface Stop {
  kind: 'pickup' | 'drop';
  point: NamedPoint;
  km: number;
}

/** The stops that the car has yet to make for one booking, in order. */
export function listBookingStops(booking: StopBooking): Stop[] {
  const drop: Stop = { kind: 'drop', point: booking.drop, km: booking.dropKm };
  if (booking.status === 'picked_up') return [drop];
  if (booking.status !== 'confirmed') return [];
  return [{ kind: 'pickup', point: booking.pickup, km: booking.pickupKm }, drop];
}

/** Each rider's next stop, in route order. At one place, a drop frees its seat before a pickup. */
export function listNextStops<Entry extends { booking: StopBooking }>(
  entries: Entry[],
): (Entry & Stop)[] {
  const isPickup = ({ kind }: Stop) => Number(kind === 'pickup');
  return entries
    .flatMap((entry) => {
      const [stop] = listBookingStops(entry.booking);
      return stop ? [{ ...entry, ...stop }] : [];
    })
    .sort((left, right) => left.km - right.km || isPickup(left) - isPickup(right));
}

export function hasMissedStop(bookings: StopBooking[], progressKm: number): boolean {
  return bookings.flatMap(listBookingStops).some(({ km }) => km < progressKm - MISSED_STOP_KM);
}

/** What a new route must pass: every remaining stop, and the via points beyond `progressKm`. */
export function listWaypoints(
  bookings: StopBooking[],
  viaStops: (NamedPoint & { km: number })[],
  progressKm: number,
): NamedPoint[] {
  const viaStopsAhead = viaStops
    .filter(({ km }) => km > progressKm)
    .map(({ lat, lng, label, km }) => ({ point: { lat, lng, label }, km }));
  return [...bookings.flatMap(listBookingStops), ...viaStopsAhead]
    .sort((left, right) => left.km - right.km)
    .filter(({ km }, index, stops) => km !== stops[index - 1]?.km)
    .map(({ point }) => point);
}
