CREATE EXTENSION IF NOT EXISTS btree_gist;

-- No two claims may hold the same seat of a ride over overlapping parts of its route.
ALTER TABLE seat_claims
  ADD CONSTRAINT seat_claims_range_not_empty CHECK (from_metres < to_metres),
  ADD CONSTRAINT seat_claims_no_overlap
    EXCLUDE USING gist (ride_id WITH =, seat_no WITH =, int4range(from_metres, to_metres) WITH &&);
