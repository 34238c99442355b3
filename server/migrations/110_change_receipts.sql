-- The first verdict on each change from a phone, so that a resend applies once. It names no record and holds no text
-- that the user typed.
CREATE TABLE change_receipts (
  user_id uuid NOT NULL DEFAULT app.user_id() REFERENCES users ON DELETE CASCADE,
  change_id uuid NOT NULL,
  status smallint NOT NULL,
  stamp timestamptz,
  error jsonb,
  received_at timestamptz NOT NULL DEFAULT app.now(),
  PRIMARY KEY (user_id, change_id)
);
CREATE INDEX ON change_receipts (received_at);
ALTER TABLE change_receipts ENABLE ROW LEVEL SECURITY;
