-- A session's row now outlasts the session, so that its device stays listed and can still be told to erase itself.
ALTER TABLE private.sessions
  -- Null once the account is deleted. All that is left then is the order to erase.
  ALTER COLUMN user_id DROP NOT NULL,
  ADD COLUMN name text NOT NULL DEFAULT '',
  ADD COLUMN last_seen_at timestamptz,
  -- Null until the device has shown a key, which one from 1.0.0 does at its next refresh.
  ADD COLUMN key_hash bytea,
  ADD COLUMN ended boolean NOT NULL DEFAULT false,
  ADD COLUMN erase_ordered_at timestamptz,
  ADD COLUMN erased boolean NOT NULL DEFAULT false;
CREATE INDEX ON private.sessions (key_hash);

-- An access token was issued an hour before it expires.
UPDATE private.sessions SET last_seen_at = least(access_expires_at - interval '1 hour', now());
