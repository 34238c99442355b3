CREATE TYPE app.role AS ENUM ('publisher', 'overseer');
CREATE TYPE app.membership AS ENUM ('pending', 'active', 'removed');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email varchar(254) NOT NULL UNIQUE,
  display_name varchar(60) NOT NULL DEFAULT '',
  home_area varchar(60) NOT NULL DEFAULT '',
  -- The type rounds a home to 0.01°, since partner scores would otherwise locate it.
  home_lat numeric(4, 2) CHECK (home_lat BETWEEN -90 AND 90),
  home_lng numeric(5, 2) CHECK (home_lng BETWEEN -180 AND 180),
  languages text[] NOT NULL DEFAULT '{}' CHECK (cardinality(languages) <= 20),
  time_zone varchar(64) NOT NULL DEFAULT 'UTC',
  -- The zone's offset when it was set, with the POSIX sign, for a name that PostgreSQL does not know.
  fallback_zone text NOT NULL DEFAULT 'GMT' CHECK (fallback_zone ~ '^GMT([+-](0\d|1[0-4]):[0-5]\d)?$'),
  group_id uuid,
  role app.role NOT NULL DEFAULT 'publisher',
  membership app.membership,
  created_at timestamptz NOT NULL DEFAULT app.now(),
  updated_at timestamptz NOT NULL DEFAULT app.now(),
  stamps app.stamps NOT NULL,
  revision bigint NOT NULL DEFAULT app.new_revision(),
  changed_at timestamptz NOT NULL DEFAULT app.now(),
  CONSTRAINT whole_pin CHECK ((home_lat IS NULL) = (home_lng IS NULL)),
  CONSTRAINT members_have_a_group CHECK ((group_id IS NOT NULL) = (membership IN ('pending', 'active') IS TRUE)),
  CONSTRAINT overseers_are_active CHECK (role = 'publisher' OR membership IS NOT DISTINCT FROM 'active')
);
CREATE INDEX ON users (group_id);

-- A user's row is theirs alone. Fellow members learn of each other through app.members().
ALTER TABLE users ENABLE ROW LEVEL SECURITY;
CREATE POLICY read_own ON users FOR SELECT TO rv_member USING (id = app.user_id());
CREATE POLICY edit_own ON users FOR UPDATE TO rv_member USING (id = (SELECT app.user_id()));
GRANT SELECT,
  UPDATE (display_name, home_area, home_lat, home_lng, languages, time_zone, fallback_zone, updated_at, stamps)
ON users TO rv_member;

CREATE TRIGGER draw_revision BEFORE UPDATE ON users FOR EACH ROW EXECUTE FUNCTION private.draw_revision();

-- Policies ask these once per statement, so role and membership are never older than the request. They run as the
-- caller, who may read their own row, and name their schema because a pinned path costs time on every call.
CREATE FUNCTION app.active_group(OUT found_group uuid)
LANGUAGE plpgsql STABLE AS $$
BEGIN
  SELECT group_id INTO found_group FROM public.users WHERE id = app.user_id() AND membership = 'active';
END $$;

CREATE FUNCTION app.overseen_group(OUT found_group uuid)
LANGUAGE plpgsql STABLE AS $$
BEGIN
  SELECT group_id INTO found_group FROM public.users
  WHERE id = app.user_id() AND membership = 'active' AND role = 'overseer';
END $$;

-- False for a row that goes along with its parent. Depth alone could be faked with a trigger on a temporary table.
CREATE FUNCTION app.is_direct_write() RETURNS boolean LANGUAGE sql STABLE
RETURN pg_trigger_depth() = 0 OR row_security_active('users'::regclass);

GRANT EXECUTE ON FUNCTION app.active_group, app.overseen_group, app.is_direct_write TO rv_member;

CREATE FUNCTION private.is_active_in(member uuid, wanted_group uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM users WHERE id = member AND group_id = wanted_group AND membership = 'active');

-- Decided on each use, because a backup may be restored to a server with other zone data.
CREATE FUNCTION private.zone_of(person users) RETURNS text
LANGUAGE plpgsql STABLE AS $$
BEGIN
  -- PostgreSQL would take a bare name such as IST for an abbreviation of its own.
  IF strpos(person.time_zone, '/') = 0 THEN
    RETURN person.fallback_zone;
  END IF;
  BEGIN
    RETURN CASE WHEN isfinite(now() AT TIME ZONE person.time_zone) THEN person.time_zone END;
  EXCEPTION WHEN invalid_parameter_value THEN
    RETURN person.fallback_zone;
  END;
END $$;

CREATE FUNCTION private.day_in(zone text, moment timestamptz DEFAULT app.now()) RETURNS date LANGUAGE sql STABLE
RETURN (moment AT TIME ZONE zone)::date;

CREATE FUNCTION private.start_of(day date, zone text) RETURNS timestamptz LANGUAGE sql STABLE
RETURN day::timestamp AT TIME ZONE zone;

CREATE FUNCTION private.today_for(person uuid) RETURNS date
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT private.day_in(private.zone_of(users)) FROM users WHERE id = person);
END $$;
