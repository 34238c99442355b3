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
ALTER TABLE return_visits ENABLE ROW LEVEL SECURITY;
