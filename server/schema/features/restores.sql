-- What follows a restore. A backup may hold members who have since been removed, so each group is paused until its
-- admin confirms it. access.sql says what a pause withholds.

CREATE FUNCTION private.copy_pause() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.paused := EXISTS (SELECT FROM groups WHERE id = NEW.group_id AND paused);
  RETURN NEW;
END $$;

CREATE TRIGGER copy_pause BEFORE UPDATE OF group_id ON users FOR EACH ROW EXECUTE FUNCTION private.copy_pause();

-- A paused loan is taken off its RV and lives on in its transfer, so the policies have nothing more to ask.
CREATE FUNCTION private.follow_pause() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET paused = NEW.paused WHERE group_id = NEW.id;
  IF NEW.paused THEN
    UPDATE return_visits SET holder_id = owner_id, loan_ends_at = NULL WHERE group_id = NEW.id AND holder_id <> owner_id;
    RETURN NULL;
  END IF;

  PERFORM private.expire_transfers(ARRAY(
    SELECT rv_id FROM transfers WHERE group_id = NEW.id AND private.is_live(state, kind)
  ));
  UPDATE return_visits rv SET holder_id = to_id, loan_ends_at = private.end_of_loan(ends_at, owner)
  FROM transfers t JOIN users owner ON owner.id = from_id
  WHERE rv.id = rv_id AND t.group_id = NEW.id AND state = 'completed' AND kind = 'temporary';
  UPDATE transfers SET state = 'completed' WHERE group_id = NEW.id AND state = 'introduced';
  -- Holders are owed the alerts that the owners have had meanwhile.
  UPDATE return_visits SET review_at = app.now() WHERE group_id = NEW.id AND holder_id <> owner_id;
  RETURN NULL;
END $$;

CREATE TRIGGER follow_pause AFTER UPDATE OF paused ON groups FOR EACH ROW
WHEN (OLD.paused <> NEW.paused) EXECUTE FUNCTION private.follow_pause();

CREATE FUNCTION app.confirm_members() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn();
BEGIN
  PERFORM private.require_may_manage(caller, caller.id);
  UPDATE groups SET paused = false WHERE id = caller.group_id AND paused;
END $$;

-- A join code is renewed too, since the backup's may have been withdrawn.
CREATE FUNCTION private.pause_group(wanted uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE groups SET paused = true WHERE id = wanted;
  PERFORM private.issue_join_code(wanted);
END $$;

-- For the host. Whatever the former admin may have confirmed, the new one confirms again.
CREATE FUNCTION private.replace_admin(wanted uuid, successor_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM private.lock_circles(wanted || ARRAY(SELECT private.circle_of(users) FROM users WHERE id = successor_id));
  PERFORM private.pause_group(wanted);
  UPDATE users SET role = 'publisher' WHERE id = (SELECT created_by FROM groups WHERE id = wanted);
  UPDATE users SET (group_id, membership, role) = (wanted, 'active', 'overseer') WHERE id = successor_id;
  UPDATE groups SET created_by = successor_id WHERE id = wanted;
END $$;
