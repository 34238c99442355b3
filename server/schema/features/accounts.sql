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
  UPDATE return_visits rv SET loan_ends_at = private.start_of(ends_at + 1, private.zone_of(NEW)) FROM transfers
  WHERE rv.id = rv_id AND from_id = NEW.id AND state = 'completed' AND kind = 'temporary' AND NOT NEW.paused;
  UPDATE return_visits SET review_at = app.now() WHERE owner_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER follow_zone AFTER UPDATE ON users FOR EACH ROW
WHEN ((OLD.time_zone, OLD.fallback_zone) <> (NEW.time_zone, NEW.fallback_zone)) EXECUTE FUNCTION private.follow_zone();

-- Left to the foreign keys, the user's visits would each be made anonymous just before they were deleted.
CREATE FUNCTION private.delete_owned_first() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM return_visits WHERE owner_id = OLD.id;
  RETURN OLD;
END $$;

CREATE TRIGGER delete_owned_first BEFORE DELETE ON users FOR EACH ROW EXECUTE FUNCTION private.delete_owned_first();

-- The circles of every RV whose history names the caller, which may be far from their present group.
CREATE FUNCTION private.circles_with_traces() RETURNS uuid[] LANGUAGE sql STABLE
RETURN ARRAY(
  SELECT DISTINCT private.circle_of(owner)
  FROM return_visits rv JOIN users owner ON owner.id = rv.owner_id
  WHERE rv.id = ANY (ARRAY(
    SELECT rv_id FROM visits WHERE publisher_id = app.user_id() OR partner_id = app.user_id()
    UNION SELECT rv_id FROM transfers
      WHERE from_id = app.user_id() OR to_id = app.user_id() OR suggested_by = app.user_id()
    UNION SELECT rv_id FROM partner_requests WHERE from_id = app.user_id() OR to_id = app.user_id()
    UNION SELECT rv_id FROM intervention_notes WHERE overseer_id = app.user_id()
  ))
);

-- Every reference to a user either goes with them or becomes null, so no row keeps their id.
CREATE FUNCTION app.delete_account(cancel_transfers boolean DEFAULT false, successor_id uuid DEFAULT NULL) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn(private.circles_with_traces());
BEGIN
  IF cancel_transfers IS NOT TRUE AND EXISTS (
    SELECT FROM return_visits rv
    WHERE id IN (SELECT rv_id FROM transfers WHERE from_id = caller.id) AND owner_id = caller.id
      AND private.has_open_transfer(rv)
  ) THEN
    PERFORM app.refuse(409, 'transfer_open.account', 'cancelTransfers');
  END IF;
  PERFORM app.leave_group(successor_id);
  DELETE FROM users WHERE id = caller.id;
END $$;
