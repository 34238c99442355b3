-- What follows from a change of name or time zone.

CREATE TRIGGER draw_revision BEFORE UPDATE ON users FOR EACH ROW EXECUTE FUNCTION private.draw_revision();

-- A new name shows on what is under way in the user's group. Whoever is gone keeps the name they knew.
CREATE FUNCTION private.follow_name() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE transfers t
  SET from_name = CASE WHEN from_id = NEW.id THEN NEW.display_name ELSE from_name END,
    to_name = CASE WHEN to_id = NEW.id THEN NEW.display_name ELSE to_name END
  FROM return_visits rv
  WHERE NEW.id IN (from_id, to_id) AND t.group_id = NEW.group_id AND rv.id = rv_id AND rv.group_id = NEW.group_id
    AND private.is_live(state, kind);

  UPDATE partner_requests r
  SET from_name = CASE WHEN from_id = NEW.id THEN NEW.display_name ELSE from_name END,
    to_name = CASE WHEN to_id = NEW.id THEN NEW.display_name ELSE to_name END
  FROM return_visits rv
  WHERE NEW.id IN (from_id, to_id) AND r.group_id = NEW.group_id AND rv.id = rv_id AND rv.group_id = NEW.group_id
    AND state IN ('pending', 'accepted') AND NOT private.is_bygone(r, rv);
  RETURN NULL;
END $$;

CREATE TRIGGER follow_name AFTER UPDATE ON users FOR EACH ROW
WHEN (OLD.display_name <> NEW.display_name AND NEW.membership = 'active') EXECUTE FUNCTION private.follow_name();

-- Midnight has moved, and with it the end of each loan and each day on which an RV lapses.
CREATE FUNCTION private.follow_zone() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- A loan that has ended by the old clock does not begin again.
  UPDATE transfers SET state = 'returned' FROM return_visits rv
  WHERE rv.id = rv_id AND from_id = NEW.id AND state = 'completed' AND kind = 'temporary'
    AND rv.loan_ends_at <= app.now();
  UPDATE return_visits rv SET loan_ends_at = private.end_of_loan(ends_at, NEW) FROM transfers
  WHERE rv.id = rv_id AND from_id = NEW.id AND state = 'completed' AND kind = 'temporary' AND NOT NEW.paused;
  UPDATE return_visits SET review_at = app.now() WHERE owner_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER follow_zone AFTER UPDATE ON users FOR EACH ROW
WHEN ((OLD.time_zone, OLD.fallback_zone) <> (NEW.time_zone, NEW.fallback_zone)) EXECUTE FUNCTION private.follow_zone();
