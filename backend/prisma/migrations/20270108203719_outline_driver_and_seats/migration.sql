-- An outline also holds the ride's seat count, and its driver's gender and rating in tenths of a star.

CREATE TRIGGER rides_update_outline_seats
  AFTER UPDATE OF seats_offered ON rides
  FOR EACH ROW
  WHEN (OLD.seats_offered <> NEW.seats_offered)
  EXECUTE FUNCTION sync_ride_outline();

CREATE FUNCTION sync_driver_outlines() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE ride_outlines SET outline = NULL, needs_encoding = true, changed_xid = pg_current_xact_id()
  FROM rides
  WHERE rides.id = ride_id AND driver_id = NEW.id AND status IN ('scheduled', 'started');
  RETURN NULL;
END
$$;

CREATE TRIGGER users_update_outlines
  AFTER UPDATE OF gender, rating_avg, rating_count ON users
  FOR EACH ROW
  WHEN (
    (OLD.gender, ceil(OLD.rating_avg * 10), OLD.rating_count = 0)
    IS DISTINCT FROM
    (NEW.gender, ceil(NEW.rating_avg * 10), NEW.rating_count = 0)
  )
  EXECUTE FUNCTION sync_driver_outlines();

UPDATE ride_outlines SET outline = NULL, needs_encoding = true;
