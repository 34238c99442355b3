CREATE TYPE app.outcome AS ENUM ('met', 'not_home', 'declined');

CREATE TABLE visits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rv_id uuid NOT NULL REFERENCES return_visits ON DELETE CASCADE,
  publisher_id uuid DEFAULT app.user_id() REFERENCES users ON DELETE SET NULL,
  partner_id uuid REFERENCES users ON DELETE SET NULL,
  visited_at app.wall_clock NOT NULL,
  topic varchar(200),
  outcome app.outcome NOT NULL,
  is_introduction boolean NOT NULL DEFAULT false,
  notes varchar(2000),
  created_at timestamptz NOT NULL DEFAULT app.now(),
  updated_at timestamptz NOT NULL DEFAULT app.now(),
  stamps app.stamps NOT NULL
);
CREATE INDEX ON visits (rv_id);
CREATE INDEX ON visits (publisher_id);
CREATE INDEX ON visits (partner_id) WHERE partner_id IS NOT NULL;
ALTER TABLE visits ENABLE ROW LEVEL SECURITY;
