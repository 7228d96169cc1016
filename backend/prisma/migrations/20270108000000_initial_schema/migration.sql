-- CreateSchema
CREATE SCHEMA IF NOT EXISTS "public";

-- CreateEnum
CREATE TYPE "booking_status" AS ENUM ('created', 'requested', 'confirmed', 'declined', 'picked_up', 'dropped', 'cancelled', 'no_show');

-- CreateEnum
CREATE TYPE "booking_end_reason" AS ENUM ('payment_failed', 'payment_expired', 'request_declined', 'request_expired', 'request_withdrawn', 'rider_cancelled', 'ride_cancelled');

-- CreateEnum
CREATE TYPE "review_case_kind" AS ENUM ('dispute', 'three_strikes', 'overdue_ride', 'deletion_flag');

-- CreateEnum
CREATE TYPE "ride_mode" AS ENUM ('instant', 'approval');

-- CreateEnum
CREATE TYPE "ride_status" AS ENUM ('scheduled', 'started', 'completed', 'cancelled');

-- CreateEnum
CREATE TYPE "route_source" AS ENUM ('streets', 'corridors', 'direct');

-- CreateEnum
CREATE TYPE "sos_status" AS ENUM ('open', 'handled');

-- CreateEnum
CREATE TYPE "gender" AS ENUM ('female', 'male', 'other');

-- CreateEnum
CREATE TYPE "language" AS ENUM ('en', 'hi');

-- CreateEnum
CREATE TYPE "verification_status" AS ENUM ('none', 'pending', 'approved', 'rejected');

-- CreateEnum
CREATE TYPE "fuel_type" AS ENUM ('petrol', 'diesel', 'cng', 'ev');

