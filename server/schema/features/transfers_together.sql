-- Several transfers proposed, or answered, at once. Each is still a transfer of its own, with its own introduction.

-- All or none. Each owner's share is a proposal of its own, since each owner answers for themselves.
CREATE FUNCTION app.propose_transfers(
  rv_ids uuid[], recipient uuid, how app.transfer_kind, last_day date DEFAULT NULL, why text DEFAULT NULL
) RETURNS uuid[]
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn();
  proposed uuid[];
BEGIN
  PERFORM private.seen_return_visit(id) FROM unnest(rv_ids) id;
  PERFORM private.transferable_return_visit(id) FROM unnest(rv_ids) id;

  -- The same proposal, sent again, is still one proposal.
  SELECT array_agg(id) INTO proposed FROM transfers
  WHERE rv_id = ANY (rv_ids) AND state = 'proposed' AND suggested_by IS NULL AND owner_approved_at IS NOT NULL
    AND (from_id, to_id, kind, ends_at, reason) IS NOT DISTINCT FROM (caller.id, recipient, how, last_day, why);
  IF cardinality(proposed) = cardinality(rv_ids) THEN
    RETURN proposed;
  END IF;

  proposed := ARRAY(SELECT app.propose_transfer(id, recipient, how, last_day, why) FROM unnest(rv_ids) id);
  UPDATE transfers t SET proposal_id = share.id
  FROM (
    SELECT from_id, gen_random_uuid() AS id FROM transfers WHERE id = ANY (proposed) AND proposal_id IS NULL
    GROUP BY from_id HAVING count(*) > 1
  ) share
  WHERE t.id = ANY (proposed) AND t.proposal_id IS NULL AND t.from_id = share.from_id;
  RETURN proposed;
END $$;

-- Returns those on which the step was taken. One that has gone or moved on since the caller looked is passed over,
-- so that it does not hold up the others. If that is so of all, the first one's refusal is the answer.
CREATE FUNCTION app.act_on_transfers(transfer_ids uuid[], action app.transfer_action) RETURNS uuid[]
LANGUAGE plpgsql AS $$
DECLARE
  transfer_id uuid;
  taken uuid[];
BEGIN
  PERFORM app.take_turn();
  FOREACH transfer_id IN ARRAY transfer_ids LOOP
    BEGIN
      taken := taken || app.act_on_transfer(transfer_id, action);
    EXCEPTION WHEN SQLSTATE 'RV404' OR SQLSTATE 'RV409' THEN
      NULL;
    END;
  END LOOP;
  RETURN coalesce(taken, ARRAY[app.act_on_transfer(transfer_ids[1], action)]);
END $$;
