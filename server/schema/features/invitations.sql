-- An invitation to come along on a visit, from its sending to its end.

CREATE TRIGGER derive BEFORE INSERT OR UPDATE ON partner_requests FOR EACH ROW
EXECUTE FUNCTION private.derive_addressed();
CREATE TRIGGER date_step BEFORE UPDATE OF state ON partner_requests FOR EACH ROW EXECUTE FUNCTION private.date_step();
CREATE TRIGGER touch_return_visit AFTER INSERT OR UPDATE ON partner_requests FOR EACH ROW
EXECUTE FUNCTION private.touch_return_visit();

CREATE FUNCTION private.has_passed(moment text, rv return_visits) RETURNS boolean LANGUAGE sql STABLE
RETURN (left(moment, 10)::date < private.today_for(rv.owner_id)) IS TRUE;

-- One that names no day is history 14 days after it was accepted, as in rules/src/invitations.ts. Otherwise its partner
-- would hear, for years, of what became of the RV.
CREATE FUNCTION private.is_bygone(request partner_requests, rv return_visits) RETURNS boolean LANGUAGE sql STABLE
RETURN private.has_passed(coalesce(request.proposed_at, (
  SELECT (private.day_in(private.zone_of(users), request.updated_at) + 14)::text FROM users
  WHERE id = rv.owner_id AND request.state = 'accepted'
)), rv);

