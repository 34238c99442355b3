-- How this installation's daily backups stand. It has one row, and is itself left out of backups.
CREATE TABLE private.backups (
  taken_at timestamptz,
  -- Set ahead when a backup begins, so that one which kills the server also counts as failed.
  failing_from timestamptz
);
ALTER TABLE private.backups ENABLE ROW LEVEL SECURITY;
INSERT INTO private.backups DEFAULT VALUES;
