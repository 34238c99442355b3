CREATE TABLE intervention_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rv_id uuid NOT NULL REFERENCES return_visits ON DELETE CASCADE,
  overseer_id uuid DEFAULT app.user_id() REFERENCES users ON DELETE SET NULL,
  text varchar(2000) NOT NULL CHECK (btrim(text) <> ''),
  created_at timestamptz NOT NULL DEFAULT app.now(),
  stamps app.stamps NOT NULL
);
CREATE INDEX ON intervention_notes (rv_id);
CREATE INDEX ON intervention_notes (overseer_id);
ALTER TABLE intervention_notes ENABLE ROW LEVEL SECURITY;
