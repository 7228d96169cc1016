import type { DataContext } from '../../../lib/context';
import { selectColumns } from './select-columns';

const OFFER_SELECT = {
  ...selectColumns('id', 'vehicleId', 'origin', 'destination', 'via', 'createdAt', 'endedAt'),
  ...selectColumns('seatsOffered', 'pricePerSeatInr', 'mode', 'preferences'),
};
const SCHEDULE_SELECT = selectColumns('weekdays', 'departTime', 'startDate', 'endDate');

/** The bookings on a driver's rides are left out, since they hold other people's pickups. */
export async function exportTravel({ db }: DataContext, userId: string) {
  return {
    savedPlaces: await db.savedPlace.findMany({
      where: { userId },
      select: selectColumns('kind', 'name', 'point'),
    }),
    savedSearches: await db.savedSearch.findMany({
      where: { userId },
      select: {
        ...selectColumns('kind', 'from', 'to', 'toleranceMin', 'seatCount'),
        ...SCHEDULE_SELECT,
      },
    }),
    series: await db.rideSeries.findMany({
      where: { driverId: userId },
      select: { ...OFFER_SELECT, ...SCHEDULE_SELECT, skippedDates: true },
    }),
    rides: await db.ride.findMany({
      where: { driverId: userId },
      select: {
        ...OFFER_SELECT,
        ...selectColumns('seriesId', 'status', 'departAt', 'startedAt', 'distanceKm', 'polyline'),
        strike: { select: selectColumns('at') },
        carPosition: {
          select: {
            ...selectColumns('lat', 'lng', 'at'),
            pings: { select: selectColumns('lat', 'lng', 'at'), orderBy: { revision: 'asc' } },
          },
        },
      },
      orderBy: { departAt: 'asc' },
    }),
    bookings: await db.booking.findMany({
      where: { riderId: userId },
      select: {
        ...selectColumns('id', 'rideId', 'status', 'endReason', 'declineReason', 'seatNos'),
        ...selectColumns('pickup', 'drop', 'segmentKm', 'co2SavedKg', 'fuelSavedLitres'),
        ...selectColumns('amountInr', 'paidInr', 'refundedInr'),
        ...selectColumns('createdAt', 'pickupAt', 'pickedUpAt', 'endedAt'),
        payment: { select: selectColumns('providerOrderId', 'status') },
      },
      orderBy: { pickupAt: 'asc' },
    }),
    unbookedSeatLocks: await db.seatLock.findMany({
      where: { riderId: userId, booking: null },
      select: selectColumns('rideId', 'seatNos', 'segment', 'createdAt'),
    }),
  };
}
