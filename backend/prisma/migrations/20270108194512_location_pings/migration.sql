-- AlterTable
ALTER TABLE "car_positions" ADD COLUMN     "accuracy_metres" DOUBLE PRECISION,
ADD COLUMN     "measured_at" TIMESTAMPTZ(3),
ADD COLUMN     "outlier" JSONB,
ADD COLUMN     "purge_at" TIMESTAMPTZ(3),
ADD COLUMN     "revision" INTEGER NOT NULL DEFAULT 0;

-- CreateTable
CREATE TABLE "location_pings" (
    "ride_id" UUID NOT NULL,
    "revision" INTEGER NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "location_pings_pkey" PRIMARY KEY ("ride_id","revision")
);

-- CreateIndex
CREATE INDEX "car_positions_purge_at_idx" ON "car_positions"("purge_at");

-- AddForeignKey
ALTER TABLE "location_pings" ADD CONSTRAINT "location_pings_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "car_positions"("ride_id") ON DELETE CASCADE ON UPDATE CASCADE;

UPDATE car_positions SET purge_at = rides.ended_at + interval '7 days'
FROM rides WHERE rides.id = car_positions.ride_id AND rides.ended_at IS NOT NULL;
