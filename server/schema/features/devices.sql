-- A deleted account's devices must still hear that they are to erase it. Their rows keep nothing that says whose they were.
CREATE FUNCTION private.erase_devices_first() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE private.sessions
  SET user_id = NULL, name = '', last_seen_at = NULL, ended = true, erase_ordered_at = app.now()
  WHERE user_id = OLD.id AND NOT erased;
  RETURN OLD;
END $$;

CREATE TRIGGER erase_devices_first BEFORE DELETE ON users FOR EACH ROW EXECUTE FUNCTION private.erase_devices_first();
