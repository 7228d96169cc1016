-- CreateEnum
CREATE TYPE "sos_position_source" AS ENUM ('sender', 'car');

-- DropIndex
DROP INDEX "sos_events_status_at_idx";

-- DropIndex
DROP INDEX "sos_events_user_id_client_id_key";

-- AlterTable
ALTER TABLE "sos_events" DROP COLUMN "client_id",
ADD COLUMN     "closed_at" TIMESTAMPTZ(3),
ADD COLUMN     "contact_alerted_at" TIMESTAMPTZ(3),
ADD COLUMN     "contact_sms_id" UUID,
ADD COLUMN     "escalate_at" TIMESTAMPTZ(3),
ADD COLUMN     "last_pressed_at" TIMESTAMPTZ(3) NOT NULL,
ADD COLUMN     "note" TEXT,
ADD COLUMN     "position_at" TIMESTAMPTZ(3),
ADD COLUMN     "position_source" "sos_position_source",
ADD COLUMN     "safe_at" TIMESTAMPTZ(3),
ADD COLUMN     "safe_sms_count" INTEGER NOT NULL DEFAULT 0,
ADD COLUMN     "taken_at" TIMESTAMPTZ(3),
ADD COLUMN     "taken_by_id" UUID;

-- CreateTable
CREATE TABLE "chat_threads" (
    "ride_id" UUID NOT NULL,
    "last_sequence" INTEGER NOT NULL,

    CONSTRAINT "chat_threads_pkey" PRIMARY KEY ("ride_id")
);

-- CreateTable
CREATE TABLE "messages" (
    "id" UUID NOT NULL,
    "ride_id" UUID NOT NULL,
    "sequence" INTEGER NOT NULL,
    "sender_id" UUID NOT NULL,
    "client_id" UUID NOT NULL,
    "text" TEXT NOT NULL,
    "sent_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "messages_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "chat_read_markers" (
    "ride_id" UUID NOT NULL,
    "user_id" UUID NOT NULL,
    "sequence" INTEGER NOT NULL,

    CONSTRAINT "chat_read_markers_pkey" PRIMARY KEY ("ride_id","user_id")
);

-- CreateTable
CREATE TABLE "sos_presses" (
    "user_id" UUID NOT NULL,
    "client_id" UUID NOT NULL,
    "event_id" UUID NOT NULL,

    CONSTRAINT "sos_presses_pkey" PRIMARY KEY ("user_id","client_id")
);

-- CreateTable
CREATE TABLE "trip_links" (
    "id" UUID NOT NULL,
    "token_hash" TEXT NOT NULL,
    "ride_id" UUID NOT NULL,
    "user_id" UUID NOT NULL,
    "booking_id" UUID,
    "sos_event_id" UUID,
    "sms_id" UUID,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "revoked_at" TIMESTAMPTZ(3),

    CONSTRAINT "trip_links_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE UNIQUE INDEX "messages_ride_id_sequence_key" ON "messages"("ride_id", "sequence");

-- CreateIndex
CREATE UNIQUE INDEX "messages_sender_id_ride_id_client_id_key" ON "messages"("sender_id", "ride_id", "client_id");

-- CreateIndex
CREATE INDEX "sos_presses_event_id_idx" ON "sos_presses"("event_id");

-- CreateIndex
CREATE UNIQUE INDEX "trip_links_token_hash_key" ON "trip_links"("token_hash");

-- CreateIndex
CREATE UNIQUE INDEX "trip_links_sos_event_id_key" ON "trip_links"("sos_event_id");

-- CreateIndex
CREATE INDEX "trip_links_ride_id_idx" ON "trip_links"("ride_id");

-- CreateIndex
CREATE INDEX "trip_links_user_id_idx" ON "trip_links"("user_id");

-- CreateIndex
CREATE INDEX "sos_events_status_at_id_idx" ON "sos_events"("status", "at", "id");

-- CreateIndex
CREATE INDEX "sos_events_user_id_last_pressed_at_id_idx" ON "sos_events"("user_id", "last_pressed_at", "id");

-- CreateIndex
CREATE INDEX "sos_events_escalate_at_idx" ON "sos_events"("escalate_at");

-- CreateIndex
CREATE INDEX "users_email_idx" ON "users"("email");

-- AddForeignKey
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "messages" ADD CONSTRAINT "messages_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "chat_threads"("ride_id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_fkey" FOREIGN KEY ("sender_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "chat_read_markers" ADD CONSTRAINT "chat_read_markers_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "chat_threads"("ride_id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "sos_events" ADD CONSTRAINT "sos_events_taken_by_id_fkey" FOREIGN KEY ("taken_by_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "sos_presses" ADD CONSTRAINT "sos_presses_event_id_fkey" FOREIGN KEY ("event_id") REFERENCES "sos_events"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "trip_links" ADD CONSTRAINT "trip_links_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "trip_links" ADD CONSTRAINT "trip_links_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "trip_links" ADD CONSTRAINT "trip_links_sos_event_id_fkey" FOREIGN KEY ("sos_event_id") REFERENCES "sos_events"("id") ON DELETE CASCADE ON UPDATE CASCADE;
