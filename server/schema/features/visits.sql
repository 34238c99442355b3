-- This runs before the policies do, so it leaves to them anyone who may not log the visit at all.
CREATE FUNCTION private.check_company() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- Someone the author had invited may have left the group while the visit waited on a phone.
  IF NEW.partner_id IS NOT NULL AND NEW.partner_id IS DISTINCT FROM OLD.partner_id AND (
    NEW.partner_id = NEW.publisher_id OR NOT (
      private.is_active_in(NEW.partner_id, (SELECT group_id FROM users WHERE id = app.user_id() AND membership = 'active'))
      OR EXISTS (SELECT FROM transfers WHERE from_id = NEW.publisher_id AND to_id = NEW.partner_id)
      OR EXISTS (SELECT FROM partner_requests WHERE from_id = NEW.publisher_id AND to_id = NEW.partner_id)
    )
  ) AND (
    (SELECT app.tends(owner_id, holder_id, loan_ends_at) FROM return_visits WHERE id = NEW.rv_id)
    OR app.tended_lately(NEW.rv_id, NEW.created_at)
  ) THEN
    -- The partner may have joined after the backup, which is no reason to lose the visit.
    IF (SELECT paused FROM users WHERE id = app.user_id())
      OR EXISTS (SELECT FROM private.restores WHERE restored_at > NEW.updated_at)
    THEN
      NEW.partner_id := NULL;
    ELSE
      PERFORM app.refuse(400, 'not_a_member.partner', 'partnerId');
    END IF;
  END IF;

  -- A visit that falls short of an introduction is kept as an ordinary one.
  IF NEW.is_introduction AND OLD.is_introduction IS NOT TRUE THEN
    NEW.is_introduction := NEW.outcome = 'met' AND EXISTS (
      SELECT FROM transfers
      WHERE rv_id = NEW.rv_id AND state = 'accepted' AND from_id = NEW.publisher_id AND to_id = NEW.partner_id
        AND accepted_on <= left(NEW.visited_at, 10)::date AND (ends_at IS NULL OR ends_at >= private.today_for(from_id))
    );
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION private.after_visits_written() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  most int;
BEGIN
  WITH dated AS (
    UPDATE return_visits rv
    SET last_visit_at = last_visit, last_met_at = last_met, revision = DEFAULT, changed_at = (SELECT app.now())
    FROM (SELECT DISTINCT rv_id FROM written) touched, LATERAL (
      SELECT max(visited_at), max(visited_at) FILTER (WHERE outcome = 'met'), count(*)
      FROM visits WHERE rv_id = touched.rv_id
    ) history (last_visit, last_met, logged)
    WHERE rv.id = ANY (ARRAY[touched.rv_id])
    RETURNING logged
  )
  SELECT max(logged) INTO most FROM dated;

  IF TG_OP = 'INSERT' AND most > 5000 THEN
    PERFORM app.refuse(409, 'limit_reached.visits', params => '{"limit": 5000}');
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION private.check_visit_dates() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  today text := left(app.instant(app.now()), 10);
  visit record;
BEGIN
  -- No zone is more than a day behind UTC, so only a later date needs the owner's clock.
  FOR visit IN SELECT id, rv_id, visited_at FROM written WHERE left(visited_at, 10) > today LOOP
    IF TG_OP = 'UPDATE' THEN
      CONTINUE WHEN EXISTS (SELECT FROM former WHERE id = visit.id AND visited_at = visit.visited_at);
    END IF;
    IF left(visit.visited_at, 10)::date > (SELECT private.today_for(owner_id) + 1 FROM return_visits WHERE id = visit.rv_id) THEN
      PERFORM app.refuse(400, 'in_the_future', 'visitedAt');
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE FUNCTION private.complete_introduction() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF OLD.is_introduction IS NOT TRUE THEN
    UPDATE transfers SET state = 'introduced' WHERE rv_id = NEW.rv_id AND state = 'accepted';
    -- In a paused group the RV changes hands when the admin confirms.
    UPDATE transfers SET state = 'completed'
    WHERE rv_id = NEW.rv_id AND state = 'introduced' AND NOT (SELECT paused FROM groups WHERE id = group_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER check_company BEFORE INSERT OR UPDATE ON visits FOR EACH ROW
WHEN (NEW.partner_id IS NOT NULL OR NEW.is_introduction) EXECUTE FUNCTION private.check_company();
CREATE TRIGGER admit AFTER INSERT ON visits REFERENCING NEW TABLE AS written
EXECUTE FUNCTION private.refuse_deleted();
CREATE TRIGGER keep_deleted BEFORE DELETE ON visits FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.keep_deleted();
CREATE TRIGGER check_new_dates AFTER INSERT ON visits REFERENCING NEW TABLE AS written
EXECUTE FUNCTION private.check_visit_dates();
CREATE TRIGGER check_changed_dates AFTER UPDATE ON visits REFERENCING NEW TABLE AS written OLD TABLE AS former
EXECUTE FUNCTION private.check_visit_dates();
CREATE TRIGGER complete_introduction AFTER INSERT OR UPDATE ON visits FOR EACH ROW
WHEN (NEW.is_introduction) EXECUTE FUNCTION private.complete_introduction();
CREATE TRIGGER after_insert AFTER INSERT ON visits REFERENCING NEW TABLE AS written
EXECUTE FUNCTION private.after_visits_written();
CREATE TRIGGER after_update AFTER UPDATE ON visits REFERENCING NEW TABLE AS written
EXECUTE FUNCTION private.after_visits_written();
CREATE TRIGGER after_delete AFTER DELETE ON visits REFERENCING OLD TABLE AS written
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.after_visits_written();
