-- AlterTable
ALTER TABLE "unpaid_earnings" ADD COLUMN "ride_ended_at" TIMESTAMPTZ(3);

UPDATE unpaid_earnings SET ride_ended_at = rides.ended_at
FROM bookings JOIN rides ON rides.id = bookings.ride_id
WHERE bookings.id = booking_id;
