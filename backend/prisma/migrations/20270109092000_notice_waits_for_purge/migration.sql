-- The lock waits for a purge that has anonymised the user but not committed, and then sees its result.
CREATE OR REPLACE FUNCTION skip_notice_to_purged_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT purged_at FROM users WHERE id = NEW.user_id FOR KEY SHARE) IS NOT NULL THEN
    RETURN NULL;
  END IF;
  RETURN NEW;
END;
$$;