-- Cancels those that can no longer take place. One that was accepted and whose day has passed is history, and stays.
CREATE FUNCTION private.settle_invitations(rv_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE partner_requests r SET state = 'cancelled',
    ending = CASE WHEN private.is_bygone(r, rv) THEN 'expired'::app.invitation_ending ELSE 'ended' END
  FROM return_visits rv
  WHERE r.rv_id = ANY (rv_ids) AND rv.id = r.rv_id AND state IN ('pending', 'accepted') AND CASE
    WHEN private.is_bygone(r, rv) THEN state = 'pending'
    ELSE rv.archived OR NOT private.is_active_in(from_id, r.group_id) OR NOT private.is_active_in(to_id, r.group_id)
      OR (from_id <> rv.owner_id AND NOT EXISTS (
        SELECT FROM transfers t
        WHERE t.rv_id = rv.id AND t.to_id = r.from_id AND t.state = 'completed' AND t.kind = 'temporary'
      ))
  END;
END $$;

-- The calls during a loan are its holder's, so the owner's invitations for those days end, unless they are to the holder.
CREATE FUNCTION private.follow_lending() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE partner_requests r SET state = 'cancelled', ending = 'ended' FROM return_visits rv
  WHERE r.rv_id = NEW.rv_id AND rv.id = r.rv_id AND state IN ('pending', 'accepted') AND to_id <> NEW.to_id
    AND NOT private.is_bygone(r, rv) AND (left(proposed_at, 10)::date > NEW.ends_at) IS NOT TRUE;
  RETURN NULL;
END $$;

CREATE TRIGGER follow_lending AFTER UPDATE OF state ON transfers FOR EACH ROW
WHEN (OLD.state <> NEW.state AND NEW.state = 'completed' AND NEW.kind = 'temporary')
EXECUTE FUNCTION private.follow_lending();

CREATE FUNCTION private.follow_archiving() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM private.settle_invitations(ARRAY[NEW.id]);
  RETURN NULL;
END $$;

CREATE TRIGGER follow_archiving AFTER UPDATE OF archived ON return_visits FOR EACH ROW
WHEN (NEW.archived AND NOT OLD.archived) EXECUTE FUNCTION private.follow_archiving();

CREATE FUNCTION app.invite_partner(for_rv uuid, partner uuid, for_time text DEFAULT NULL, note text DEFAULT NULL)
RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn();
  rv return_visits := private.tended_return_visit(for_rv);
  invited uuid;
BEGIN
  IF partner = caller.id OR NOT private.is_active_in(partner, rv.group_id) THEN
    PERFORM app.refuse(400, 'not_a_member.partner', 'toId');
  END IF;
  PERFORM private.require_not_archived(rv);

  -- The same invitation, sent again, is still one invitation.
  SELECT id INTO invited FROM partner_requests
  WHERE rv_id = rv.id AND state = 'pending'
    AND (from_id, to_id, proposed_at, message) IS NOT DISTINCT FROM (caller.id, partner, for_time, note);
  IF NOT FOUND THEN
    IF (SELECT count(*) FROM partner_requests WHERE rv_id = rv.id AND from_id = caller.id) >= 5000 THEN
      PERFORM app.refuse(409, 'limit_reached.invitations', params => '{"limit": 5000}');
    END IF;
    INSERT INTO partner_requests (rv_id, from_id, to_id, proposed_at, message)
    VALUES (rv.id, caller.id, partner, for_time, note) RETURNING id INTO invited;
    UPDATE return_visits SET review_at = least(review_at, app.now()) WHERE id = rv.id AND for_time IS NOT NULL;
  END IF;
  RETURN invited;
END $$;

CREATE FUNCTION private.require_not_history(request partner_requests) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF request.state = 'accepted' AND (SELECT private.is_bygone(request, rv) FROM return_visits rv WHERE id = request.rv_id)
  THEN
    PERFORM app.refuse(409, 'request_over.expired');
  END IF;
END $$;

-- Checks the caller, and returns the invitation as it stands today, whether or not the job has run.
CREATE FUNCTION private.invitation_to_act_on(request_id uuid, as_sender boolean) RETURNS partner_requests
LANGUAGE plpgsql AS $$
DECLARE
  request partner_requests;
BEGIN
  PERFORM private.take_turn();
  SELECT * INTO request FROM partner_requests WHERE id = request_id;
  IF as_sender THEN
    PERFORM private.require_may_withdraw(request);
  ELSE
    PERFORM private.require_may_answer(request);
  END IF;
  PERFORM private.expire_transfers(ARRAY[request.rv_id]);
  PERFORM private.settle_invitations(ARRAY[request.rv_id]);
  SELECT * INTO request FROM partner_requests WHERE id = request_id;
  IF as_sender THEN
    PERFORM private.require_not_history(request);
  END IF;
  RETURN request;
END $$;

CREATE FUNCTION private.refuse_as_over(request partner_requests) RETURNS void LANGUAGE sql
RETURN app.refuse(
  409, 'request_over.' || CASE WHEN request.ending IN ('moved', 'expired') THEN request.ending::text ELSE request.state::text END
);

CREATE FUNCTION app.answer_partner_request(request_id uuid, accepted boolean) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  answer app.request_state := CASE WHEN accepted THEN 'accepted' ELSE 'declined' END;
  request partner_requests := private.invitation_to_act_on(request_id, as_sender => false);
BEGIN
  IF request.state = 'pending' THEN
    UPDATE partner_requests SET state = answer WHERE id = request_id;
  ELSIF request.state <> answer THEN
    PERFORM private.refuse_as_over(request);
  END IF;
  RETURN request_id;
END $$;

-- A step of its own, so that a Decline on a stale screen cannot undo an acceptance.
CREATE FUNCTION app.back_out_of_invitation(request_id uuid) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  request partner_requests := private.invitation_to_act_on(request_id, as_sender => false);
BEGIN
  PERFORM private.require_not_history(request);
  IF request.state IN ('pending', 'accepted') THEN
    UPDATE partner_requests SET state = 'declined' WHERE id = request_id;
  ELSIF request.state <> 'declined' THEN
    PERFORM private.refuse_as_over(request);
  END IF;
  RETURN request_id;
END $$;

CREATE FUNCTION app.withdraw_invitation(request_id uuid) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  request partner_requests := private.invitation_to_act_on(request_id, as_sender => true);
BEGIN
  IF request.state IN ('pending', 'accepted') THEN
    UPDATE partner_requests SET state = 'cancelled', ending = 'withdrawn' WHERE id = request_id;
  ELSIF request.state = 'declined' OR request.ending = 'moved' THEN
    PERFORM private.refuse_as_over(request);
  END IF;
  RETURN request_id;
END $$;

-- A new invitation takes the old one's place, so an answer to the old time can never count for the new.
-- With no note it keeps its message, and with an empty one it has none.
CREATE FUNCTION app.move_invitation(request_id uuid, new_time text, note text) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  request partner_requests := private.invitation_to_act_on(request_id, as_sender => true);
  successor uuid;
BEGIN
  note := nullif(coalesce(note, request.message), '');
  IF private.has_passed(new_time, private.tended_return_visit(request.rv_id)) THEN
    PERFORM app.refuse(400, 'in_the_past', 'proposedAt');
  END IF;

  IF request.state IN ('pending', 'accepted') THEN
    IF (request.proposed_at, request.message) IS NOT DISTINCT FROM (new_time, note) THEN
      RETURN request_id;
    END IF;
    UPDATE partner_requests SET state = 'cancelled', ending = 'moved' WHERE id = request_id;
    successor := app.invite_partner(request.rv_id, request.to_id, new_time, note);
    UPDATE partner_requests SET moved_from = nullif(request.proposed_at, new_time) WHERE id = successor;
    RETURN successor;
  END IF;

  -- The same move, sent again, is still one move.
  SELECT id INTO successor FROM partner_requests
  WHERE rv_id = request.rv_id AND request.ending = 'moved' AND state IN ('pending', 'accepted')
    AND (from_id, to_id, proposed_at, message) IS NOT DISTINCT FROM (request.from_id, request.to_id, new_time, note);
  IF NOT FOUND THEN
    PERFORM private.refuse_as_over(request);
  END IF;
  RETURN successor;
END $$;
