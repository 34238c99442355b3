-- Everything that changes who belongs to a group, and in what role.

CREATE TRIGGER draw_revision BEFORE UPDATE ON groups FOR EACH ROW EXECUTE FUNCTION private.draw_revision();

CREATE FUNCTION private.touch_group() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE groups SET changed_at = app.now() WHERE id IN (OLD.group_id, NEW.group_id);
  RETURN NULL;
END $$;

CREATE TRIGGER touch_group AFTER UPDATE ON users FOR EACH ROW
WHEN ((OLD.group_id, OLD.membership, OLD.role, OLD.display_name, OLD.home_area)
  IS DISTINCT FROM (NEW.group_id, NEW.membership, NEW.role, NEW.display_name, NEW.home_area))
EXECUTE FUNCTION private.touch_group();

-- What follows from a change of group or role, whichever function made it.
CREATE FUNCTION private.follow_membership() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF OLD.membership = 'active' AND NEW.group_id IS DISTINCT FROM OLD.group_id THEN
    UPDATE transfers SET state = private.ended_state(state)
    WHERE private.is_live(state, kind)
      AND (from_id = NEW.id OR to_id = NEW.id OR (suggested_by = NEW.id AND owner_approved_at IS NULL));
    PERFORM private.settle_invitations(ARRAY(SELECT rv_id FROM partner_requests WHERE from_id = NEW.id OR to_id = NEW.id));
  END IF;

  UPDATE return_visits SET group_id = CASE WHEN NEW.membership = 'active' THEN NEW.group_id END
  WHERE owner_id = NEW.id AND group_id IS DISTINCT FROM CASE WHEN NEW.membership = 'active' THEN NEW.group_id END;

  -- A new overseer is owed the alerts that the others have had.
  IF NEW.role = 'overseer' THEN
    UPDATE return_visits SET review_at = app.now() WHERE group_id = NEW.group_id AND status = 'inactive';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER follow_membership AFTER UPDATE ON users FOR EACH ROW
WHEN ((OLD.group_id, OLD.membership, OLD.role) IS DISTINCT FROM (NEW.group_id, NEW.membership, NEW.role))
EXECUTE FUNCTION private.follow_membership();

CREATE FUNCTION private.forget_refusal() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.turned_down := false;
  RETURN NEW;
END $$;

CREATE TRIGGER forget_refusal BEFORE UPDATE OF group_id ON users FOR EACH ROW
WHEN (OLD.turned_down AND NEW.group_id IS NOT NULL) EXECUTE FUNCTION private.forget_refusal();

