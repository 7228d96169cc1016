-- DropIndex
DROP INDEX "sms_messages_sent_at_expires_at_idx";

-- AlterTable
ALTER TABLE "sms_messages" ALTER COLUMN "expires_at" DROP NOT NULL;

-- CreateTable
CREATE TABLE "eco_months" (
    "user_id" UUID NOT NULL,
    "month" TEXT NOT NULL,
    "trip_count" INTEGER NOT NULL,
    "co2_saved_kg" DOUBLE PRECISION NOT NULL,
    "fuel_saved_litres" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "eco_months_pkey" PRIMARY KEY ("user_id","month")
);

-- CreateIndex
CREATE INDEX "sms_messages_expires_at_idx" ON "sms_messages"("expires_at");

-- AddForeignKey
ALTER TABLE "eco_months" ADD CONSTRAINT "eco_months_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

UPDATE sms_messages SET expires_at = NULL WHERE text IS NULL;

INSERT INTO eco_months (user_id, month, trip_count, co2_saved_kg, fuel_saved_litres)
SELECT users.id, to_char(pickup_at AT TIME ZONE 'Asia/Kolkata', 'YYYY-MM'), count(DISTINCT ride_id),
  sum(bookings.co2_saved_kg), sum(bookings.fuel_saved_litres)
FROM bookings JOIN users ON users.id IN (rider_id, driver_id)
WHERE status = 'dropped' AND purged_at IS NULL
GROUP BY 1, 2;
