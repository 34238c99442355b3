-- What an RV that is gone added to one publisher's months: {"2027-01": {"met": 1}}, under the end of its random id.
CREATE TABLE private.kept_shares (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rv_key text NOT NULL,
  share jsonb NOT NULL,
  PRIMARY KEY (user_id, rv_key)
);
ALTER TABLE private.kept_shares ENABLE ROW LEVEL SECURITY;
