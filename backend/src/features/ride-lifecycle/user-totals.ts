import { toIndiaTime } from '@ekraah/core/time';
import type { Transaction } from '../../lib/context';
import { Prisma, type Row } from '../../lib/database';

/** Adds a ride's newly dropped bookings to the totals of their riders and driver, who are locked. */
export async function addToUserTotals(
  { db }: Transaction,
  rideId: string,
  bookings: Row.Booking[],
): Promise<void> {
  // A ride is one trip for its driver, however many riders it carries, so only its first drop counts.
  const dropCount = await db.booking.count({ where: { rideId, status: 'dropped' } });
  const firstDrop = dropCount === bookings.length ? bookings[0] : undefined;
  const rows = bookings.flatMap((booking) => [
    toIncrementRow(booking.riderId, booking, 1),
    toIncrementRow(booking.driverId, booking, booking === firstDrop ? 1 : 0),
  ]);
  const increments = Prisma.sql`
    (VALUES ${Prisma.join(rows)}) AS increments (user_id, month, trips, co2_kg, fuel_litres)`;

  await db.$executeRaw`
    UPDATE users SET (trip_count, co2_saved_kg, fuel_saved_litres) = (
      SELECT trip_count + sum(trips), co2_saved_kg + sum(co2_kg), fuel_saved_litres + sum(fuel_litres)
      FROM ${increments} WHERE user_id = users.id
    )
    WHERE id IN (SELECT user_id FROM ${increments})`;
  await db.$executeRaw`
    INSERT INTO eco_months (user_id, month, trip_count, co2_saved_kg, fuel_saved_litres)
    SELECT user_id, month, sum(trips), sum(co2_kg), sum(fuel_litres)
    FROM ${increments} GROUP BY user_id, month
    ON CONFLICT (user_id, month) DO UPDATE SET
      trip_count = eco_months.trip_count + excluded.trip_count,
      co2_saved_kg = eco_months.co2_saved_kg + excluded.co2_saved_kg,
      fuel_saved_litres = eco_months.fuel_saved_litres + excluded.fuel_saved_litres`;
}

function toIncrementRow(
  userId: string,
  { pickupAt, co2SavedKg, fuelSavedLitres }: Row.Booking,
  tripCount: number,
): Prisma.Sql {
  const month = toIndiaTime(pickupAt).toISODate({ precision: 'month' });
  return Prisma.sql`
    (${userId}::uuid, ${month}, ${tripCount}::integer, ${co2SavedKg}::float8, ${fuelSavedLitres}::float8)`;
}
