-- AlterTable
ALTER TABLE "sms_messages" ADD COLUMN     "mentioned_user_id" UUID;

-- CreateTable
CREATE TABLE "ratings" (
    "id" UUID NOT NULL,
    "ride_id" UUID,
    "from_id" UUID,
    "to_id" UUID NOT NULL,
    "stars" SMALLINT NOT NULL,
    "comment" TEXT,
    "at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "ratings_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "rating_prompts" (
    "user_id" UUID NOT NULL,
    "ride_id" UUID NOT NULL,

    CONSTRAINT "rating_prompts_pkey" PRIMARY KEY ("user_id","ride_id")
);

-- CreateIndex
CREATE INDEX "ratings_to_id_at_id_idx" ON "ratings"("to_id", "at", "id");

-- CreateIndex
CREATE INDEX "ratings_to_id_stars_idx" ON "ratings"("to_id", "stars");

-- CreateIndex
CREATE INDEX "ratings_ride_id_idx" ON "ratings"("ride_id");

-- CreateIndex
CREATE UNIQUE INDEX "ratings_from_id_ride_id_to_id_key" ON "ratings"("from_id", "ride_id", "to_id");

-- CreateIndex
CREATE INDEX "blocks_blocker_id_created_at_blocked_id_idx" ON "blocks"("blocker_id", "created_at", "blocked_id");

-- CreateIndex
CREATE INDEX "users_purged_at_deletion_requested_at_idx" ON "users"("purged_at", "deletion_requested_at");

-- AddForeignKey
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_from_id_fkey" FOREIGN KEY ("from_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_to_id_fkey" FOREIGN KEY ("to_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE ratings
  ADD CONSTRAINT ratings_stars_range CHECK (stars BETWEEN 1 AND 5),
  ADD CONSTRAINT ratings_distinct_users CHECK (from_id <> to_id);

-- A payout or a dispute can be settled after the purge of the user whom it concerns.
CREATE FUNCTION skip_notice_to_purged_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM users WHERE id = NEW.user_id AND purged_at IS NOT NULL) THEN
    RETURN NULL;
  END IF;
  RETURN NEW;
END;
$$;

CREATE TRIGGER notices_skip_purged_user
  BEFORE INSERT ON notices
  FOR EACH ROW EXECUTE FUNCTION skip_notice_to_purged_user();
