CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- CreateEnum
CREATE TYPE "dispute_reason" AS ENUM ('car_never_came', 'not_picked_up', 'other');

-- CreateEnum
CREATE TYPE "review_case_outcome" AS ENUM ('booking_refunded', 'driver_suspended', 'ride_completed', 'ride_cancelled', 'dismissed');

-- CreateEnum
CREATE TYPE "audit_action" AS ENUM ('document_viewed', 'document_approved', 'document_rejected', 'user_suspended', 'user_reinstated', 'booking_refunded', 'ride_completed', 'ride_cancelled', 'case_dismissed', 'sos_taken', 'sos_closed');

-- AlterTable
ALTER TABLE "review_cases" ADD COLUMN     "description" TEXT,
ADD COLUMN     "dispute_reason" "dispute_reason",
ADD COLUMN     "note" TEXT,
ADD COLUMN     "outcome" "review_case_outcome",
ADD COLUMN     "reviewer_id" UUID;

-- AlterTable
ALTER TABLE "users" ADD COLUMN     "suspension_note" TEXT;

-- CreateTable
CREATE TABLE "audit_entries" (
    "id" UUID NOT NULL,
    "reviewer_id" UUID NOT NULL,
    "action" "audit_action" NOT NULL,
    "user_id" UUID NOT NULL,
    "document_id" UUID,
    "document_type" "document_type",
    "case_id" UUID,
    "incident_id" UUID,
    "at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "audit_entries_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "audit_entries_at_id_idx" ON "audit_entries"("at", "id");

-- CreateIndex
CREATE INDEX "audit_entries_user_id_at_id_idx" ON "audit_entries"("user_id", "at", "id");

-- CreateIndex
CREATE INDEX "users_name_idx" ON "users" USING GIN ("name" gin_trgm_ops);

-- CreateIndex
CREATE INDEX "vehicles_plate_idx" ON "vehicles"("plate");

-- AddForeignKey
ALTER TABLE "review_cases" ADD CONSTRAINT "review_cases_reviewer_id_fkey" FOREIGN KEY ("reviewer_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_reviewer_id_fkey" FOREIGN KEY ("reviewer_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_entries is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER audit_entries_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
