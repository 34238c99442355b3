-- How one change from a phone is written. All of this runs as the caller, so policies and column grants decide.
-- A create whose id is taken goes on as an update: the caller's own record is merged, and another's is not found.
-- A write_ function returns false when the caller may read the record but not write it.
-- The functions are alike but apart, because only static SQL keeps its plans.

CREATE TYPE app.change AS (change_id uuid, op text, entity text, id uuid, fields jsonb, stamp timestamptz);

-- The fields that beat what is stored, with the row's new stamps. On equal stamps the later arrival wins.
-- A stamp well into the future dates from a server clock that has since been put right, and protects nothing.
-- A loop over so few fields is several times quicker than starting a query.
CREATE FUNCTION app.winning_fields(change app.change, stamps jsonb DEFAULT '{}') RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
DECLARE
  stamp text COLLATE "C" := app.instant(change.stamp);
  names jsonb := jsonb_path_query_array(change.fields, '$.keyvalue().key');
  name text;
BEGIN
  FOR place IN 0 .. jsonb_array_length(names) - 1 LOOP
    name := names ->> place;
    IF stamp < stamps ->> name AND (stamps ->> name)::timestamptz < app.now() + interval '1 minute' THEN
      change.fields := change.fields - name;
    ELSE
      stamps := stamps || jsonb_build_object(name, stamp);
    END IF;
  END LOOP;
  RETURN change.fields || jsonb_build_object('stamps', stamps);
END $$;

CREATE FUNCTION app.write_return_visit(change app.change) RETURNS boolean
LANGUAGE plpgsql AS $$
DECLARE
  rv return_visits;
BEGIN
  IF change.op = 'create' THEN
    rv := jsonb_populate_record(rv, app.winning_fields(change));
    INSERT INTO return_visits (id, alias, location_text, area, lat, lng, contact, language, best_times, interest,
      progress_stage, archived, notes, next_visit_at, created_at, updated_at, stamps)
    VALUES (change.id, rv.alias, rv.location_text, rv.area, rv.lat, rv.lng, rv.contact, coalesce(rv.language, 'en'),
      coalesce(rv.best_times, '[]'), coalesce(rv.interest, 50), coalesce(rv.progress_stage, 'initial'),
      coalesce(rv.archived, false), coalesce(rv.notes, ''), rv.next_visit_at, change.stamp, change.stamp, rv.stamps)
    ON CONFLICT DO NOTHING;
    IF FOUND THEN
      RETURN true;
    END IF;
  END IF;

  SELECT * INTO rv FROM return_visits WHERE id = change.id;
  IF NOT FOUND THEN
    PERFORM app.refuse_unseen();
  ELSIF change.op = 'delete' THEN
    DELETE FROM return_visits WHERE id = change.id;
  ELSE
    rv := jsonb_populate_record(rv, app.winning_fields(change, rv.stamps));
    IF change.fields ? 'archived' THEN
      UPDATE return_visits SET archived = rv.archived WHERE id = change.id;
    END IF;
    UPDATE return_visits
    SET (alias, location_text, area, lat, lng, contact, language, best_times, interest, progress_stage, notes,
      next_visit_at, updated_at, stamps)
    = (rv.alias, rv.location_text, rv.area, rv.lat, rv.lng, rv.contact, rv.language, rv.best_times, rv.interest,
      rv.progress_stage, rv.notes, rv.next_visit_at, greatest(updated_at, change.stamp), rv.stamps)
    WHERE id = change.id;
  END IF;
  RETURN FOUND;
END $$;

CREATE FUNCTION app.write_visit(change app.change) RETURNS boolean
LANGUAGE plpgsql AS $$
DECLARE
  visit visits;
BEGIN
  IF change.op = 'create' THEN
    visit := jsonb_populate_record(visit, app.winning_fields(change));
    INSERT INTO visits (id, rv_id, partner_id, visited_at, topic, outcome, is_introduction, notes, created_at,
      updated_at, stamps)
    VALUES (change.id, visit.rv_id, visit.partner_id, visit.visited_at, visit.topic, visit.outcome,
      coalesce(visit.is_introduction, false), visit.notes, change.stamp, change.stamp, visit.stamps)
    ON CONFLICT DO NOTHING;
    IF FOUND THEN
      RETURN true;
    END IF;
  END IF;

  SELECT * INTO visit FROM visits WHERE id = change.id;
  IF NOT FOUND OR visit.rv_id <> (change.fields ->> 'rv_id')::uuid THEN
    PERFORM app.refuse_unseen();
  ELSIF change.op = 'delete' THEN
    DELETE FROM visits WHERE id = change.id;
  ELSE
    visit := jsonb_populate_record(visit, app.winning_fields(change, visit.stamps));
    UPDATE visits
    SET (partner_id, visited_at, topic, outcome, is_introduction, notes, updated_at, stamps)
    = (visit.partner_id, visit.visited_at, visit.topic, visit.outcome, visit.is_introduction, visit.notes,
      greatest(updated_at, change.stamp), visit.stamps)
    WHERE id = change.id;
  END IF;
  RETURN FOUND;
