-- State of the stand-ins, shared by every process on the database. Applied at each start.
CREATE SCHEMA IF NOT EXISTS dev;

CREATE TABLE IF NOT EXISTS dev.settings (
  key text PRIMARY KEY,
  value jsonb NOT NULL,
  version integer NOT NULL DEFAULT 1
);

CREATE TABLE IF NOT EXISTS dev.sms (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  idempotency_key text NOT NULL UNIQUE,
  recipient text NOT NULL,
  text text NOT NULL
);

CREATE TABLE IF NOT EXISTS dev.orders (
  order_id text PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  booking_id text NOT NULL UNIQUE,
  amount_inr integer NOT NULL,
  outcome text NOT NULL,
  resolves_at timestamptz NOT NULL,
  final_state text
);

CREATE TABLE IF NOT EXISTS dev.refunds (
  idempotency_key text PRIMARY KEY,
  order_id text NOT NULL REFERENCES dev.orders,
  amount_inr integer NOT NULL
);
CREATE INDEX IF NOT EXISTS refunds_order_id_idx ON dev.refunds (order_id);

CREATE TABLE IF NOT EXISTS dev.payouts (
  idempotency_key text PRIMARY KEY,
  amount_inr integer NOT NULL
);

CREATE OR REPLACE VIEW dev.order_statuses AS
SELECT
  sequence,
  order_id AS "orderId",
  booking_id AS "bookingId",
  state,
  CASE state WHEN 'authorized' THEN amount_inr ELSE 0 END AS "heldInr",
  CASE state WHEN 'captured' THEN amount_inr ELSE 0 END AS "capturedInr",
  (
    SELECT coalesce(sum(refunds.amount_inr), 0)::integer
    FROM dev.refunds
    WHERE refunds.order_id = orders.order_id
  ) AS "refundedInr"
FROM dev.orders, LATERAL (
  SELECT CASE
    WHEN final_state IS NOT NULL THEN final_state
    WHEN outcome = 'hang' OR resolves_at > clock_timestamp() THEN 'pending'
    WHEN outcome = 'fail' THEN 'failed'
    ELSE 'authorized'
  END AS state
) AS resolved;
