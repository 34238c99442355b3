-- Who is told of what.

CREATE FUNCTION private.tell_of_standing() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  what app.news_kind := CASE
    WHEN NEW.id = app.user_id() THEN NULL
    WHEN NEW.turned_down THEN 'turned_down'
    WHEN NEW.membership = 'removed' THEN 'removed'
    WHEN NEW.group_id IS NULL THEN 'group_ended'
    WHEN NEW.group_id IS DISTINCT FROM OLD.group_id THEN NULL
    WHEN OLD.membership = 'pending' THEN 'approved'
    WHEN NEW.role = 'overseer' THEN 'made_overseer'
    ELSE 'stood_down'
  END;
BEGIN
  INSERT INTO news (user_id, kind, group_name)
  SELECT NEW.id, what, name FROM groups WHERE id = OLD.group_id AND what IS NOT NULL;

  -- This row tells one request to join from the next, and lasts only as long as its request.
  DELETE FROM news WHERE other_id = NEW.id AND kind = 'asked_to_join';
  PERFORM private.tell(created_by, 'asked_to_join', id, NEW.id) FROM groups
  WHERE id = NEW.group_id AND NEW.membership = 'pending';
  RETURN NULL;
END $$;

CREATE TRIGGER tell_of_standing AFTER UPDATE ON users FOR EACH ROW
WHEN ((OLD.group_id, OLD.membership, OLD.role) IS DISTINCT FROM (NEW.group_id, NEW.membership, NEW.role))
EXECUTE FUNCTION private.tell_of_standing();

CREATE FUNCTION private.tell_new_admin() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM news WHERE group_id = NEW.id AND kind = 'asked_to_join';
  -- An admin is an overseer too, and one card says both.
  DELETE FROM news WHERE user_id = NEW.created_by AND kind = 'made_overseer' AND created_at = app.now();
  INSERT INTO news (user_id, kind, group_name) VALUES (NEW.created_by, 'made_admin', NEW.name);
  RETURN NULL;
END $$;

CREATE TRIGGER tell_new_admin AFTER UPDATE OF created_by ON groups FOR EACH ROW
WHEN (OLD.created_by <> NEW.created_by) EXECUTE FUNCTION private.tell_new_admin();

CREATE FUNCTION private.tell_of_transfer() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  one_left boolean :=
    NOT (private.is_active_in(NEW.from_id, NEW.group_id) AND private.is_active_in(NEW.to_id, NEW.group_id));
BEGIN
  -- These marks go with their notes, which would tell whoever has lost the RV when it is deleted.
  DELETE FROM news WHERE kind = 'note' AND user_id = CASE NEW.kind WHEN 'permanent' THEN NEW.from_id ELSE NEW.to_id END
    AND subject_id IN (SELECT id FROM intervention_notes WHERE rv_id = NEW.rv_id);

  IF NEW.kind = 'permanent' THEN
    PERFORM private.tell(NEW.from_id, 'handed_over', NEW.group_id, NEW.to_id, NEW.id);
  -- Any deeper, the loan ended because its owner's midnight moved.
  ELSIF NEW.ends_at >= private.today_for(NEW.from_id) AND (one_left OR pg_trigger_depth() = 1) THEN
    PERFORM private.tell(reader, CASE
      WHEN one_left THEN 'loan_cut_short'::app.news_kind
      WHEN reader = app.user_id() THEN 'you_ended_loan'
      ELSE 'other_ended_loan'
    END, NEW.group_id, other, NEW.id)
    FROM (VALUES (NEW.from_id, NEW.to_id), (NEW.to_id, NEW.from_id)) parties (reader, other);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER tell_of_transfer AFTER UPDATE OF state ON transfers FOR EACH ROW
WHEN (OLD.state <> NEW.state AND (NEW.state = 'returned' OR (NEW.state = 'completed' AND NEW.kind = 'permanent')))
EXECUTE FUNCTION private.tell_of_transfer();