-- CreateTable
CREATE TABLE "sessions" (
    "id" UUID NOT NULL,
    "token_hash" TEXT NOT NULL,
    "user_id" UUID NOT NULL,
    "expires_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "sessions_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "blocks" (
    "blocker_id" UUID NOT NULL,
    "blocked_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "blocks_pkey" PRIMARY KEY ("blocker_id","blocked_id")
);

-- CreateTable
CREATE TABLE "seat_locks" (
    "id" UUID NOT NULL,
    "ride_id" UUID NOT NULL,
    "rider_id" UUID NOT NULL,
    "seat_nos" INTEGER[],
    "segment" JSONB NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "expires_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "seat_locks_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "seat_claims" (
    "lock_id" UUID NOT NULL,
    "seat_no" INTEGER NOT NULL,
    "ride_id" UUID NOT NULL,
    "rider_id" UUID NOT NULL,
    "from_metres" INTEGER NOT NULL,
    "to_metres" INTEGER NOT NULL,
    "expires_at" TIMESTAMPTZ(3),

    CONSTRAINT "seat_claims_pkey" PRIMARY KEY ("lock_id","seat_no")
);

-- CreateTable
CREATE TABLE "bookings" (
    "id" UUID NOT NULL,
    "lock_id" UUID NOT NULL,
    "ride_id" UUID NOT NULL,
    "rider_id" UUID NOT NULL,
    "seat_nos" INTEGER[],
    "pickup" JSONB NOT NULL,
    "drop" JSONB NOT NULL,
    "pickup_at" TIMESTAMPTZ(3) NOT NULL,
    "drop_at" TIMESTAMPTZ(3) NOT NULL,
    "pickup_km" DOUBLE PRECISION NOT NULL,
    "drop_km" DOUBLE PRECISION NOT NULL,
    "segment_km" DOUBLE PRECISION NOT NULL,
    "fare_per_seat_inr" INTEGER NOT NULL,
    "amount_inr" INTEGER NOT NULL,
    "status" "booking_status" NOT NULL,
    "expires_at" TIMESTAMPTZ(3),
    "end_reason" "booking_end_reason",
    "decline_reason" TEXT,
    "boarding_code" TEXT,
    "co2_saved_kg" DOUBLE PRECISION NOT NULL DEFAULT 0,
    "fuel_saved_litres" DOUBLE PRECISION NOT NULL DEFAULT 0,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "confirmed_at" TIMESTAMPTZ(3),
    "car_arrived_at" TIMESTAMPTZ(3),
    "picked_up_at" TIMESTAMPTZ(3),
    "ended_at" TIMESTAMPTZ(3),

    CONSTRAINT "bookings_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "strikes" (
    "ride_id" UUID NOT NULL,
    "driver_id" UUID NOT NULL,
    "at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "strikes_pkey" PRIMARY KEY ("ride_id")
);

-- CreateTable
CREATE TABLE "review_cases" (
    "id" UUID NOT NULL,
    "kind" "review_case_kind" NOT NULL,
    "user_id" UUID NOT NULL,
    "ride_id" UUID,
    "booking_id" UUID,
    "opened_at" TIMESTAMPTZ(3) NOT NULL,
    "closed_at" TIMESTAMPTZ(3),

    CONSTRAINT "review_cases_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "notices" (
    "id" UUID NOT NULL,
    "user_id" UUID NOT NULL,
    "kind" TEXT NOT NULL,
    "actor_id" UUID,
    "ride_id" UUID,
    "booking_id" UUID,
    "details" JSONB NOT NULL,
    "at" TIMESTAMPTZ(3) NOT NULL,
    "read_at" TIMESTAMPTZ(3),

    CONSTRAINT "notices_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "socket_io_attachments" (
    "id" BIGSERIAL NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "payload" BYTEA NOT NULL,

    CONSTRAINT "socket_io_attachments_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "rides" (
    "id" UUID NOT NULL,
    "series_id" UUID,
    "series_date" TEXT,
    "driver_id" UUID NOT NULL,
    "vehicle_id" UUID NOT NULL,
    "origin" JSONB NOT NULL,
    "destination" JSONB NOT NULL,
    "via" JSONB NOT NULL,
    "polyline" TEXT NOT NULL,
    "vertex_seconds" INTEGER[],
    "route_source" "route_source" NOT NULL,
    "distance_km" DOUBLE PRECISION NOT NULL,
    "depart_at" TIMESTAMPTZ(3) NOT NULL,
    "arrive_at" TIMESTAMPTZ(3) NOT NULL,
    "seats_offered" INTEGER NOT NULL,
    "price_per_seat_inr" INTEGER NOT NULL,
    "mode" "ride_mode" NOT NULL,
    "preferences" JSONB NOT NULL,
    "reuse_seats" BOOLEAN NOT NULL DEFAULT false,
    "verified_riders_only" BOOLEAN NOT NULL DEFAULT false,
    "status" "ride_status" NOT NULL DEFAULT 'scheduled',
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "started_at" TIMESTAMPTZ(3),
    "ended_at" TIMESTAMPTZ(3),

    CONSTRAINT "rides_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "sos_events" (
    "id" UUID NOT NULL,
    "ride_id" UUID NOT NULL,
    "user_id" UUID NOT NULL,
    "client_id" UUID NOT NULL,
    "lat" DOUBLE PRECISION,
    "lng" DOUBLE PRECISION,
    "at" TIMESTAMPTZ(3) NOT NULL,
    "status" "sos_status" NOT NULL DEFAULT 'open',

    CONSTRAINT "sos_events_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ride_series" (
    "id" UUID NOT NULL,
    "driver_id" UUID NOT NULL,
    "vehicle_id" UUID NOT NULL,
    "weekdays" INTEGER[],
    "depart_time" TEXT NOT NULL,
    "start_date" TEXT NOT NULL,
    "end_date" TEXT NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "ride_series_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "sms_messages" (
    "id" UUID NOT NULL,
    "user_id" UUID NOT NULL,
    "to" TEXT NOT NULL,
    "text" TEXT,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "expires_at" TIMESTAMPTZ(3) NOT NULL,
    "sent_at" TIMESTAMPTZ(3),

    CONSTRAINT "sms_messages_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "car_positions" (
    "ride_id" UUID NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "progress_km" DOUBLE PRECISION NOT NULL,
    "at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "car_positions_pkey" PRIMARY KEY ("ride_id")
);

-- CreateTable
CREATE TABLE "users" (
    "id" UUID NOT NULL,
    "auth_id" TEXT,
    "email" TEXT,
    "name" TEXT NOT NULL,
    "phone" TEXT,
    "gender" "gender",
    "photo_id" UUID,
    "emergency_name" TEXT,
    "emergency_phone" TEXT,
    "preferences" JSONB NOT NULL,
    "language" "language" NOT NULL DEFAULT 'en',
    "verification" "verification_status" NOT NULL DEFAULT 'none',
    "is_driver" BOOLEAN NOT NULL DEFAULT false,
    "rating_avg" DOUBLE PRECISION NOT NULL DEFAULT 0,
    "rating_count" INTEGER NOT NULL DEFAULT 0,
    "trip_count" INTEGER NOT NULL DEFAULT 0,
    "co2_saved_kg" DOUBLE PRECISION NOT NULL DEFAULT 0,
    "fuel_saved_litres" DOUBLE PRECISION NOT NULL DEFAULT 0,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "suspended_at" TIMESTAMPTZ(3),
    "deletion_requested_at" TIMESTAMPTZ(3),
    "purged_at" TIMESTAMPTZ(3),

    CONSTRAINT "users_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "vehicles" (
    "id" UUID NOT NULL,
    "owner_id" UUID NOT NULL,
    "make" TEXT NOT NULL,
    "model" TEXT NOT NULL,
    "colour" TEXT NOT NULL,
    "plate" TEXT NOT NULL,
    "seat_count" INTEGER NOT NULL,
    "fuel_type" "fuel_type" NOT NULL,
    "km_per_litre" DOUBLE PRECISION NOT NULL,
    "verification" "verification_status" NOT NULL DEFAULT 'none',
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "removed_at" TIMESTAMPTZ(3),

    CONSTRAINT "vehicles_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE UNIQUE INDEX "sessions_token_hash_key" ON "sessions"("token_hash");

-- CreateIndex
CREATE INDEX "sessions_user_id_idx" ON "sessions"("user_id");

-- CreateIndex
CREATE INDEX "sessions_expires_at_idx" ON "sessions"("expires_at");

-- CreateIndex
CREATE INDEX "blocks_blocked_id_idx" ON "blocks"("blocked_id");

-- CreateIndex
CREATE INDEX "seat_locks_rider_id_expires_at_idx" ON "seat_locks"("rider_id", "expires_at");

-- CreateIndex
CREATE INDEX "seat_claims_ride_id_idx" ON "seat_claims"("ride_id");

-- CreateIndex
CREATE INDEX "seat_claims_expires_at_idx" ON "seat_claims"("expires_at");

-- CreateIndex
CREATE UNIQUE INDEX "bookings_lock_id_key" ON "bookings"("lock_id");

-- CreateIndex
CREATE INDEX "bookings_ride_id_idx" ON "bookings"("ride_id");

-- CreateIndex
CREATE INDEX "bookings_rider_id_status_pickup_at_idx" ON "bookings"("rider_id", "status", "pickup_at");

-- CreateIndex
CREATE INDEX "bookings_expires_at_idx" ON "bookings"("expires_at");

-- CreateIndex
CREATE INDEX "strikes_driver_id_at_idx" ON "strikes"("driver_id", "at");

-- CreateIndex
CREATE UNIQUE INDEX "review_cases_booking_id_key" ON "review_cases"("booking_id");

-- CreateIndex
CREATE INDEX "review_cases_closed_at_opened_at_id_idx" ON "review_cases"("closed_at", "opened_at", "id");

-- CreateIndex
CREATE INDEX "review_cases_user_id_idx" ON "review_cases"("user_id");

-- CreateIndex
CREATE INDEX "review_cases_ride_id_idx" ON "review_cases"("ride_id");

-- CreateIndex
CREATE INDEX "notices_user_id_at_id_idx" ON "notices"("user_id", "at", "id");

-- CreateIndex
CREATE INDEX "rides_driver_id_status_depart_at_idx" ON "rides"("driver_id", "status", "depart_at");

-- CreateIndex
CREATE INDEX "rides_status_depart_at_idx" ON "rides"("status", "depart_at");

-- CreateIndex
CREATE UNIQUE INDEX "rides_series_id_series_date_key" ON "rides"("series_id", "series_date");

-- CreateIndex
CREATE INDEX "sos_events_status_at_idx" ON "sos_events"("status", "at");

-- CreateIndex
CREATE INDEX "sos_events_ride_id_idx" ON "sos_events"("ride_id");

-- CreateIndex
CREATE UNIQUE INDEX "sos_events_user_id_client_id_key" ON "sos_events"("user_id", "client_id");

-- CreateIndex
CREATE INDEX "ride_series_driver_id_idx" ON "ride_series"("driver_id");

-- CreateIndex
CREATE INDEX "sms_messages_sent_at_expires_at_idx" ON "sms_messages"("sent_at", "expires_at");

-- CreateIndex
CREATE INDEX "sms_messages_user_id_idx" ON "sms_messages"("user_id");

-- CreateIndex
CREATE UNIQUE INDEX "users_auth_id_key" ON "users"("auth_id");

-- CreateIndex
CREATE UNIQUE INDEX "users_phone_key" ON "users"("phone");

-- CreateIndex
CREATE INDEX "vehicles_owner_id_idx" ON "vehicles"("owner_id");

-- AddForeignKey
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_fkey" FOREIGN KEY ("blocker_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_fkey" FOREIGN KEY ("blocked_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "seat_locks" ADD CONSTRAINT "seat_locks_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "seat_locks" ADD CONSTRAINT "seat_locks_rider_id_fkey" FOREIGN KEY ("rider_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "seat_claims" ADD CONSTRAINT "seat_claims_lock_id_fkey" FOREIGN KEY ("lock_id") REFERENCES "seat_locks"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "seat_claims" ADD CONSTRAINT "seat_claims_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "seat_claims" ADD CONSTRAINT "seat_claims_rider_id_fkey" FOREIGN KEY ("rider_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_lock_id_fkey" FOREIGN KEY ("lock_id") REFERENCES "seat_locks"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_rider_id_fkey" FOREIGN KEY ("rider_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "strikes" ADD CONSTRAINT "strikes_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "strikes" ADD CONSTRAINT "strikes_driver_id_fkey" FOREIGN KEY ("driver_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "review_cases" ADD CONSTRAINT "review_cases_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "review_cases" ADD CONSTRAINT "review_cases_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "review_cases" ADD CONSTRAINT "review_cases_booking_id_fkey" FOREIGN KEY ("booking_id") REFERENCES "bookings"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "notices" ADD CONSTRAINT "notices_actor_id_fkey" FOREIGN KEY ("actor_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "rides" ADD CONSTRAINT "rides_series_id_fkey" FOREIGN KEY ("series_id") REFERENCES "ride_series"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "rides" ADD CONSTRAINT "rides_driver_id_fkey" FOREIGN KEY ("driver_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "rides" ADD CONSTRAINT "rides_vehicle_id_fkey" FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "sos_events" ADD CONSTRAINT "sos_events_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "sos_events" ADD CONSTRAINT "sos_events_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ride_series" ADD CONSTRAINT "ride_series_driver_id_fkey" FOREIGN KEY ("driver_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ride_series" ADD CONSTRAINT "ride_series_vehicle_id_fkey" FOREIGN KEY ("vehicle_id") REFERENCES "vehicles"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "car_positions" ADD CONSTRAINT "car_positions_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_owner_id_fkey" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;
