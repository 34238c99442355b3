CREATE TYPE app.request_state AS ENUM ('pending', 'accepted', 'declined', 'cancelled');

-- The partner reads this row and never the RV, so it holds nothing about the householder.
CREATE TABLE partner_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rv_id uuid NOT NULL REFERENCES return_visits ON DELETE CASCADE,
  -- The group in which it was sent. The RV may since have left with its owner.
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  from_id uuid REFERENCES users ON DELETE SET NULL,
  from_name varchar(60),
  to_id uuid REFERENCES users ON DELETE SET NULL,
  to_name varchar(60),
  proposed_at app.wall_clock,
  message varchar(500),
  state app.request_state NOT NULL DEFAULT 'pending',
  created_at timestamptz NOT NULL DEFAULT app.now(),
  updated_at timestamptz NOT NULL DEFAULT app.now(),
  revision bigint NOT NULL DEFAULT app.new_revision()
);
CREATE INDEX ON partner_requests (rv_id);
CREATE INDEX ON partner_requests (group_id);
CREATE INDEX ON partner_requests (from_id);
CREATE INDEX ON partner_requests (to_id);
ALTER TABLE partner_requests ENABLE ROW LEVEL SECURITY;
