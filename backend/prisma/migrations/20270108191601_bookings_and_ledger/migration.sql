-- CreateEnum
CREATE TYPE "seat_lock_status" AS ENUM ('active', 'spent', 'released', 'expired');

-- CreateEnum
CREATE TYPE "payment_status" AS ENUM ('created', 'authorized', 'paid', 'refunded', 'released', 'failed');

-- CreateEnum
CREATE TYPE "ledger_entry_kind" AS ENUM ('payment', 'refund', 'earning', 'payout');

-- CreateEnum
CREATE TYPE "ledger_entry_reason" AS ENUM ('seat_booked', 'trip_completed', 'early_cancellation', 'late_cancellation', 'no_show', 'ride_cancelled', 'late_payment', 'support_cancelled', 'dispute', 'weekly_payout', 'account_deletion');

-- AlterEnum
ALTER TYPE "booking_end_reason" ADD VALUE 'support_cancelled';

-- DropIndex
DROP INDEX "bookings_expires_at_idx";

-- DropIndex
DROP INDEX "seat_locks_rider_id_expires_at_idx";

-- AlterTable
ALTER TABLE "bookings" ADD COLUMN     "accepted_at" TIMESTAMPTZ(3),
ADD COLUMN     "driver_id" UUID NOT NULL,
ADD COLUMN     "earned_inr" INTEGER NOT NULL DEFAULT 0,
ADD COLUMN     "paid_inr" INTEGER NOT NULL DEFAULT 0,
ADD COLUMN     "picked_up_without_code" BOOLEAN NOT NULL DEFAULT false,
ADD COLUMN     "refunded_inr" INTEGER NOT NULL DEFAULT 0,
ADD COLUMN     "wrong_code_count" INTEGER NOT NULL DEFAULT 0;

-- AlterTable
ALTER TABLE "seat_locks" ADD COLUMN     "status" "seat_lock_status" NOT NULL DEFAULT 'active';

-- CreateTable
CREATE TABLE "payments" (
    "id" UUID NOT NULL,
    "booking_id" UUID NOT NULL,
    "provider_order_id" TEXT,
    "checkout_url" TEXT,
    "amount_inr" INTEGER NOT NULL,
    "status" "payment_status" NOT NULL DEFAULT 'created',
    "reconcile_at" TIMESTAMPTZ(6),
    "attempt_count" INTEGER NOT NULL DEFAULT 0,
    "revision" INTEGER NOT NULL DEFAULT 0,

    CONSTRAINT "payments_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ledger_entries" (
    "id" UUID NOT NULL,
    "serial_no" BIGSERIAL NOT NULL,
    "user_id" UUID NOT NULL,
    "kind" "ledger_entry_kind" NOT NULL,
    "reason" "ledger_entry_reason" NOT NULL,
    "amount_inr" INTEGER NOT NULL,
    "booking_id" UUID,
    "payout_id" UUID,
    "at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "ledger_entries_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "bank_accounts" (
    "user_id" UUID NOT NULL,
    "encrypted_details" BYTEA NOT NULL,
    "bank_name" TEXT NOT NULL,
    "last_digits" TEXT NOT NULL,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "bank_accounts_pkey" PRIMARY KEY ("user_id")
);

-- CreateTable
CREATE TABLE "unpaid_earnings" (
    "booking_id" UUID NOT NULL,
    "driver_id" UUID NOT NULL,
    "amount_inr" INTEGER NOT NULL,
    "payout_at" TIMESTAMPTZ(3),

    CONSTRAINT "unpaid_earnings_pkey" PRIMARY KEY ("booking_id")
);

-- CreateTable
CREATE TABLE "payouts" (
    "id" UUID NOT NULL,
    "user_id" UUID NOT NULL,
    "amount_inr" INTEGER NOT NULL,
    "encrypted_details" BYTEA,
    "bank_name" TEXT NOT NULL,
    "last_digits" TEXT NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "sent_at" TIMESTAMPTZ(3),

    CONSTRAINT "payouts_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE UNIQUE INDEX "payments_booking_id_key" ON "payments"("booking_id");

-- CreateIndex
CREATE INDEX "payments_reconcile_at_idx" ON "payments"("reconcile_at");

-- CreateIndex
CREATE UNIQUE INDEX "ledger_entries_payout_id_key" ON "ledger_entries"("payout_id");

-- CreateIndex
CREATE INDEX "ledger_entries_user_id_at_id_idx" ON "ledger_entries"("user_id", "at", "id");

-- CreateIndex
CREATE INDEX "ledger_entries_user_id_kind_at_id_idx" ON "ledger_entries"("user_id", "kind", "at", "id");

-- CreateIndex
CREATE INDEX "ledger_entries_booking_id_idx" ON "ledger_entries"("booking_id");

-- CreateIndex
CREATE INDEX "unpaid_earnings_driver_id_idx" ON "unpaid_earnings"("driver_id");

-- CreateIndex
CREATE INDEX "unpaid_earnings_payout_at_idx" ON "unpaid_earnings"("payout_at");

-- CreateIndex
CREATE INDEX "payouts_sent_at_idx" ON "payouts"("sent_at");

-- CreateIndex
CREATE INDEX "bookings_driver_id_status_expires_at_id_idx" ON "bookings"("driver_id", "status", "expires_at", "id");

-- CreateIndex
CREATE INDEX "seat_locks_rider_id_status_idx" ON "seat_locks"("rider_id", "status");

-- CreateIndex
CREATE INDEX "seat_locks_ride_id_rider_id_idx" ON "seat_locks"("ride_id", "rider_id");

-- AddForeignKey
ALTER TABLE "payments" ADD CONSTRAINT "payments_booking_id_fkey" FOREIGN KEY ("booking_id") REFERENCES "bookings"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_booking_id_fkey" FOREIGN KEY ("booking_id") REFERENCES "bookings"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_payout_id_fkey" FOREIGN KEY ("payout_id") REFERENCES "payouts"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "bank_accounts" ADD CONSTRAINT "bank_accounts_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "unpaid_earnings" ADD CONSTRAINT "unpaid_earnings_booking_id_fkey" FOREIGN KEY ("booking_id") REFERENCES "bookings"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- A booking can never give out more than it took in.
ALTER TABLE bookings ADD CONSTRAINT bookings_totals_balance CHECK (
  paid_inr IN (0, amount_inr)
  AND refunded_inr >= 0
  AND earned_inr >= 0
  AND refunded_inr + earned_inr <= paid_inr
);

ALTER TABLE ledger_entries
  ADD CONSTRAINT ledger_entries_amount_sign
    CHECK (amount_inr > 0 OR (kind = 'earning' AND amount_inr < 0)),
  ADD CONSTRAINT ledger_entries_one_subject
    CHECK ((kind = 'payout') = (payout_id IS NOT NULL) AND (kind = 'payout') = (booking_id IS NULL));

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER ledger_entries_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
