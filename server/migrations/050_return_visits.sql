CREATE TYPE app.progress_stage AS ENUM ('initial', 'interested', 'regular_discussion', 'study_offered', 'bible_study');
CREATE TYPE app.status AS ENUM ('active', 'dormant', 'inactive', 'archived');
CREATE DOMAIN app.interest AS smallint CHECK (VALUE IN (25, 50, 75, 100));
CREATE DOMAIN app.alias AS varchar(40) CHECK (btrim(VALUE) <> '');
CREATE DOMAIN app.location_text AS varchar(200) CHECK (btrim(VALUE) <> '');
CREATE DOMAIN app.latitude AS float8 CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN app.longitude AS float8 CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN app.time_ranges AS jsonb CHECK (
  jsonb_array_length(VALUE) <= 168 AND jsonb_array_length(VALUE) = jsonb_array_length(jsonb_path_query_array(VALUE,
    'strict $[*] ? (@.weekday >= 0 && @.weekday <= 6 && 0 <= @.startMin && @.startMin < @.endMin && @.endMin <= 1440)'
  ))
);

CREATE TABLE return_visits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL DEFAULT app.user_id() REFERENCES users ON DELETE CASCADE,
  -- Deferred, so that the owner's deletion has removed the row by the time this is checked.
  holder_id uuid NOT NULL REFERENCES users DEFERRABLE INITIALLY DEFERRED,
  group_id uuid REFERENCES groups,
  -- The policies compare this with the clock, so a stopped job cannot prolong a loan.
  loan_ends_at timestamptz,
  revision bigint NOT NULL DEFAULT app.new_revision(),
  changed_at timestamptz NOT NULL DEFAULT app.now(),
  alias app.alias NOT NULL,
  location_text app.location_text NOT NULL,
  area varchar(60),
  lat app.latitude,
  lng app.longitude,
  contact varchar(60),
  language varchar(21) NOT NULL DEFAULT 'en',
  best_times app.time_ranges NOT NULL DEFAULT '[]',
  interest app.interest NOT NULL DEFAULT 50,
  progress_stage app.progress_stage NOT NULL DEFAULT 'initial',
  archived boolean NOT NULL DEFAULT false,
  status app.status NOT NULL DEFAULT 'active',
  notes varchar(2000) NOT NULL DEFAULT '',
  last_visit_at app.wall_clock,
  last_met_at app.wall_clock,
  next_visit_at app.wall_clock,
  created_on date NOT NULL,
  created_at timestamptz NOT NULL DEFAULT app.now(),
  updated_at timestamptz NOT NULL DEFAULT app.now(),
  stamps app.stamps NOT NULL,
  -- When the job must next look at this row. Writes only bring it forward; the job alone puts it back.
  review_at timestamptz,
  CONSTRAINT whole_pin CHECK ((lat IS NULL) = (lng IS NULL)),
  CONSTRAINT loans_end CHECK ((holder_id = owner_id) = (loan_ends_at IS NULL))
) WITH (fillfactor = 85); -- Rows are rewritten often. With room on their page, the indexes stay as they are.
CREATE INDEX ON return_visits (owner_id);
CREATE INDEX ON return_visits (holder_id);
CREATE INDEX ON return_visits (group_id);
CREATE INDEX ON return_visits (review_at);

-- Whether the caller looks after an RV: its owner, or its holder while the loan runs.
CREATE FUNCTION app.tends(owner_id uuid, holder_id uuid, loan_ends_at timestamptz) RETURNS boolean LANGUAGE sql STABLE
RETURN owner_id = app.user_id() OR (holder_id = app.user_id() AND loan_ends_at > app.now());
GRANT EXECUTE ON FUNCTION app.tends TO rv_member;

ALTER TABLE return_visits ENABLE ROW LEVEL SECURITY;
-- The rule of sight, from which every record under an RV takes its own. It is three equalities, so that it runs
-- as three index scans however large the table is. The two that match most rows work their value out only once.
CREATE POLICY read_in_sight ON return_visits FOR SELECT TO rv_member USING (
  owner_id = (SELECT app.user_id())
  OR group_id = (SELECT app.overseen_group())
  OR (holder_id = app.user_id() AND loan_ends_at > app.now())
);
CREATE POLICY add_own ON return_visits FOR INSERT TO rv_member WITH CHECK (owner_id = app.user_id());
CREATE POLICY edit_tended ON return_visits FOR UPDATE TO rv_member USING (app.tends(owner_id, holder_id, loan_ends_at));
CREATE POLICY delete_own ON return_visits FOR DELETE TO rv_member USING (owner_id = app.user_id());
GRANT SELECT, DELETE,
  INSERT (id, alias, location_text, area, lat, lng, contact, language, best_times, interest, progress_stage, archived,
    notes, next_visit_at, created_at, updated_at, stamps),
  UPDATE (alias, location_text, area, lat, lng, contact, language, best_times, interest, progress_stage, archived,
    notes, next_visit_at, updated_at, stamps)
