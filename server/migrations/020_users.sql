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
ALTER TABLE users ENABLE ROW LEVEL SECURITY;
