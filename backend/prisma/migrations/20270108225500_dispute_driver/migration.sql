-- AlterTable
ALTER TABLE "review_cases" ADD COLUMN "driver_id" UUID;

UPDATE review_cases SET driver_id = bookings.driver_id FROM bookings WHERE bookings.id = booking_id;

ALTER TABLE "review_cases" ADD CONSTRAINT "review_cases_booking_has_driver"
  CHECK ((booking_id IS NULL) = (driver_id IS NULL));

-- CreateIndex
CREATE INDEX "review_cases_driver_id_idx" ON "review_cases"("driver_id");
