-- Each restore that this database has been through. It may lack what was written between the two times.
CREATE TABLE private.restores (
  taken_at timestamptz NOT NULL,
  restored_at timestamptz NOT NULL DEFAULT app.now(),
  moved boolean NOT NULL
);
ALTER TABLE private.restores ENABLE ROW LEVEL SECURITY;

-- From a restore until the admin confirms the members. Each member has a copy, on the row that the policies read anyway.
ALTER TABLE groups ADD COLUMN paused boolean NOT NULL DEFAULT false;
ALTER TABLE users ADD COLUMN paused boolean NOT NULL DEFAULT false;

-- Who may claim a visit that its RV's owner put back. The nil UUID stands for someone whom the backup did not know.
ALTER TABLE visits ADD COLUMN claimant_id uuid;
CREATE INDEX ON visits (claimant_id) WHERE claimant_id IS NOT NULL;
