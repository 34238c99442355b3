-- The default belongs to a role, and a dump may have been loaded by another.
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;

CREATE FUNCTION app.instant(moment timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(moment AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- The server turns this into an HTTP error, or into the verdict on one change. PROBLEMS in rules words each name.
CREATE FUNCTION app.refuse(status int, name text, field text DEFAULT NULL, params jsonb DEFAULT NULL) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION USING ERRCODE = 'RV' || status, MESSAGE = name,
    DETAIL = jsonb_strip_nulls(jsonb_build_object('name', name, 'field', field, 'params', params));
END $$;

-- The one answer for whatever is hidden, deleted or has never existed.
CREATE FUNCTION app.refuse_unseen() RETURNS void LANGUAGE sql
RETURN app.refuse(404, 'not_found.record');

CREATE FUNCTION private.draw_revision() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision := app.new_revision();
  NEW.changed_at := app.now();
  RETURN NEW;
END $$;

CREATE FUNCTION private.keep_deleted() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO private.deleted_ids VALUES (OLD.id, TG_TABLE_NAME) ON CONFLICT DO NOTHING;
  RETURN OLD;
END $$;

-- Its triggers are named to run first. Another refusal ahead of it would tell a deleted id from a hidden one.
CREATE FUNCTION private.refuse_deleted() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM app.refuse_unseen() FROM private.deleted_ids
  WHERE id = ANY (ARRAY(SELECT id FROM written)) AND table_name = TG_TABLE_NAME;
  RETURN NULL;
END $$;

-- False for a row that goes along with its parent. Depth alone could be faked with a trigger on a temporary table.
CREATE FUNCTION app.is_direct_write() RETURNS boolean LANGUAGE sql STABLE
RETURN pg_trigger_depth() = 0 OR row_security_active('users'::regclass);

-- A write to a record under an RV draws the RV's revision anew, so that phones fetch it again.
CREATE FUNCTION private.touch_return_visit() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE return_visits SET changed_at = app.now() WHERE id = coalesce(NEW.rv_id, OLD.rv_id);
  RETURN NULL;
END $$;

-- For transfers and partner requests. A name goes when its account does.
CREATE FUNCTION private.derive_addressed() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    NEW.group_id := (SELECT group_id FROM return_visits WHERE id = NEW.rv_id);
  END IF;
  IF NEW.from_id IS DISTINCT FROM OLD.from_id THEN
    NEW.from_name := (SELECT display_name FROM users WHERE id = NEW.from_id);
  END IF;
  IF NEW.to_id IS DISTINCT FROM OLD.to_id THEN
    NEW.to_name := (SELECT display_name FROM users WHERE id = NEW.to_id);
  END IF;
  NEW.revision := app.new_revision();
  RETURN NEW;
END $$;

-- Only a step dates them. An Inbox goes by that date, and a changed or deleted name must not bring a card back.
CREATE FUNCTION private.date_step() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := app.now();
  RETURN NEW;
END $$;