END $$;

CREATE FUNCTION app.write_intervention_note(change app.change) RETURNS boolean
LANGUAGE plpgsql AS $$
DECLARE
  note intervention_notes;
BEGIN
  IF change.op = 'create' THEN
    note := jsonb_populate_record(note, app.winning_fields(change));
    INSERT INTO intervention_notes (id, rv_id, text, created_at, stamps)
    VALUES (change.id, note.rv_id, note.text, change.stamp, note.stamps)
    ON CONFLICT DO NOTHING;
    IF FOUND THEN
      RETURN true;
    END IF;
  END IF;

  SELECT * INTO note FROM intervention_notes WHERE id = change.id;
  IF NOT FOUND OR note.rv_id <> (change.fields ->> 'rv_id')::uuid THEN
    PERFORM app.refuse_unseen();
  ELSIF change.op = 'delete' THEN
    DELETE FROM intervention_notes WHERE id = change.id;
  ELSE
    note := jsonb_populate_record(note, app.winning_fields(change, note.stamps));
    UPDATE intervention_notes SET (text, stamps) = (note.text, note.stamps) WHERE id = change.id;
  END IF;
  RETURN FOUND;
END $$;

CREATE FUNCTION app.write_availability_slot(change app.change) RETURNS boolean
LANGUAGE plpgsql AS $$
DECLARE
  slot availability_slots;
BEGIN
  IF change.op = 'create' THEN
    slot := jsonb_populate_record(slot, app.winning_fields(change));
    INSERT INTO availability_slots (id, weekday, start_min, end_min, stamps)
    VALUES (change.id, slot.weekday, slot.start_min, slot.end_min, slot.stamps)
    ON CONFLICT DO NOTHING;
    IF FOUND THEN
      RETURN true;
    END IF;
  END IF;

  SELECT * INTO slot FROM availability_slots WHERE id = change.id;
  IF NOT FOUND THEN
    PERFORM app.refuse_unseen();
  ELSIF change.op = 'delete' THEN
    DELETE FROM availability_slots WHERE id = change.id;
  ELSE
    slot := jsonb_populate_record(slot, app.winning_fields(change, slot.stamps));
    UPDATE availability_slots
    SET (weekday, start_min, end_min, stamps) = (slot.weekday, slot.start_min, slot.end_min, slot.stamps)
    WHERE id = change.id;
  END IF;
  RETURN FOUND;
END $$;

CREATE FUNCTION app.write_user(change app.change) RETURNS boolean
LANGUAGE plpgsql AS $$
DECLARE
  me users;
BEGIN
  SELECT * INTO me FROM users WHERE id = change.id;
  IF NOT FOUND THEN
    PERFORM app.refuse_unseen();
  END IF;
  me := jsonb_populate_record(me, app.winning_fields(change, me.stamps));
  UPDATE users
  SET (display_name, home_area, home_lat, home_lng, languages, time_zone, fallback_zone, updated_at, stamps)
  = (me.display_name, me.home_area, me.home_lat, me.home_lng, me.languages, me.time_zone, me.fallback_zone,
    greatest(updated_at, change.stamp), me.stamps)
  WHERE id = change.id;
  RETURN FOUND;
END $$;

CREATE FUNCTION app.write_alert(change app.change) RETURNS boolean
LANGUAGE plpgsql AS $$
DECLARE
  alert alerts;
BEGIN
  SELECT * INTO alert FROM alerts WHERE id = change.id;
  IF NOT FOUND THEN
    PERFORM app.refuse_unseen();
  END IF;
  alert := jsonb_populate_record(alert, app.winning_fields(change, alert.stamps));
  UPDATE alerts SET (read_at, stamps) = (alert.read_at, alert.stamps) WHERE id = change.id;
  RETURN FOUND;
END $$;

GRANT EXECUTE ON FUNCTION app.winning_fields, app.write_return_visit, app.write_visit,
  app.write_intervention_note, app.write_availability_slot, app.write_user, app.write_alert
TO rv_member;
