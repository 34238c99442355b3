-- After a restore an owner puts back others' visits with no author, and each author claims their own.

CREATE FUNCTION private.unknown_author() RETURNS uuid LANGUAGE sql IMMUTABLE
RETURN '00000000-0000-0000-0000-000000000000'::uuid;

-- Returns those of the visits that the caller has claimed, now or before.
CREATE FUNCTION app.claim_visits(visit_ids uuid[]) RETURNS SETOF uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn(ARRAY(
    SELECT private.circle_of(owner)
    FROM visits v JOIN return_visits rv ON rv.id = rv_id JOIN users owner ON owner.id = owner_id
    WHERE v.id = ANY (visit_ids) AND claimant_id = app.user_id() AND publisher_id IS NULL
  ));
BEGIN
  UPDATE visits v SET publisher_id = caller.id, claimant_id = caller.id, partner_id = nullif(partner_id, caller.id)
  WHERE id = ANY (visit_ids) AND private.may_claim(v, caller);
  RETURN QUERY SELECT id FROM visits WHERE id = ANY (visit_ids) AND claimant_id = caller.id;
END $$;

CREATE FUNCTION private.forget_claimant() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE visits SET claimant_id = NULL WHERE claimant_id = OLD.id;
  RETURN OLD;
END $$;

CREATE TRIGGER forget_claimant BEFORE DELETE ON users FOR EACH ROW EXECUTE FUNCTION private.forget_claimant();
