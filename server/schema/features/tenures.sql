-- Keeps private.tenures, on which app.tended_lately in access.sql rests.

CREATE FUNCTION private.follow_hands() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- Whoever made the RV has had it from the start, and needs no row until they part with it.
  IF NEW.owner_id <> OLD.owner_id
    AND NOT EXISTS (SELECT FROM private.tenures WHERE rv_id = NEW.id AND user_id = OLD.owner_id AND ended_at IS NULL)
  THEN
    INSERT INTO private.tenures VALUES (NEW.id, OLD.owner_id, '-infinity');
  END IF;

  UPDATE private.tenures SET ended_at = least(app.now(), OLD.loan_ends_at)
  WHERE rv_id = NEW.id AND ended_at IS NULL AND user_id NOT IN (NEW.owner_id, NEW.holder_id);

  IF NEW.holder_id <> OLD.owner_id THEN
    INSERT INTO private.tenures VALUES (NEW.id, NEW.holder_id, app.now());
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER follow_hands AFTER UPDATE OF owner_id, holder_id ON return_visits FOR EACH ROW
WHEN ((OLD.owner_id, OLD.holder_id) <> (NEW.owner_id, NEW.holder_id)) EXECUTE FUNCTION private.follow_hands();

-- Leaving a group ends every claim on other people's RVs, and coming back renews none.
CREATE FUNCTION private.forget_tenures() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM private.tenures USING return_visits rv
  WHERE user_id = NEW.id AND rv.id = rv_id AND (rv.owner_id <> NEW.id OR ended_at IS NOT NULL);
  RETURN NULL;
END $$;

CREATE TRIGGER forget_tenures AFTER UPDATE OF group_id ON users FOR EACH ROW
WHEN (OLD.group_id IS DISTINCT FROM NEW.group_id) EXECUTE FUNCTION private.forget_tenures();