-- Eight characters, without the look-alikes 0, O, 1, I and L.
CREATE FUNCTION private.issue_join_code(for_group uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM join_codes WHERE group_id = for_group;
  LOOP
    INSERT INTO join_codes
    SELECT for_group,
      string_agg(substr('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 1 + get_byte(uuid_send(gen_random_uuid()), 0) % 31, 1), '')
    FROM generate_series(1, 8)
    ON CONFLICT (code) DO NOTHING;
    EXIT WHEN FOUND;
  END LOOP;
END $$;

CREATE FUNCTION private.require_no_group(caller users) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF caller.membership = 'pending' THEN
    PERFORM app.refuse(409, 'already_in_group.pending');
  ELSIF caller.membership = 'active' THEN
    PERFORM app.refuse(409, 'already_in_group.active');
  END IF;
END $$;

CREATE FUNCTION app.create_group(group_name text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn();
  created uuid;
BEGIN
  -- The same request, sent again because its answer was lost.
  IF EXISTS (
    SELECT FROM groups WHERE created_by = caller.id AND name = group_name
      AND NOT EXISTS (SELECT FROM users WHERE group_id = groups.id AND id <> caller.id)
  ) THEN
    RETURN;
  END IF;
  PERFORM private.require_no_group(caller);
  INSERT INTO groups (name, created_by) VALUES (group_name, caller.id) RETURNING id INTO created;
  PERFORM private.issue_join_code(created);
  UPDATE users SET (group_id, membership, role) = (created, 'active', 'overseer') WHERE id = caller.id;
END $$;

CREATE FUNCTION app.join_group(join_code text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn(ARRAY(SELECT group_id FROM join_codes WHERE code = join_code));
  wanted uuid := (SELECT group_id FROM join_codes WHERE code = join_code);
BEGIN
  IF caller.group_id = wanted AND caller.membership = 'pending' THEN
    RETURN;
  END IF;
  IF wanted IS NULL THEN
    PERFORM app.refuse(404, 'unknown_join_code', 'joinCode');
  END IF;
  PERFORM private.require_no_group(caller);
  UPDATE users SET (group_id, membership, role) = (wanted, 'pending', 'publisher') WHERE id = caller.id;
END $$;

CREATE FUNCTION app.renew_join_code() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn();
BEGIN
  PERFORM private.require_may_renew_code(caller);
  PERFORM private.issue_join_code(caller.group_id);
END $$;

CREATE FUNCTION app.set_areas(names text[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM app.take_turn();
  UPDATE groups SET areas = names WHERE id = app.active_group();
  IF NOT FOUND THEN
    PERFORM app.refuse(403, 'forbidden.areas');
  END IF;
END $$;

CREATE TYPE app.member_action AS ENUM ('approve', 'decline', 'remove', 'promote', 'demote');

CREATE FUNCTION app.act_on_member(member_id uuid, action app.member_action) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn();
  standing app.membership := (SELECT membership FROM users WHERE id = member_id);
BEGIN
  PERFORM private.require_may_manage(caller, member_id);
  IF member_id = caller.id AND action IN ('remove', 'demote') THEN
    PERFORM app.refuse(409, 'is_admin');
  ELSIF standing = 'pending' AND action IN ('promote', 'demote') THEN
    PERFORM app.refuse(409, 'not_approved.member');
  ELSIF standing <> 'pending' AND action = 'decline' THEN
    PERFORM app.refuse(409, 'already_approved');
  END IF;

  CASE action
    WHEN 'approve' THEN UPDATE users SET membership = 'active' WHERE id = member_id AND membership = 'pending';
    WHEN 'promote' THEN UPDATE users SET role = 'overseer' WHERE id = member_id AND role <> 'overseer';
    WHEN 'demote' THEN UPDATE users SET role = 'publisher' WHERE id = member_id AND role <> 'publisher';
    WHEN 'decline' THEN UPDATE users SET (group_id, membership, turned_down) = (NULL, NULL, true) WHERE id = member_id;
    WHEN 'remove' THEN
      UPDATE users SET (group_id, membership, role, turned_down) = (NULL, 'removed', 'publisher', standing = 'pending')
      WHERE id = member_id;
  END CASE;
END $$;

-- Also withdraws a request to join.
CREATE FUNCTION app.leave_group(successor_id uuid DEFAULT NULL) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn();
  ends_group boolean := NOT EXISTS (
    SELECT FROM users WHERE group_id = caller.group_id AND membership = 'active' AND id <> caller.id
  );
BEGIN
  IF private.is_admin(caller) AND NOT ends_group THEN
    IF successor_id IS NULL THEN
      PERFORM app.refuse(409, 'successor_needed', 'successorId');
    ELSIF successor_id = caller.id OR NOT private.is_active_in(successor_id, caller.group_id) THEN
      PERFORM app.refuse(400, 'not_a_member.successor', 'successorId');
    END IF;
    UPDATE users SET role = 'overseer' WHERE id = successor_id;
    UPDATE groups SET created_by = successor_id WHERE id = caller.group_id;
  END IF;

  UPDATE users SET (group_id, membership, role) = (NULL, NULL, 'publisher')
  WHERE id = caller.id OR (ends_group AND group_id = caller.group_id);
  IF ends_group THEN
    DELETE FROM groups WHERE id = caller.group_id;
  END IF;
END $$;
