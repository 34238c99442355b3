-- Deleting an account.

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