ON return_visits TO rv_member;

-- These three restate statusOn in rules, and a test holds the two equal.
CREATE FUNCTION private.dormant_on(last_met_at text, created_on date) RETURNS date LANGUAGE sql STABLE
RETURN coalesce(left(last_met_at, 10)::date, created_on) + 30;

CREATE FUNCTION private.inactive_on(last_met_at text, created_on date) RETURNS date LANGUAGE sql STABLE
RETURN coalesce(left(last_met_at, 10)::date, created_on) + 90;

CREATE FUNCTION private.status_on(archived boolean, last_met_at text, created_on date, today date) RETURNS app.status
LANGUAGE sql STABLE
RETURN CASE
  WHEN archived THEN 'archived'::app.status
  WHEN today >= private.inactive_on(last_met_at, created_on) THEN 'inactive'
  WHEN today >= private.dormant_on(last_met_at, created_on) THEN 'dormant'
  ELSE 'active'
END;

-- Keeps true the columns that follow from others.
CREATE FUNCTION private.derive_return_visit() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  owner users;
  zone text;
BEGIN
  -- The job's timetable is nothing that a phone holds.
  IF NEW.review_at IS DISTINCT FROM OLD.review_at AND NEW.status = OLD.status THEN
    RETURN NEW;
  END IF;
  NEW.revision := app.new_revision();
  NEW.changed_at := app.now();
  IF (NEW.owner_id, NEW.holder_id, NEW.group_id, NEW.archived, NEW.last_met_at, NEW.created_on)
    IS NOT DISTINCT FROM (OLD.owner_id, OLD.holder_id, OLD.group_id, OLD.archived, OLD.last_met_at, OLD.created_on)
  THEN
    RETURN NEW;
  END IF;

  SELECT * INTO owner FROM users WHERE id = NEW.owner_id;
  zone := private.zone_of(owner);
  NEW.holder_id := coalesce(NEW.holder_id, NEW.owner_id);
  NEW.group_id := CASE WHEN owner.membership = 'active' THEN owner.group_id END;
  NEW.created_on := coalesce(NEW.created_on, private.day_in(zone, NEW.created_at));
  NEW.status := private.status_on(NEW.archived, NEW.last_met_at, NEW.created_on, private.day_in(zone));
  NEW.review_at := least(NEW.review_at, private.start_of(private.dormant_on(NEW.last_met_at, NEW.created_on), zone));
  RETURN NEW;
END $$;

CREATE TRIGGER derive BEFORE INSERT OR UPDATE ON return_visits FOR EACH ROW
EXECUTE FUNCTION private.derive_return_visit();
CREATE TRIGGER refuse_deleted BEFORE INSERT ON return_visits FOR EACH ROW
EXECUTE FUNCTION private.refuse_deleted();
CREATE TRIGGER keep_deleted BEFORE DELETE ON return_visits FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.keep_deleted();

-- A write to a record under an RV draws the RV's revision anew, so that phones fetch it again.
CREATE FUNCTION private.touch_return_visit() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE return_visits SET changed_at = app.now() WHERE id = coalesce(NEW.rv_id, OLD.rv_id);
  RETURN NULL;
END $$;

-- The rule of sight again, for functions that run past the policies.
CREATE FUNCTION private.in_sight(rv return_visits) RETURNS boolean LANGUAGE sql STABLE
RETURN (app.tends(rv.owner_id, rv.holder_id, rv.loan_ends_at) OR rv.group_id = app.overseen_group()) IS TRUE;

CREATE FUNCTION private.seen_return_visit(rv_id uuid) RETURNS return_visits
LANGUAGE plpgsql AS $$
DECLARE
  rv return_visits;
BEGIN
  SELECT * INTO rv FROM return_visits WHERE id = rv_id;
  IF NOT private.in_sight(rv) THEN
    PERFORM app.refuse_unseen();
  END IF;
  RETURN rv;
END $$;
