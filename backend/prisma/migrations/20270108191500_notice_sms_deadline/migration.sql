-- AlterTable
ALTER TABLE "notices" ADD COLUMN     "sms_due_at" TIMESTAMPTZ(3);

-- CreateIndex
CREATE INDEX "notices_user_id_read_at_idx" ON "notices"("user_id", "read_at");

-- CreateIndex
CREATE INDEX "notices_actor_id_idx" ON "notices"("actor_id");

-- CreateIndex
CREATE INDEX "notices_sms_due_at_idx" ON "notices"("sms_due_at");
