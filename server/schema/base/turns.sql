-- Writers take turns within a circle: a group, or one person who has none. A circle is small and its writes are
-- short, so one lock taken first gives every race a single winner and leaves no order of row locks to get wrong.
-- Readers never wait.

CREATE FUNCTION private.circle_of(person users) RETURNS uuid LANGUAGE sql IMMUTABLE
RETURN coalesce(person.group_id, person.id);

CREATE FUNCTION private.lock_circles(circles uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(key)
  FROM (SELECT DISTINCT uuid_hash_extended(circle, 0) FROM unnest(circles) circle ORDER BY 1) keys (key);
END $$;

-- Returns the caller as they stand once it is their turn. A write that reaches into other circles names them here.
CREATE FUNCTION private.take_turn(other_circles uuid[] DEFAULT '{}') RETURNS users
LANGUAGE plpgsql AS $$
DECLARE
  caller users;
  locked uuid;
BEGIN
  LOOP
    BEGIN
      SELECT private.circle_of(users) INTO locked FROM users WHERE id = app.user_id();
      PERFORM private.lock_circles(other_circles || locked);
      SELECT * INTO caller FROM users WHERE id = app.user_id();
      IF NOT FOUND THEN
        PERFORM app.refuse(401, 'not_signed_in');
      END IF;
      IF private.circle_of(caller) = locked THEN
        RETURN caller;
      END IF;
      RAISE SQLSTATE 'RVMOV';
    EXCEPTION WHEN SQLSTATE 'RVMOV' THEN
      NULL; -- The caller changed circles while waiting. Leaving the block has released the stale lock.
    END;
  END LOOP;
END $$;

CREATE FUNCTION app.take_turn() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM private.take_turn();
END $$;
