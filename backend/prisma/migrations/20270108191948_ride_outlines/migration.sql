-- CreateTable
CREATE TABLE "ride_outlines" (
    "ride_id" UUID NOT NULL,
    "duration_class" SMALLINT NOT NULL,
    "depart_at" TIMESTAMPTZ(3) NOT NULL,
    "changed_xid" xid8 NOT NULL,
    "needs_encoding" BOOLEAN NOT NULL,
    "outline" BYTEA,

    CONSTRAINT "ride_outlines_pkey" PRIMARY KEY ("ride_id")
);

-- CreateIndex
CREATE INDEX "ride_outlines_duration_class_depart_at_idx" ON "ride_outlines"("duration_class", "depart_at");

-- CreateIndex
CREATE INDEX "ride_outlines_changed_xid_idx" ON "ride_outlines"("changed_xid");

-- CreateIndex
CREATE INDEX "ride_outlines_needs_encoding_depart_at_idx" ON "ride_outlines"("needs_encoding", "depart_at");

-- AddForeignKey
ALTER TABLE "ride_outlines" ADD CONSTRAINT "ride_outlines_ride_id_fkey" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- The limits, in hours, are those of MAX_DURATIONS_MS in features/search/ride-index.
CREATE FUNCTION get_duration_class(vertex_seconds integer[]) RETURNS integer
LANGUAGE sql IMMUTABLE
RETURN width_bucket((vertex_seconds[cardinality(vertex_seconds)] - 1) / 3600, ARRAY[1, 2, 8, 32, 128]);

CREATE FUNCTION sync_ride_outline() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM ride_outlines WHERE ride_id = NEW.id;
  IF NEW.status IN ('scheduled', 'started') THEN
    INSERT INTO ride_outlines (ride_id, duration_class, depart_at, changed_xid, needs_encoding)
    VALUES (NEW.id, get_duration_class(NEW.vertex_seconds), NEW.depart_at, pg_current_xact_id(), true);
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER rides_insert_outline
  AFTER INSERT ON rides
  FOR EACH ROW EXECUTE FUNCTION sync_ride_outline();

CREATE TRIGGER rides_update_outline
  AFTER UPDATE OF polyline, vertex_seconds, distance_km, depart_at, preferences, status ON rides
  FOR EACH ROW
  WHEN (
    (OLD.polyline, OLD.vertex_seconds, OLD.distance_km, OLD.depart_at, OLD.preferences, OLD.status IN ('scheduled', 'started'))
    IS DISTINCT FROM
    (NEW.polyline, NEW.vertex_seconds, NEW.distance_km, NEW.depart_at, NEW.preferences, NEW.status IN ('scheduled', 'started'))
  )
  EXECUTE FUNCTION sync_ride_outline();

INSERT INTO ride_outlines (ride_id, duration_class, depart_at, changed_xid, needs_encoding)
SELECT id, get_duration_class(vertex_seconds), depart_at, pg_current_xact_id(), true
FROM rides WHERE status IN ('scheduled', 'started');