-- The request's own row says what happened. This keeps it in the Inbox of someone who is away for weeks.
CREATE FUNCTION private.tell_of_withdrawal() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM private.tell(reader, 'withdrawn', NEW.group_id, NULL, NEW.id)
  FROM (SELECT CASE TG_ARGV[0] WHEN 'owner' THEN NEW.from_id ELSE NEW.to_id END) told (reader)
  WHERE reader <> app.user_id();
  RETURN NULL;
END $$;

CREATE TRIGGER tell_of_withdrawal AFTER UPDATE OF state ON transfers FOR EACH ROW
WHEN (OLD.state <> NEW.state AND NEW.state = 'cancelled' AND NEW.owner_approved_at IS NOT NULL)
EXECUTE FUNCTION private.tell_of_withdrawal('recipient');
CREATE TRIGGER tell_of_withdrawn_suggestion AFTER UPDATE OF state ON transfers FOR EACH ROW
WHEN (OLD.state <> NEW.state AND NEW.state = 'cancelled' AND NEW.owner_approved_at IS NULL)
EXECUTE FUNCTION private.tell_of_withdrawal('owner');
CREATE TRIGGER tell_of_withdrawal AFTER UPDATE OF state ON partner_requests FOR EACH ROW
WHEN (OLD.state <> NEW.state AND NEW.ending IN ('withdrawn', 'ended'))
EXECUTE FUNCTION private.tell_of_withdrawal('recipient');

CREATE FUNCTION private.is_unread(subject uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM news WHERE subject_id = subject AND kind = 'withdrawn' AND read_at IS NULL);

-- Requests go with their RV. One that was called off counts too, until its reader has learnt of that.
CREATE FUNCTION private.tell_of_deletion() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM private.tell(reader, what, in_group, other) FROM (
    SELECT to_id, 'transfer_deleted'::app.news_kind, group_id, from_id FROM transfers
    WHERE rv_id = OLD.id AND owner_approved_at IS NOT NULL AND private.is_unread(id)
    UNION
    SELECT suggested_by, 'suggestion_deleted', group_id, from_id FROM transfers
    WHERE rv_id = OLD.id AND owner_approved_at IS NULL AND state = 'proposed'
    UNION
    SELECT to_id, 'invitation_deleted', group_id, from_id FROM partner_requests r
    WHERE rv_id = OLD.id AND (private.is_unread(id) OR (state IN ('pending', 'accepted') AND NOT private.is_bygone(r, OLD)))
    UNION
    SELECT overseer_id, 'deleted_as_asked', OLD.group_id, OLD.owner_id FROM intervention_notes
    WHERE rv_id = OLD.id AND asks_to_delete
  ) told (reader, what, in_group, other)
  WHERE reader <> OLD.owner_id
    -- An overseer who has been stood down no longer sees the RV, and so does not hear of it.
    AND (what IN ('transfer_deleted', 'invitation_deleted') OR (SELECT role = 'overseer' FROM users WHERE id = reader));
  DELETE FROM news WHERE kind = 'withdrawn' AND subject_id = ANY (ARRAY(
    SELECT id FROM transfers WHERE rv_id = OLD.id UNION ALL SELECT id FROM partner_requests WHERE rv_id = OLD.id
  ));
  RETURN OLD;
END $$;

CREATE TRIGGER tell_of_deletion BEFORE DELETE ON return_visits FOR EACH ROW EXECUTE FUNCTION private.tell_of_deletion();

-- The row carries the note's read mark, and goes when the note does.
CREATE FUNCTION private.tell_of_note() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    DELETE FROM news WHERE subject_id = OLD.id AND kind = 'note';
  ELSE
    PERFORM private.tell(reader, 'note', group_id, NULL, NEW.id)
    FROM return_visits, LATERAL (SELECT owner_id UNION SELECT holder_id WHERE loan_ends_at > app.now()) readers (reader)
    WHERE id = NEW.rv_id AND reader <> NEW.overseer_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER tell_of_note AFTER INSERT OR DELETE ON intervention_notes FOR EACH ROW
EXECUTE FUNCTION private.tell_of_note();
