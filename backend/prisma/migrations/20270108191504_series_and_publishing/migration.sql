-- DropIndex
DROP INDEX "ride_series_driver_id_idx";

-- DropIndex
DROP INDEX "rides_driver_id_status_depart_at_idx";

-- AlterTable
ALTER TABLE "ride_series" ADD COLUMN     "destination" JSONB NOT NULL,
ADD COLUMN     "ended_at" TIMESTAMPTZ(3),
ADD COLUMN     "mode" "ride_mode" NOT NULL,
ADD COLUMN     "next_top_up_at" TIMESTAMPTZ(3),
ADD COLUMN     "origin" JSONB NOT NULL,
ADD COLUMN     "preferences" JSONB NOT NULL,
ADD COLUMN     "price_per_seat_inr" INTEGER NOT NULL,
ADD COLUMN     "reuse_seats" BOOLEAN NOT NULL,
ADD COLUMN     "seats_offered" INTEGER NOT NULL,
ADD COLUMN     "skipped_dates" TEXT[] DEFAULT ARRAY[]::TEXT[],
ADD COLUMN     "verified_riders_only" BOOLEAN NOT NULL,
ADD COLUMN     "via" JSONB NOT NULL;

-- AlterTable
ALTER TABLE "rides" ADD COLUMN     "edited_at" TIMESTAMPTZ(3);

-- CreateTable
CREATE TABLE "publish_receipts" (
    "driver_id" UUID NOT NULL,
    "idempotency_key" TEXT NOT NULL,
    "request_hash" TEXT NOT NULL,
    "series_id" UUID,
    "ride_ids" UUID[],
    "expires_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "publish_receipts_pkey" PRIMARY KEY ("driver_id","idempotency_key")
);

-- CreateIndex
CREATE INDEX "publish_receipts_expires_at_idx" ON "publish_receipts"("expires_at");

-- CreateIndex
CREATE INDEX "ride_series_driver_id_ended_at_end_date_idx" ON "ride_series"("driver_id", "ended_at", "end_date");

-- CreateIndex
CREATE INDEX "ride_series_next_top_up_at_idx" ON "ride_series"("next_top_up_at");

-- CreateIndex
CREATE INDEX "rides_driver_id_status_depart_at_id_idx" ON "rides"("driver_id", "status", "depart_at", "id");
