CREATE TYPE app.transfer_kind AS ENUM ('temporary', 'permanent');
CREATE TYPE app.transfer_state AS ENUM
  ('proposed', 'accepted', 'introduced', 'completed', 'declined', 'cancelled', 'returned');

-- The recipient reads this row before they may see the RV, so it holds nothing about the householder.
CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rv_id uuid NOT NULL REFERENCES return_visits ON DELETE CASCADE,
  -- The group in which it was proposed. The RV may since have left with its owner.
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  from_id uuid REFERENCES users ON DELETE SET NULL,
  from_name varchar(60),
  to_id uuid REFERENCES users ON DELETE SET NULL,
  to_name varchar(60),
  kind app.transfer_kind NOT NULL,
  ends_at date,
  reason varchar(500),
  state app.transfer_state NOT NULL DEFAULT 'proposed',
  suggested_by uuid REFERENCES users ON DELETE SET NULL,
  owner_approved_at timestamptz,
  accepted_on date,
  created_at timestamptz NOT NULL DEFAULT app.now(),
  updated_at timestamptz NOT NULL DEFAULT app.now(),
  revision bigint NOT NULL DEFAULT app.new_revision(),
  CONSTRAINT loans_end CHECK ((kind = 'temporary') = (ends_at IS NOT NULL))
);
CREATE INDEX ON transfers (rv_id);
CREATE INDEX ON transfers (group_id);
CREATE INDEX ON transfers (from_id);
CREATE INDEX ON transfers (to_id);
CREATE INDEX ON transfers (suggested_by) WHERE suggested_by IS NOT NULL;

CREATE FUNCTION private.is_under_way(state app.transfer_state) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN state IN ('proposed', 'accepted', 'introduced');

-- Under way, or a running loan.
CREATE FUNCTION private.is_live(state app.transfer_state, kind app.transfer_kind) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN private.is_under_way(state) OR (state = 'completed' AND kind = 'temporary');

-- A suggestion blocks nothing until the owner approves it.
CREATE UNIQUE INDEX one_open_transfer ON transfers (rv_id)
WHERE private.is_live(state, kind) AND owner_approved_at IS NOT NULL;
ALTER TABLE transfers ENABLE ROW LEVEL SECURITY;

-- Apart from its transfer, because the recipient never reads it, not even once the RV is theirs.
CREATE TABLE suggestion_reasons (
  transfer_id uuid PRIMARY KEY REFERENCES transfers ON DELETE CASCADE,
  reason varchar(500) NOT NULL
);
ALTER TABLE suggestion_reasons ENABLE ROW LEVEL SECURITY;
