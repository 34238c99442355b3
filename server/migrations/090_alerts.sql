CREATE TYPE app.alert_kind AS ENUM ('dormant', 'inactive', 'transfer_due', 'suggestion');

-- No text is stored: an alert's message follows from its kind.
CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rv_id uuid NOT NULL REFERENCES return_visits ON DELETE CASCADE,
  kind app.alert_kind NOT NULL,
  transfer_id uuid REFERENCES transfers ON DELETE CASCADE,
  read_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT app.now(),
  stamps app.stamps NOT NULL,
  CONSTRAINT raised_once UNIQUE NULLS NOT DISTINCT (rv_id, user_id, kind, transfer_id)
);
CREATE INDEX ON alerts (user_id);
CREATE INDEX ON alerts (transfer_id) WHERE transfer_id IS NOT NULL;
ALTER TABLE alerts ENABLE ROW LEVEL SECURITY;
